import type {
  Clock,
  LocationErrorCode,
  LocationFix,
  LocationObserver,
  LocationProvider,
  Unsubscribe,
} from '../../mobile/src/device';
import type { FakePermissions } from './FakePermissions';

/** Omitted fields default to a 5 m fix near Dalanzadgad at the device's current time. */
export type FixInput = Partial<LocationFix>;

const DEFAULT_FIX = { lat: 43.57, lng: 104.42, accuracyM: 5, altitudeM: null, speedMps: null };

export class FakeLocation implements LocationProvider {
  private readonly watchers = new Set<{ observer: LocationObserver }>();

  constructor(
    private readonly clock: Clock,
    private readonly permissions: FakePermissions,
  ) {}

  get watcherCount(): number {
    return this.watchers.size;
  }

  watchPosition(observer: LocationObserver): Unsubscribe {
    const watcher = { observer };
    this.watchers.add(watcher);
    const errorCode = this.getErrorCode();
    if (errorCode) void Promise.resolve().then(() => this.emitError(errorCode));
    return () => this.watchers.delete(watcher);
  }

  /** Delivers nothing without permission or while location services are off. */
  emitFix(input: FixInput = {}): void {
    if (this.getErrorCode()) return;
    const fix = { ...DEFAULT_FIX, timeMs: this.clock.getTimeMs(), ...input };
    [...this.watchers].forEach(({ observer }) => observer.onFix(fix));
  }

  emitError(code: LocationErrorCode): void {
    [...this.watchers].forEach(({ observer }) => observer.onError(code));
  }

  setServicesEnabled(areEnabled: boolean): void {
    this.permissions.areServicesEnabled = areEnabled;
    if (!areEnabled) this.emitError('services_disabled');
  }

  private getErrorCode(): LocationErrorCode | null {
    const access = this.permissions.checkLocationAccess();
    if (!access.isForegroundGranted) return 'permission_denied';
    return access.areServicesEnabled ? null : 'services_disabled';
  }
}
