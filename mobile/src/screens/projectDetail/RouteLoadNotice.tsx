import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { useRouteSummary } from '../../hooks/useRouteSummary';
import { useUserServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import type { ProjectTabProps } from './projectTabProps';

/** Explains why the map and the figures show less than the whole route. */
export function RouteLoadNotice({ project, projectDay }: ProjectTabProps): ReactElement | null {
  const { t } = useTranslation();
  const { routeStore } = useUserServices();
  const summary = useRouteSummary(project.id);
  const geometryQuery = routeStore.getGeometryQuery(project.id, projectDay.localDate);
  const geometryStatus = useSyncExternalStore(
    geometryQuery.subscribe,
    () => geometryQuery.getSnapshot().status,
  );
  const isSyncing = useAppSelector(state => state.sync.isSyncing);

  function reloadRoute(): void {
    routeStore.getSummaryQuery(project.id).invalidate();
    geometryQuery.invalidate();
  }

  if (summary.status === 'error' || geometryStatus === 'error') {
    return (
      <Banner
        tone="error"
        title={t('projectDetail.routeError')}
        action={{ label: t('common.retry'), onPress: reloadRoute }}
      />
    );
  }
  const pointCount = summary.data.total?.pointCount ?? 0;
  if (summary.status === 'loading' || pointCount >= project.remotePointCount) return null;

  const fraction = pointCount / project.remotePointCount;
  const title = t(`projectDetail.download.${isSyncing ? 'progress' : 'incomplete'}`, {
    percent: Math.floor(fraction * 100),
  });
  return (
    <Banner
      tone={isSyncing ? 'primary' : 'warning'}
      icon={CloudDownload}
      title={title}
      message={isSyncing ? undefined : t('projectDetail.download.advice')}>
      {isSyncing && <ProgressBar label={title} fraction={fraction} />}
    </Banner>
  );
}
