import type { Timers } from '../../../mobile/src/device';
import type { Simulator } from '../simulator/Simulator';

/**
 * Timers follow the simulated clock. As on Android, they do not fire in the background unless the
 * foreground service runs.
 */
export function createTimers(simulator: Simulator): Timers {
  return {
    scheduleTimeout(callback, delayMs) {
      const dueTimeMs = simulator.clock.getMonotonicTimeMs() + delayMs;
      const timeoutId = setTimeout(fireTimer, delayMs);
      const unsubscribe = simulator.addAppListener('tick', () => {
        if (simulator.clock.getMonotonicTimeMs() >= dueTimeMs) fireTimer();
      });
      let isCancelled = false;

      function cancelTimer(): void {
        isCancelled = true;
        clearTimeout(timeoutId);
        unsubscribe();
      }

      function fireTimer(): void {
        const { foregroundScreen, recordingNotification } = simulator.system.getState();
        if (isCancelled || (foregroundScreen !== 'app' && !recordingNotification)) return;
        cancelTimer();
        callback();
      }

      return cancelTimer;
    },
  };
}
