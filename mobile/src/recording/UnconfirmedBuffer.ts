import { getSegmentKind, type TimedPosition } from '@ovoo/core';
import type { LocationFix } from '../device';

const CONFIRMATION_SPAN_MS = 15 * 60_000;

/** Consecutive fixes that agree with each other and do not continue the kept route. */
export class UnconfirmedBuffer {
  private fixes: LocationFix[] = [];

  getLastFix(): LocationFix | undefined {
    return this.fixes[this.fixes.length - 1];
  }

  /** Restarts the buffer if `fix` exceeds the speed limit from the last buffered fix. */
  addFix(fix: LocationFix): void {
    const lastFix = this.getLastFix();
    if (lastFix && getSegmentKind(lastFix, fix) === 'overspeed') this.discardFixes();
    this.fixes.push(fix);
  }

  isConfirmed(lastKeptPoint: TimedPosition | undefined): boolean {
    const firstFix = this.fixes[0];
    const lastFix = this.getLastFix();
    if (!firstFix || !lastFix || firstFix === lastFix) return false;
    return (
      !lastKeptPoint ||
      getSegmentKind(lastKeptPoint, firstFix) !== 'overspeed' ||
      Math.abs(lastFix.timeMs - firstFix.timeMs) >= CONFIRMATION_SPAN_MS
    );
  }

  /** Empties the buffer. A single fix is discarded, because no other fix agrees with it. */
  drainFixes(): LocationFix[] {
    const { fixes } = this;
    this.discardFixes();
    return fixes.length >= 2 ? fixes : [];
  }

  discardFixes(): void {
    this.fixes = [];
  }
}
