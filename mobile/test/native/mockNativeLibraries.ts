// Notifee, the location library and Mapbox run their own JavaScript over a mocked native module,
// so their validation and state take part in the tests. The others are mocked at their exports.
import '@rnmapbox/maps/setup-jest';
import { NativeModules } from 'react-native';
import './libraries/locationModule';
import './libraries/notifeeModule';

// Both native modules export this constant; the library's mock lacks it.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./libraries/fileSystemLibrary'));
jest.mock('@op-engineering/op-sqlite', () => jest.requireActual('./libraries/sqliteLibrary'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isKnownType: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.3',
  isLocationEnabled: jest.fn(async () => true),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: jest.fn(async ({ service }) => items.get(service) ?? false),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      items.set(service, { username, password });
      return { service };
    }),
    resetGenericPassword: jest.fn(async ({ service }) => items.delete(service)),
  };
});
jest.mock('react-native-localize', () => ({
  getTimeZone: jest.fn(() => 'Asia/Ulaanbaatar'),
  getLocales: () => [{ languageCode: 'mn' }],
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-pdf-thumbnail', () => ({ generate: jest.fn() }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
