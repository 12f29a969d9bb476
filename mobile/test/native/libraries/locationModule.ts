import { DeviceEventEmitter, NativeModules } from 'react-native';

export const locationModule = {
  isObserving: false,
  startObserving: jest.fn((_options: object) => void (locationModule.isObserving = true)),
  stopObserving: () => void (locationModule.isObserving = false),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNFusedLocation = locationModule;

export function emitPosition(coords: object, timestamp = Date.now()) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {
      latitude: 43.57,
      longitude: 104.42,
      accuracy: 5,
      altitude: 1470,
      speed: 12,
      ...coords,
    },
    timestamp,
  });
}

export function emitPositionError(code: number) {
  DeviceEventEmitter.emit('geolocationError', { code, message: '' });
}
