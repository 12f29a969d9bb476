import type { TimedPosition } from '@ovoo/core';
import type { SettingsPage } from '../device';

export type LocationProblemCause =
  'services_disabled' | 'foreground_denied' | 'background_denied' | 'approximate_only';

export interface LocationProblem {
  projectId: string;
  cause: LocationProblemCause;
  /** The argument of `Permissions.openSettings` for the banner's link. */
  settingsPage: SettingsPage;
}

export type StallCause = 'no_signal' | 'poor_accuracy' | 'storage_full';

export interface Stall {
  cause: StallCause;
  /** Device time at which the last point was stored. Null if none was since the start. */
  lastFixTimeMs: number | null;
}

/** The interval, in device time, in which the process was not running. */
export interface GapNotice {
  projectId: string;
  startTimeMs: number;
  endTimeMs: number;
}

/** At `full`, kept points are held in memory until a write succeeds. */
export type StorageLevel = 'sufficient' | 'low' | 'full';

/** Serializable and free of coordinates. A fix does not change it. */
export interface RecorderState {
  /** The project that this device records. */
  projectId: string | null;
  locationProblem: LocationProblem | null;
  stall: Stall | null;
  gapNotice: GapNotice | null;
  storageLevel: StorageLevel;
}

export const INITIAL_RECORDER_STATE: RecorderState = {
  projectId: null,
  locationProblem: null,
  stall: null,
  gapNotice: null,
  storageLevel: 'sufficient',
};

export interface LatestFix extends TimedPosition {
  accuracyM: number;
  /** False if the fix is too inaccurate to be used as a position. */
  isUsable: boolean;
  /** The fix's age is `Clock.getMonotonicTimeMs()` minus this value. */
  receivedAtMonotonicMs: number;
}

export type StartResult =
  | { status: 'started' }
  | { status: 'location_problem'; problem: LocationProblem }
  | { status: 'other_project_recording'; projectId: string }
  /** The project is ended or deleted, or Pause, Stop or sign-out followed the request. */
  | { status: 'cancelled' };
