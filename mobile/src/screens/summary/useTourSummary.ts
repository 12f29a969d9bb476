import { groupBy, keyBy, union } from 'es-toolkit';
import { useMemo } from 'react';
import type { PinMarker } from '../../database/pinRepository';
import { useRouteSummary } from '../../hooks/useRouteSummary';
import { useUserServices } from '../../hooks/useServices';
import { useListPinMarkersQuery } from '../../store/pinApi';
import type { RouteTotals } from '../../track/routeSummary';

const NO_PINS: readonly PinMarker[] = [];

/** The fields of an unchanged day keep their identity when a point is added to another day. */
export interface TourDay {
  localDate: string;
  /** Null for a day that has only pins. */
  totals: RouteTotals | null;
  pins: readonly PinMarker[];
}

export interface TourSummary extends Omit<TourDay, 'localDate'> {
  status: 'loading' | 'ready' | 'error';
  days: TourDay[];
  reload: () => void;
}

export function useTourSummary(projectId: string): TourSummary {
  const { routeStore } = useUserServices();
  const route = useRouteSummary(projectId);
  const { data: pins = NO_PINS, isLoading, isError, refetch } = useListPinMarkersQuery(projectId);
  const pinsByDate = useMemo(() => groupBy(pins, pin => pin.localDate), [pins]);
  const totalsByDate = keyBy(route.data.days, day => day.localDate);
  const loadedStatus = isError ? 'error' : route.status;
  return {
    status: isLoading ? 'loading' : loadedStatus,
    totals: route.data.total,
    pins,
    days: union(Object.keys(totalsByDate), Object.keys(pinsByDate))
      .sort()
      .map(localDate => ({
        localDate,
        totals: totalsByDate[localDate] ?? null,
        pins: pinsByDate[localDate] ?? NO_PINS,
      })),
    reload: () => {
      routeStore.getSummaryQuery(projectId).invalidate();
      void refetch();
    },
  };
}
