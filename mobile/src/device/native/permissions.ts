import { Linking } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Permissions } from '../permissions';

const { ANDROID, IOS } = PERMISSIONS;

const ANDROID_SETTINGS_ACTIONS = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

async function checkPermission(permission: Permission): Promise<boolean> {
  return (await check(permission)) === RESULTS.GRANTED;
}

async function requestPermission(permission: Permission): Promise<boolean> {
  return (await request(permission)) === RESULTS.GRANTED;
}

async function requestNotificationPermission(): Promise<boolean> {
  return (await requestNotifications(['alert', 'sound'])).status === RESULTS.GRANTED;
}

/** Before Android 10 the background permission does not exist: foreground access includes it. */
function allowsAndroidBackgroundLocation(status: PermissionStatus): boolean {
  return status === RESULTS.GRANTED || status === RESULTS.UNAVAILABLE;
}

export const androidPermissions: Permissions = {
  async checkLocationAccess() {
    const isForegroundGranted = await checkPermission(ANDROID.ACCESS_COARSE_LOCATION);
    return {
      isForegroundGranted,
      isBackgroundGranted:
        isForegroundGranted &&
        allowsAndroidBackgroundLocation(await check(ANDROID.ACCESS_BACKGROUND_LOCATION)),
      isPrecise: await checkPermission(ANDROID.ACCESS_FINE_LOCATION),
      areServicesEnabled: await isLocationEnabled(),
    };
  },
  async requestForegroundLocation() {
    // Android 12 ignores a request for fine location that omits coarse location.
    const statuses = await requestMultiple([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
    return Object.values(statuses).includes(RESULTS.GRANTED);
  },
  requestBackgroundLocation: async () =>
    allowsAndroidBackgroundLocation(await request(ANDROID.ACCESS_BACKGROUND_LOCATION)),
  requestNotifications: requestNotificationPermission,
  // The system camera app needs no permission as long as the manifest does not declare CAMERA.
  requestCamera: () => Promise.resolve(true),
  openSettings: page =>
    page === 'app'
      ? openSettings()
      : // Some manufacturers remove these pages.
        Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]).catch(() => openSettings()),
};

export const iosPermissions: Permissions = {
  async checkLocationAccess() {
    const isForegroundGranted = await checkPermission(IOS.LOCATION_WHEN_IN_USE);
    return {
      isForegroundGranted,
      isBackgroundGranted: await checkPermission(IOS.LOCATION_ALWAYS),
      // `checkLocationAccuracy` rejects without a location permission.
      isPrecise: isForegroundGranted && (await checkLocationAccuracy()) === 'full',
      areServicesEnabled: await isLocationEnabled(),
    };
  },
  requestForegroundLocation: () => requestPermission(IOS.LOCATION_WHEN_IN_USE),
  requestBackgroundLocation: () => requestPermission(IOS.LOCATION_ALWAYS),
  requestNotifications: requestNotificationPermission,
  requestCamera: () => requestPermission(IOS.CAMERA),
  // iOS has a public URL only for the app's own settings page.
  openSettings: () => openSettings(),
};
