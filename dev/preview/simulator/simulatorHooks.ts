import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import { createContext, use, useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../../../mobile/src/device';
import type { SimulatorSettings } from './settings';
import type { Simulator, SystemState } from './Simulator';

const CLOCK_POLL_INTERVAL_MS = 250;

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  const simulator = use(SimulatorContext);
  if (!simulator) throw new Error('useSimulator requires a SimulatorContext provider');
  return simulator;
}

export function useSetting<Name extends keyof SimulatorSettings>(
  name: Name,
): SimulatorSettings[Name] {
  const { settings } = useSimulator();
  return useSyncExternalStore(settings.subscribe, () => settings.getState()[name]);
}

export function useSystemState(): SystemState {
  const { system } = useSimulator();
  return useSyncExternalStore(system.subscribe, system.getState);
}

function subscribeToClock(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** `pattern` is a date-fns format string, applied in the device's time zone. */
export function useDeviceTime(pattern: string): string {
  const { clock } = useSimulator();
  const timeZone = useSetting('timeZone');
  return useSyncExternalStore(subscribeToClock, () =>
    format(clock.getTimeMs(), pattern, { in: tz(timeZone) }),
  );
}
