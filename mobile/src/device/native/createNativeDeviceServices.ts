import axios from 'axios';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { DeviceServices } from '../deviceServices';
import { AndroidDatePicker } from './AndroidDatePicker';
import { authorizationBrowser } from './authorizationBrowser';
import { createClock } from './clock';
import { readConfiguration } from './configuration';
import { createCrashReporter } from './crashReporter';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { fileTransfer } from './fileTransfer';
import { imagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';
import { IosDatePicker } from './IosDatePicker';
import { location } from './location';
import { createMapView } from './map/createMapView';
import { NativePdfView } from './NativePdfView';
import { createNetworkState } from './networkState';
import { NotifeeForegroundService } from './NotifeeForegroundService';
import { notifications } from './notifications';
import { pdfRenderer } from './pdfRenderer';
import { androidPermissions, iosPermissions } from './permissions';
import { shareSheet } from './shareSheet';
import { sqlite } from './sqlite';
import { appState, locale, timers } from './system';
import { tokenStorage } from './tokenStorage';

/** Registers process-wide handlers, so only the entry point calls it, once. */
export function createNativeDeviceServices(): DeviceServices {
  const { mapboxAccessToken, sentryDsn, ...configuration } = readConfiguration();
  const isAndroid = Platform.OS === 'android';
  return {
    // Created first, so that it reports a failure of any later initialization.
    crashReporter: createCrashReporter(sentryDsn),
    configuration,
    clock: createClock(),
    timers,
    locale,
    appState,
    sqlite,
    location,
    permissions: isAndroid ? androidPermissions : iosPermissions,
    foregroundService: new NotifeeForegroundService(),
    notifications,
    tokenStorage,
    authorizationBrowser,
    network: createNetworkState(appState),
    // React Native compresses a string body natively when it has `Content-Encoding: gzip`.
    httpAdapter: axios.getAdapter('xhr'),
    fileSystem,
    fileTransfer,
    imagePicker,
    imageResizer,
    documentPicker,
    pdfRenderer,
    shareSheet,
    MapView: createMapView(mapboxAccessToken),
    PdfView: NativePdfView,
    DatePicker: isAndroid ? AndroidDatePicker : IosDatePicker,
    SafeAreaProvider,
  };
}
