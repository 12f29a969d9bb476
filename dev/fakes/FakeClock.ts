import { tzOffset } from '@date-fns/tz';
import type { CancelTimer, Clock } from '../../mobile/src/device';

interface Timer {
  callback: () => void;
  dueMs: number;
  isFrozen: (() => boolean) | undefined;
}

/** Time moves only through `advanceTime` and `setTime`. */
export class FakeClock implements Clock {
  private monotonicTimeMs = 0;
  private wallClockOffsetMs: number;
  private readonly timers = new Set<Timer>();

  constructor(
    timeMs = Date.parse('2026-09-01T02:00:00.000Z'),
    public timeZone = 'Asia/Ulaanbaatar',
  ) {
    this.wallClockOffsetMs = timeMs;
  }

  getTimeMs(): number {
    return this.monotonicTimeMs + this.wallClockOffsetMs;
  }

  getMonotonicTimeMs(): number {
    return this.monotonicTimeMs;
  }

  getUtcOffsetMinutes(timeMs: number): number {
    return tzOffset(this.timeZone, new Date(timeMs));
  }

  /** Sets the wall clock as a user would. Monotonic time and timers are unaffected. */
  setTime(timeMs: number): void {
    this.wallClockOffsetMs = timeMs - this.monotonicTimeMs;
  }

  /** A timer that becomes due while `isFrozen` returns true fires once it returns false. */
  scheduleTimeout(callback: () => void, delayMs: number, isFrozen?: () => boolean): CancelTimer {
    const timer = { callback, dueMs: this.monotonicTimeMs + delayMs, isFrozen };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Fires due timers in order. `waitUntilIdle` lets each timer's work finish at its own time. */
  async advanceTime(durationMs: number, waitUntilIdle: () => Promise<void>): Promise<void> {
    const endMs = this.monotonicTimeMs + durationMs;
    await waitUntilIdle();
    for (let timer = this.findDueTimer(endMs); timer; timer = this.findDueTimer(endMs)) {
      this.timers.delete(timer);
      this.monotonicTimeMs = Math.max(this.monotonicTimeMs, timer.dueMs);
      timer.callback();
      await waitUntilIdle();
    }
    this.monotonicTimeMs = Math.max(this.monotonicTimeMs, endMs);
  }

  private findDueTimer(endMs: number): Timer | undefined {
    return [...this.timers]
      .filter(timer => timer.dueMs <= endMs && !timer.isFrozen?.())
      .sort((left, right) => left.dueMs - right.dueMs)[0];
  }
}
