import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenHeader } from '../../components/Screen';
import { useUserServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/types';
import { useGetProjectQuery } from '../../store/projectApi';
import { DayChips } from '../map/DayChips';
import { useDateSelection } from '../map/useDateSelection';
import { useProjectDay } from '../map/useProjectDay';
import { ProjectHeader } from './ProjectHeader';
import { ProjectTabs } from './ProjectTabs';

export function ProjectDetailScreen({ route }: RootScreenProps<'ProjectDetail'>): ReactElement {
  const { t } = useTranslation();
  const { sync } = useUserServices();
  const { projectId } = route.params;
  const projectQuery = useGetProjectQuery(projectId);
  const projectDay = useProjectDay(route.params);
  const selectDate = useDateSelection();
  const project = projectQuery.data;

  useEffect(() => {
    void sync.openProject(projectId);
  }, [sync, projectId]);

  if (!project) {
    return (
      <Screen header={<ScreenHeader title={t('common.tabs.projects')} />}>
        <QueryFallback query={projectQuery} />
      </Screen>
    );
  }
  return (
    <Screen header={<ProjectHeader project={project} localDate={projectDay.localDate} />}>
      <DayChips projectDay={projectDay} onSelect={selectDate} />
      <ProjectTabs projectDay={projectDay} />
    </Screen>
  );
}
