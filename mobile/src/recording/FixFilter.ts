import { GAP_THRESHOLD_MS, getSegmentKind, type TimedPosition } from '@ovoo/core';
import type { LocationFix } from '../device';
import { MAX_ACCURACY_M } from './fixValidation';
import { sampleLocationFix, type SampledPosition } from './pointSampling';
import { UnconfirmedBuffer } from './UnconfirmedBuffer';

/** A larger step back is a clock correction, which the buffer confirms. */
function isOutOfOrder(previous: TimedPosition | undefined, fix: LocationFix): boolean {
  if (!previous) return false;
  const lagMs = previous.timeMs - fix.timeMs;
  return lagMs >= 0 && lagMs <= GAP_THRESHOLD_MS;
}

/** Selects the route's points from the normalized fixes of one watch. It reads no clock. */
export class FixFilter {
  private readonly buffer = new UnconfirmedBuffer();
  private firstFix: LocationFix | undefined;

  /** `lastKeptPoint` is the project's last stored point. */
  constructor(private lastKeptPoint?: SampledPosition) {}

  /** Returns the fixes to store, in route order. */
  filterLocationFix(fix: LocationFix): LocationFix[] {
    const { buffer, lastKeptPoint } = this;
    const bufferedFix = buffer.getLastFix();
    if (fix.accuracyM > MAX_ACCURACY_M) return [];
    if (isOutOfOrder(lastKeptPoint, fix) || isOutOfOrder(bufferedFix, fix)) return [];
    this.firstFix ??= fix;

    if (lastKeptPoint && getSegmentKind(lastKeptPoint, fix) === 'continuous') {
      buffer.discardFixes();
      return this.sampleFixes([fix]);
    }
    const isFirstFixCached =
      bufferedFix === this.firstFix && fix.timeMs - bufferedFix.timeMs > GAP_THRESHOLD_MS;
    if (isFirstFixCached) buffer.discardFixes();
    buffer.addFix(fix);
    return buffer.isConfirmed(lastKeptPoint) ? this.flushBuffer() : [];
  }

  /** Returns the buffered fixes to store. The caller invokes it when the watch ends. */
  flushBuffer(): LocationFix[] {
    return this.sampleFixes(this.buffer.drainFixes());
  }

  private sampleFixes(fixes: readonly LocationFix[]): LocationFix[] {
    const keptFixes: LocationFix[] = [];
    for (const fix of fixes) {
      const sampledFix = sampleLocationFix(this.lastKeptPoint, fix);
      if (sampledFix) {
        this.lastKeptPoint = sampledFix;
        keptFixes.push(sampledFix);
      }
    }
    return keptFixes;
  }
}
