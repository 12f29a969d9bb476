import { useSyncExternalStore } from 'react';
import type { RouteSnapshot } from '../track/RouteQuery';
import type { RouteSummary } from '../track/routeSummary';
import { useUserServices } from './useServices';

/** The caller renders on each kept point, so it must not be the parent of a list. */
export function useRouteSummary(projectId: string): RouteSnapshot<RouteSummary> {
  const query = useUserServices().routeStore.getSummaryQuery(projectId);
  return useSyncExternalStore(query.subscribe, query.getSnapshot);
}
