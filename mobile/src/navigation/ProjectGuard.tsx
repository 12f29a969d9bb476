import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useGetProjectQuery } from '../store/projectApi';
import { useRootNavigation } from './useRootNavigation';

interface ProjectGuardProps {
  projectId: string;
  children: ReactElement;
}

/** Replaces a project's screen when a pull deletes the project. */
export function ProjectGuard({ projectId, children }: ProjectGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isDeleted } = useGetProjectQuery(projectId, {
    selectFromResult: ({ currentData }) => ({ isDeleted: currentData === null }),
  });
  if (!isDeleted) return children;
  return (
    <Screen>
      <EmptyState
        icon={Trash}
        tone="neutral"
        title={t('projects.deleted.title')}
        message={t('projects.deleted.message')}
        action={{ label: t('common.close'), onPress: () => navigation.popToTop() }}
      />
    </Screen>
  );
}
