import { useMemo, useSyncExternalStore } from 'react';
import { createRouteSource } from '../../components/MapCanvas';
import type { MapSource } from '../../device';
import { useUserServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';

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
