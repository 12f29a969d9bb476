import { useEffect, useState } from 'react';
import { getLocalDate } from '../records/localDate';
import { useIsForeground } from './useDeviceState';
import { useDeviceServices } from './useServices';

const POLL_INTERVAL_MS = 60_000;

/** Returns the device's local date. It is polled, because the user can change the clock or zone. */
export function useToday(): string {
  const { clock, timers } = useDeviceServices();
  const isForeground = useIsForeground();
  const [today, setToday] = useState(() => getLocalDate(clock, clock.getTimeMs()));

  useEffect(() => {
    if (!isForeground) return;
    let cancelTimer: () => void;
    function updateToday(): void {
      setToday(getLocalDate(clock, clock.getTimeMs()));
      cancelTimer = timers.scheduleTimeout(updateToday, POLL_INTERVAL_MS);
    }
    updateToday();
    return () => cancelTimer();
  }, [clock, timers, isForeground]);

  return today;
}
