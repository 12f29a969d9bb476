import { useEffect, useState } from 'react';
import { useDeviceServices } from './useServices';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * For a control that replaces another under the finger. `isGuarded` is true for the double-tap
 * interval after `startGuard`, during which the caller ignores presses.
 */
export function useDoubleTapGuard(
  isInitiallyGuarded = false,
): [isGuarded: boolean, startGuard: () => void] {
  const { timers } = useDeviceServices();
  const [isGuarded, setIsGuarded] = useState(isInitiallyGuarded);

  useEffect(() => {
    if (isGuarded) return timers.scheduleTimeout(() => setIsGuarded(false), DOUBLE_TAP_INTERVAL_MS);
  }, [timers, isGuarded]);

  return [isGuarded, () => setIsGuarded(true)];
}
