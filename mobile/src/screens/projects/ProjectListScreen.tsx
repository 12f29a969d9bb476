import { PROJECT_STATUSES, type ProjectStatus } from '@ovoo/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../components/ChipRow';
import { FAB } from '../../components/FAB';
import { OfflineBadge } from '../../components/OfflineBadge';
import { Screen, ScreenHeader } from '../../components/Screen';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { ProjectList } from './ProjectList';
import { SyncNotice } from './SyncNotice';

export function ProjectListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [status, setStatus] = useState<ProjectStatus | null>(null);

  function openProjectForm(): void {
    // A filter could hide the new project.
    setStatus(null);
    navigation.navigate('ProjectForm');
  }

  return (
    <Screen
      header={
        <ScreenHeader
          variant="large"
          title={t('common.tabs.projects')}
          actions={<OfflineBadge />}
        />
      }>
      <ChipRow
        label={t('projects.statusFilter')}
        options={[
          { value: null, label: t('common.all') },
          ...PROJECT_STATUSES.map(value => ({ value, label: t(`common.status.${value}`) })),
        ]}
        selectedValue={status}
        onSelect={setStatus}
      />
      <SyncNotice />
      <ProjectList
        status={status}
        onCreate={openProjectForm}
        onClearFilter={() => setStatus(null)}
      />
      <FAB icon={Plus} label={t('projects.add')} onPress={openProjectForm} />
    </Screen>
  );
}
