import { useSyncExternalStore } from 'react';
import { useUserServices } from '../../hooks/useServices';
import { useGetProjectQuery } from '../../store/projectApi';

/** Returns the fraction of the server's points that this phone has; null if it has all, or is loading. */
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
