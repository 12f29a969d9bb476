import type { LocationAccess, Permissions, SettingsPage } from '../../mobile/src/device';
import type { Synchronous } from './FakeProcess';

export type PermissionName =
  'foregroundLocation' | 'backgroundLocation' | 'notifications' | 'camera';

export class FakePermissions implements Synchronous<Permissions> {
  isPrecise = true;
  areServicesEnabled = true;
  readonly requestedNames: PermissionName[] = [];
  readonly openedSettingsPages: SettingsPage[] = [];
  /** A permission without a decision is not granted yet, and its prompt is accepted. */
  private readonly decisions = new Map<PermissionName, boolean>();

  /** `false` revokes the permission and denies its later prompts. */
  setGranted(name: PermissionName, isGranted: boolean): void {
    this.decisions.set(name, isGranted);
  }

  checkLocationAccess(): LocationAccess {
    const isForegroundGranted = this.decisions.get('foregroundLocation') === true;
    return {
      isForegroundGranted,
      isBackgroundGranted: isForegroundGranted && this.decisions.get('backgroundLocation') === true,
      isPrecise: isForegroundGranted && this.isPrecise,
      areServicesEnabled: this.areServicesEnabled,
    };
  }

  requestForegroundLocation(): boolean {
    return this.requestPermission('foregroundLocation');
  }

  /** Neither platform prompts for background location before foreground location is granted. */
  requestBackgroundLocation(): boolean {
    const { isForegroundGranted } = this.checkLocationAccess();
    return isForegroundGranted && this.requestPermission('backgroundLocation');
  }

  requestNotifications(): boolean {
    return this.requestPermission('notifications');
  }

  requestCamera(): boolean {
    return this.requestPermission('camera');
  }

  openSettings(page: SettingsPage): void {
    this.openedSettingsPages.push(page);
  }

  private requestPermission(name: PermissionName): boolean {
    this.requestedNames.push(name);
    const isGranted = this.decisions.get(name) ?? true;
    this.decisions.set(name, isGranted);
    return isGranted;
  }
}
