import { tzOffset } from '@date-fns/tz';
import type { Clock } from '../../../mobile/src/device';
import type { SettingsState } from './settings';

/** Runs at real speed, and jumps ahead during playback. */
export class SimulatedClock implements Clock {
  private skippedMs = 0;

  constructor(private readonly settings: SettingsState) {}

  getTimeMs(): number {
    return Date.now() + this.settings.getState().clockOffsetMs;
  }

  getMonotonicTimeMs(): number {
    return performance.now() + this.skippedMs;
  }

  getUtcOffsetMinutes(timeMs: number): number {
    return tzOffset(this.settings.getState().timeZone, new Date(timeMs));
  }

  /** Changes only the wall clock, as the date setting of a phone does. */
  setTime(timeMs: number): void {
    this.settings.updateState({ clockOffsetMs: timeMs - Date.now() });
  }

  /** Advances both clocks until the wall clock reads `timeMs`. Ignores a past time. */
  advanceTo(timeMs: number): void {
    const durationMs = timeMs - this.getTimeMs();
    if (durationMs <= 0) return;
    this.skippedMs += durationMs;
    this.setTime(timeMs);
  }
}
