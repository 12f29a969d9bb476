import { setImmediate } from 'node:timers/promises';
import { isLocationEnabled } from 'react-native-device-info';
import {
  emitPosition,
  emitPositionError,
  locationModule,
} from '../../../test/native/libraries/locationModule';
import { location } from './location';

const observer = { onFix: jest.fn(), onError: jest.fn() };
let unsubscribe: () => void;
beforeEach(() => void (unsubscribe = location.watchPosition(observer)));
afterEach(() => unsubscribe());

test('overrides the 100 m, low-accuracy defaults and avoids the fused provider', () => {
  expect(locationModule.startObserving).toHaveBeenCalledWith({
    accuracy: { android: 'high', ios: 'best' },
    distanceFilter: 0,
    interval: 1000,
    forceLocationManager: true,
    showsBackgroundLocationIndicator: true,
  });
});

test('converts a position and rounds the fractional timestamp of iOS', () => {
  emitPosition({}, 1_788_228_000_000.625);
  expect(observer.onFix).toHaveBeenCalledWith({
    lat: 43.57,
    lng: 104.42,
    accuracyM: 5,
    altitudeM: 1470,
    speedMps: 12,
    timeMs: 1_788_228_000_001,
  });
});

test.each([
  [0, 0, null],
  [0, -1, null],
  [0, 4, 0],
  [1470, undefined, 1470],
])(
  'reports altitude %p with vertical accuracy %p as %p',
  (altitude, altitudeAccuracy, altitudeM) => {
    emitPosition({ altitude, altitudeAccuracy });
    expect(observer.onFix).toHaveBeenCalledWith(expect.objectContaining({ altitudeM }));
  },
);

test('stops the native watcher although the first watch id is 0', () => {
  unsubscribe();
  emitPosition({});
  expect(locationModule.isObserving).toBe(false);
  expect(observer.onFix).not.toHaveBeenCalled();
});

test('a repeated unsubscribe leaves a later watch with the same id running', () => {
  const unsubscribeFirstWatch = unsubscribe;
  unsubscribeFirstWatch();
  unsubscribe = location.watchPosition(observer);
  unsubscribeFirstWatch();
  expect(locationModule.isObserving).toBe(true);
});

test.each([
  [1, true, 'permission_denied'],
  [2, false, 'services_disabled'],
  [2, true, 'position_unavailable'],
])('reports error %p with location enabled %p as %p', async (code, isEnabled, expectedCode) => {
  jest.mocked(isLocationEnabled).mockResolvedValue(isEnabled);
  emitPositionError(code);
  await setImmediate();
  expect(observer.onError.mock.calls).toEqual([[expectedCode]]);
});

test('drops an error that is classified after the watch has ended', async () => {
  emitPositionError(2);
  unsubscribe();
  await setImmediate();
  expect(observer.onError).not.toHaveBeenCalled();
});
