import { compact } from 'es-toolkit';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { SyncIndicator } from '../../components/SyncIndicator';
import { showToast } from '../../components/Toast';
import type { ProjectListItem } from '../../database/projectRepository';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { useUserServices } from '../../hooks/useServices';
import { useRootNavigation } from '../../navigation/useRootNavigation';

interface ProjectHeaderProps {
  project: ProjectListItem;
  localDate: string | null;
}

export function ProjectHeader({ project, localDate }: ProjectHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { projects } = useUserServices();
  const { showConfirmation, showOptionSheet } = useDialogs();
  const navigation = useRootNavigation();
  const isWindowShort = useIsWindowShort();
  const { id: projectId, name } = project;

  const [deleteProject] = useAsyncAction(async () => {
    const isConfirmed = await showConfirmation({
      title: t('projectDetail.deletion.title'),
      message: t('projectDetail.deletion.message', { name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await projects.deleteProject(projectId);
    navigation.goBack();
    showToast(t('projectDetail.deletion.done'));
  });

  const [openMenu] = useAsyncAction(async () => {
    const runCommand = await showOptionSheet<() => void>({
      title: name,
      message: compact([formatDateRange(project.startDate, project.endDate), project.note]).join(
        '\n',
      ),
      options: [
        {
          icon: ChartColumn,
          label: t('projectDetail.menu.summary'),
          value: () => navigation.navigate('TourSummary', { projectId }),
        },
        {
          icon: Pencil,
          label: t('projectDetail.menu.edit'),
          value: () => navigation.navigate('ProjectForm', { projectId }),
        },
        {
          icon: Share,
          label: t('projectDetail.menu.export'),
          value: () => navigation.navigate('Export', { projectId, localDate }),
        },
        {
          icon: Trash,
          label: t('projectDetail.menu.delete'),
          value: deleteProject,
          isDestructive: true,
        },
      ],
    });
    runCommand?.();
  });

  return (
    <ScreenHeader
      title={name}
      isCompact={isWindowShort}
      subtitle={
        <Row gap="xs">
          <StatusBadge status={project.status} />
          <SyncIndicator record={project} />
        </Row>
      }
      actions={
        <IconButton
          icon={EllipsisVertical}
          label={t('projectDetail.menu.title')}
          onPress={openMenu}
        />
      }
    />
  );
}
