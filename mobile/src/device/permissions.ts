export interface LocationAccess {
  isForegroundGranted: boolean;
  isBackgroundGranted: boolean;
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

export type SettingsPage = 'app' | 'location' | 'battery';

/** Each `request` method resolves to whether the permission is granted. */
export interface Permissions {
  /** Shows no prompt and reads no position. */
  checkLocationAccess(): Promise<LocationAccess>;
  requestForegroundLocation(): Promise<boolean>;
  requestBackgroundLocation(): Promise<boolean>;
  requestNotifications(): Promise<boolean>;
  requestCamera(): Promise<boolean>;
  openSettings(page: SettingsPage): Promise<void>;
}
