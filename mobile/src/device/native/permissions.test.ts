import { Linking } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import * as library from 'react-native-permissions';
import { androidPermissions, iosPermissions } from './permissions';

const { ANDROID, IOS } = library.PERMISSIONS;
const mockedLibrary = jest.mocked(library);

function setStatuses(statuses: Record<string, library.PermissionStatus>) {
  const getStatus = async (permission: string) => statuses[permission] ?? 'denied';
  mockedLibrary.check.mockImplementation(getStatus);
  mockedLibrary.request.mockImplementation(getStatus);
  mockedLibrary.requestMultiple.mockResolvedValue(statuses);
}

describe('Android', () => {
  test('requests both location permissions and reports an approximate grant as imprecise', async () => {
    setStatuses({ [ANDROID.ACCESS_COARSE_LOCATION]: 'granted' });
    expect(await androidPermissions.requestForegroundLocation()).toBe(true);
    expect(library.requestMultiple).toHaveBeenCalledWith([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
    expect(await androidPermissions.checkLocationAccess()).toEqual({
      isForegroundGranted: true,
      isBackgroundGranted: false,
      isPrecise: false,
      areServicesEnabled: true,
    });
  });

  test.each([
    ['granted', true],
    ['denied', false],
  ] as const)(
    'before Android 10, foreground status %p gives background access %p',
    async (status, isBackgroundGranted) => {
      setStatuses({
        [ANDROID.ACCESS_COARSE_LOCATION]: status,
        [ANDROID.ACCESS_BACKGROUND_LOCATION]: 'unavailable',
      });
      expect(await androidPermissions.checkLocationAccess()).toMatchObject({ isBackgroundGranted });
    },
  );

  test('reports a blocked background permission as not granted', async () => {
    setStatuses({ [ANDROID.ACCESS_BACKGROUND_LOCATION]: 'blocked' });
    expect(await androidPermissions.requestBackgroundLocation()).toBe(false);
  });

  test('grants the camera without requesting the undeclared permission', async () => {
    expect(await androidPermissions.requestCamera()).toBe(true);
    expect(library.request).not.toHaveBeenCalled();
  });

  test("opens a system settings page, or the app's page when the phone lacks it", async () => {
    jest.mocked(Linking.sendIntent).mockResolvedValueOnce().mockRejectedValueOnce(new Error());
    await androidPermissions.openSettings('location');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
    expect(library.openSettings).not.toHaveBeenCalled();
    await androidPermissions.openSettings('battery');
    expect(library.openSettings).toHaveBeenCalledWith();
  });
});

describe('iOS', () => {
  test('distinguishes When In Use from Always, and reduced accuracy from full', async () => {
    setStatuses({ [IOS.LOCATION_WHEN_IN_USE]: 'granted', [IOS.LOCATION_ALWAYS]: 'blocked' });
    mockedLibrary.checkLocationAccuracy.mockResolvedValueOnce('reduced');
    expect(await iosPermissions.requestForegroundLocation()).toBe(true);
    expect(await iosPermissions.requestBackgroundLocation()).toBe(false);
    expect(await iosPermissions.checkLocationAccess()).toMatchObject({
      isForegroundGranted: true,
      isBackgroundGranted: false,
      isPrecise: false,
    });
  });

  test('skips the accuracy check, which rejects without a location permission', async () => {
    setStatuses({});
    expect(await iosPermissions.checkLocationAccess()).toMatchObject({ isPrecise: false });
    expect(library.checkLocationAccuracy).not.toHaveBeenCalled();
  });

  test('reports the camera denial that the image picker does not', async () => {
    setStatuses({ [IOS.CAMERA]: 'blocked' });
    expect(await iosPermissions.requestCamera()).toBe(false);
  });
});

describe.each([
  ['Android', androidPermissions],
  ['iOS', iosPermissions],
])('%s', (_, permissions) => {
  test('reports disabled location services without a prompt', async () => {
    jest.mocked(isLocationEnabled).mockResolvedValueOnce(false);
    expect(await permissions.checkLocationAccess()).toMatchObject({ areServicesEnabled: false });
    expect(library.request).not.toHaveBeenCalled();
  });

  test('reports blocked notifications as not granted', async () => {
    mockedLibrary.requestNotifications.mockResolvedValueOnce({ status: 'blocked', settings: {} });
    expect(await permissions.requestNotifications()).toBe(false);
  });
});
