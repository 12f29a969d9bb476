import type { Position } from '@ovoo/core';
import { useMemo } from 'react';
import {
  createEndpointSource,
  createPinSource,
  type RouteEndpoint,
} from '../../components/MapCanvas';
import type { MapSource } from '../../device';
import { useTheme } from '../../theme';
import type { RouteTotals } from '../../track/routeSummary';
import type { ProjectDay } from './useProjectDay';
import { useRouteSources } from './useRouteSources';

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
