import type { Unsubscribe } from './system';

/** A fix as the platform reports it. Any field can hold an invalid value such as -1 or NaN. */
export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
  altitudeM: number | null;
  speedMps: number | null;
  timeMs: number;
}

export type LocationErrorCode = 'permission_denied' | 'services_disabled' | 'position_unavailable';

export interface LocationObserver {
  onFix(fix: LocationFix): void;
  onError(code: LocationErrorCode): void;
}

export interface LocationProvider {
  /** Starts the only watcher: high accuracy, no distance filter, a fix every 1-2 s. */
  watchPosition(observer: LocationObserver): Unsubscribe;
}
