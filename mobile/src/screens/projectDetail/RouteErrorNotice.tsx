import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useUserServices } from '../../hooks/useServices';
import type { RouteSnapshot } from '../../track/RouteQuery';
import type { ExternalStore } from '../../track/SnapshotStore';
import type { ProjectDayProps } from '../map/useProjectDay';

function useHasError(query: ExternalStore<RouteSnapshot<unknown>>): boolean {
  return useSyncExternalStore(query.subscribe, () => query.getSnapshot().status === 'error');
}

export function RouteErrorNotice({ projectDay }: ProjectDayProps): ReactElement | null {
  const { t } = useTranslation();
  const { routeStore } = useUserServices();
  const summaryQuery = routeStore.getSummaryQuery(projectDay.projectId);
  const geometryQuery = routeStore.getGeometryQuery(projectDay.projectId, projectDay.localDate);
  const hasSummaryError = useHasError(summaryQuery);
  const hasGeometryError = useHasError(geometryQuery);
  if (!hasSummaryError && !hasGeometryError) return null;

  function reloadRoute(): void {
    summaryQuery.invalidate();
    geometryQuery.invalidate();
  }

  return (
    <Banner
      tone="error"
      title={t('projectDetail.routeError')}
      action={{ label: t('common.retry'), onPress: reloadRoute }}
    />
  );
}
