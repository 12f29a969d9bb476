import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenHeader } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { useGetProjectQuery } from '../../store/projectApi';
import { ProjectForm } from './ProjectForm';

export function ProjectFormScreen({ route }: RootScreenProps<'ProjectForm'>): ReactElement {
  const { t } = useTranslation();
  const projectId = route.params?.projectId;
  const query = useGetProjectQuery(projectId ?? skipToken);
  if (projectId === undefined) return <ProjectForm />;
  if (query.data) return <ProjectForm project={query.data} />;
  return (
    <Screen header={<ScreenHeader title={t('projects.form.editTitle')} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
