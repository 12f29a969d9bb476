import type { Clock } from '../device';
import type { Stall } from './recorderState';

const STALL_TIMEOUT_MS = 5 * 60_000;
const SIGNAL_TIMEOUT_MS = 60_000;
const ALERT_TIMEOUT_MS = 15 * 60_000;
/** Limits how often the alert is scheduled again. */
const ALERT_RESOLUTION_MS = 5 * 60_000;

/** Tracks the time since the last stored point. Durations use the monotonic clock. */
export class StallDetector {
  private readonly startTimeMs: number;
  private lastPointMonotonicMs: number;
  private lastPointTimeMs: number | null = null;
  private lastFixMonotonicMs = -Infinity;

  constructor(private readonly clock: Clock) {
    this.startTimeMs = clock.getTimeMs();
    this.lastPointMonotonicMs = clock.getMonotonicTimeMs();
  }

  recordFix(): void {
    this.lastFixMonotonicMs = this.clock.getMonotonicTimeMs();
  }

  recordStoredPoint(): void {
    this.lastPointMonotonicMs = this.clock.getMonotonicTimeMs();
    this.lastPointTimeMs = this.clock.getTimeMs();
  }

  /** Zero or negative during a stall. */
  getTimeUntilStallMs(): number {
    return this.lastPointMonotonicMs + STALL_TIMEOUT_MS - this.clock.getMonotonicTimeMs();
  }

  /** Returns the device time of the system's alert: 15 to 20 minutes after the last stored point. */
  getAlertTimeMs(): number {
    const timeMs = (this.lastPointTimeMs ?? this.startTimeMs) + ALERT_TIMEOUT_MS;
    return Math.ceil(timeMs / ALERT_RESOLUTION_MS) * ALERT_RESOLUTION_MS;
  }

  getStall(isWriteFailing: boolean): Stall | null {
    if (this.getTimeUntilStallMs() > 0) return null;
    const lastFixTimeMs = this.lastPointTimeMs;
    if (isWriteFailing) return { cause: 'storage_full', lastFixTimeMs };
    const fixAgeMs = this.clock.getMonotonicTimeMs() - this.lastFixMonotonicMs;
    return { cause: fixAgeMs > SIGNAL_TIMEOUT_MS ? 'no_signal' : 'poor_accuracy', lastFixTimeMs };
  }
}
