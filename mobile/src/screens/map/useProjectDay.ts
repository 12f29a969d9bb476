import { uniq } from 'es-toolkit';
import { useMemo, useSyncExternalStore } from 'react';
import type { PinMarker } from '../../database/pinRepository';
import { useUserServices } from '../../hooks/useServices';
import type { ProjectDayParams } from '../../navigation/types';
import { useListPinMarkersQuery } from '../../store/pinApi';

export interface ProjectDay {
  projectId: string;
  /** The selected date; null for all days. */
  localDate: string | null;
  /** The dates that have points or pins, in ascending order. */
  availableDates: readonly string[];
  /** The pins of the selection. */
  pins: readonly PinMarker[];
  isLoading: boolean;
}

export interface ProjectDayProps {
  projectDay: ProjectDay;
}

/** Resolves the day filter. A requested date that has no data selects all days. */
export function useProjectDay({
  projectId,
  localDate: requestedDate = null,
}: ProjectDayParams): ProjectDay {
  const summaryQuery = useUserServices().routeStore.getSummaryQuery(projectId);
  // A string compares by value, so a fix renders the caller only when it starts a new date.
  const routeDateList = useSyncExternalStore(summaryQuery.subscribe, () => {
    const { status, data } = summaryQuery.getSnapshot();
    return status === 'loading' ? null : data.days.map(day => day.localDate).join();
  });
  const { markers, isError } = useListPinMarkersQuery(projectId, {
    selectFromResult: result => ({ markers: result.currentData, isError: result.isError }),
  });

  return useMemo(() => {
    const allPins = markers ?? [];
    const routeDates = routeDateList ? routeDateList.split(',') : [];
    const availableDates = uniq([...routeDates, ...allPins.map(pin => pin.localDate)]).sort();
    const isLoading = routeDateList === null || (!markers && !isError);
    const localDate =
      requestedDate && (isLoading || availableDates.includes(requestedDate)) ? requestedDate : null;
    const pins = localDate ? allPins.filter(pin => pin.localDate === localDate) : allPins;
    return { projectId, localDate, availableDates, pins, isLoading };
  }, [projectId, requestedDate, routeDateList, markers, isError]);
}
