// Import this file before the Sentry SDK, which looks up its native module when it loads.
import { NativeModules } from 'react-native';

export const sentryModule = {
  initNativeSdk: jest.fn().mockResolvedValue(true),
  captureEnvelope: jest.fn().mockResolvedValue(true),
  fetchNativeRelease: async () => ({ id: 'com.ovoo.recorder', version: '1.0.0', build: '1' }),
  fetchNativeDeviceContexts: async () => ({ contexts: { os: { name: 'Android' } } }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  disableNativeFramesTracking: jest.fn(),
  setUser: jest.fn(),
  setTag: jest.fn(),
  setContext: jest.fn(),
  addBreadcrumb: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
// The SDK wraps the methods of this object, so it receives a copy.
NativeModules.RNSentry = { ...sentryModule };

/** Returns the text that the native SDK would store and send. */
export function readSentEnvelopes() {
  return sentryModule.captureEnvelope.mock.calls.map(([data]) =>
    Buffer.from(data, 'base64').toString(),
  );
}
