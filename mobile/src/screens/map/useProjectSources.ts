import type { Position } from '@ovoo/core';
import { useMemo, useSyncExternalStore } from 'react';
import {
  createEndpointSource,
  createPinSource,
  createRouteSource,
  type RouteEndpoint,
} from '../../components/MapCanvas';
import type { MapSource } from '../../device';
import { useUserServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import type { RouteTotals } from '../../track/routeSummary';
import type { ProjectDay } from './useProjectDay';

export function useRouteSources(projectId: string, localDate: string | null): MapSource[] {
  const theme = useTheme();
  const query = useUserServices().routeStore.getGeometryQuery(projectId, localDate);
  const { stable, tail } = useSyncExternalStore(query.subscribe, query.getSnapshot).data;
  const stableSource = useMemo(() => createRouteSource('route', stable, theme), [stable, theme]);
  return useMemo(
    () => [stableSource, createRouteSource('route-tail', tail, theme)],
    [stableSource, tail, theme],
  );
}

/** A new fix changes only the tail and the endpoints; every other source keeps its identity. */
export function useProjectSources(
  { projectId, localDate, pins }: ProjectDay,
  totals: RouteTotals | null,
  fixPosition: Position | null,
  selectedPinId: string | null,
): MapSource[] {
  const theme = useTheme();
  const routeSources = useRouteSources(projectId, localDate);
  const pinSource = useMemo(() => createPinSource(pins, selectedPinId), [pins, selectedPinId]);
  const endpointSource = useMemo(() => {
    const endpoints: RouteEndpoint[] = [];
    if (totals) endpoints.push({ ...totals.firstPosition, kind: 'start' });
    if (fixPosition) endpoints.push({ ...fixPosition, kind: 'fix' });
    else if (totals) endpoints.push({ ...totals.lastPosition, kind: 'end' });
    return createEndpointSource(endpoints, theme);
  }, [totals, fixPosition, theme]);

  return useMemo(
    () => [...routeSources, endpointSource, pinSource],
    [routeSources, endpointSource, pinSource],
  );
}
