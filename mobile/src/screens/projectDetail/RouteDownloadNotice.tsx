import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { useUserServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { useGetProjectQuery } from '../../store/projectApi';

/** Returns the share of the server's points that this phone has; null if it has all, or is loading. */
export function useRouteDownloadFraction(projectId: string): number | null {
  const remotePointCount = useGetProjectQuery(projectId).data?.remotePointCount ?? 0;
  const summaryQuery = useUserServices().routeStore.getSummaryQuery(projectId);
  return useSyncExternalStore(summaryQuery.subscribe, () => {
    const { status, data } = summaryQuery.getSnapshot();
    const pointCount = data.total?.pointCount ?? 0;
    return status === 'ready' && pointCount < remotePointCount
      ? pointCount / remotePointCount
      : null;
  });
}

/** Explains why the map and the figures show less than the whole route. */
export function RouteDownloadNotice({ projectId }: { projectId: string }): ReactElement | null {
  const { t } = useTranslation();
  const fraction = useRouteDownloadFraction(projectId);
  const isSyncing = useAppSelector(state => state.sync.isSyncing);
  if (fraction === null) return null;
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
