export type Unsubscribe = () => void;
export type CancelTimer = () => void;

export interface Configuration {
  /** Base URL of the backend, without a trailing slash. */
  apiUrl: string;
  oauthRedirectUri: string;
  appVersion: string;
}

export interface Clock {
  /** Wall-clock time. The user can set it to any value. */
  getTimeMs(): number;
  /** Never decreases. Comparable only within one process. */
  getMonotonicTimeMs(): number;
  /** Offset of the device's current time zone at `timeMs`; 480 in Ulaanbaatar. */
  getUtcOffsetMinutes(timeMs: number): number;
}

export interface Timers {
  /** On Android, a timer does not fire in the background unless the foreground service runs. */
  scheduleTimeout(callback: () => void, delayMs: number): CancelTimer;
}

export interface DeviceLocale {
  /** ISO 639 code of the device's primary language. */
  getLanguageCode(): string;
}

export interface AppState {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}
