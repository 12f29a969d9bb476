import type { Position, TrackPoint } from '@ovoo/core';
import type { RoutePoint } from '../database/trackPointRepository';
import type { DeviceServices, LocationErrorCode, LocationFix, Unsubscribe } from '../device';
import { FixFilter } from './FixFilter';
import { MAX_ACCURACY_M, normalizeLocationFix } from './fixValidation';
import { createPointFactory, type PointFactory } from './pointFactory';
import type { LatestFix } from './recorderState';

const MAX_PIN_FIX_AGE_MS = 60_000;

export interface LocationWatchListener {
  onFix(fix: LatestFix): void;
  onPoints(points: TrackPoint[]): void;
  onError(): void;
}

/** Owns the location watcher of one recording and converts its fixes into track points. */
export class LocationWatch {
  private readonly filter: FixFilter;
  private readonly createPoint: PointFactory;
  private unsubscribe: Unsubscribe | null = null;
  private lastUsableFix: (LatestFix & { receivedAtMs: number }) | null = null;
  private errorCode: LocationErrorCode | null = null;
  private isStopped = false;

  constructor(
    private readonly dependencies: Pick<DeviceServices, 'clock' | 'location'>,
    projectId: string,
    lastPoint: RoutePoint | undefined,
    private readonly listener: LocationWatchListener,
  ) {
    const { clock } = dependencies;
    this.filter = new FixFilter(lastPoint);
    this.createPoint = createPointFactory({ projectId, clock, lastPointId: lastPoint?.id });
  }

  /** Returns the watcher's last error, unless a fix has followed it. */
  getErrorCode(): LocationErrorCode | null {
    return this.errorCode;
  }

  /** Starts the watcher, or replaces one that has failed. Does nothing after `stopWatcher`. */
  ensureWatcher(): void {
    if (this.isStopped || (this.unsubscribe && this.errorCode === null)) return;
    this.unsubscribe?.();
    this.errorCode = null;
    this.unsubscribe = this.dependencies.location.watchPosition({
      onFix: fix => this.handleFix(fix),
      onError: code => this.handleError(code),
    });
  }

  /** Idempotent. Emits the buffered points. */
  stopWatcher(): void {
    this.isStopped = true;
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.lastUsableFix = null;
    this.emitPoints(this.filter.flushBuffer());
  }

  getRecentPosition(): Position | null {
    const fix = this.lastUsableFix;
    if (!fix) return null;
    const { clock } = this.dependencies;
    // The monotonic clock stops while the CPU sleeps, and the wall clock can be set back.
    const ageMs = Math.max(
      clock.getMonotonicTimeMs() - fix.receivedAtMonotonicMs,
      clock.getTimeMs() - fix.receivedAtMs,
    );
    return ageMs <= MAX_PIN_FIX_AGE_MS ? { lat: fix.lat, lng: fix.lng } : null;
  }

  private handleFix(reportedFix: LocationFix): void {
    const { clock } = this.dependencies;
    const receivedAtMs = clock.getTimeMs();
    const fix = normalizeLocationFix(reportedFix, receivedAtMs);
    // The platform can deliver a queued fix after the watcher was removed.
    if (this.isStopped || !fix) return;
    this.errorCode = null;
    this.emitPoints(this.filter.filterLocationFix(fix));

    const latestFix: LatestFix = {
      lat: fix.lat,
      lng: fix.lng,
      timeMs: fix.timeMs,
      accuracyM: fix.accuracyM,
      isUsable: fix.accuracyM <= MAX_ACCURACY_M,
      receivedAtMonotonicMs: clock.getMonotonicTimeMs(),
    };
    if (latestFix.isUsable) this.lastUsableFix = { ...latestFix, receivedAtMs };
    this.listener.onFix(latestFix);
  }

  private handleError(code: LocationErrorCode): void {
    // `position_unavailable` is transient: the watcher stays active, and the stall check covers it.
    if (this.isStopped || code === 'position_unavailable') return;
    this.errorCode = code;
    this.listener.onError();
  }

  private emitPoints(keptFixes: readonly LocationFix[]): void {
    if (keptFixes.length > 0) this.listener.onPoints(keptFixes.map(this.createPoint));
  }
}
