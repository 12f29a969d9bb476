import { noop } from 'es-toolkit';
import { version as appVersion } from '../../../mobile/package.json';
import type { DeviceServices } from '../../../mobile/src/device';
import { CALLBACK_PATH } from '../previewEnvironment';
import type { Simulator } from '../simulator/Simulator';
import { authorizationBrowser } from './authorizationBrowser';
import { BrowserFileSystem } from './BrowserFileSystem';
import { DatePicker } from './DatePicker';
import { createImageResizer } from './imageResizer';
import { createLocationProvider } from './location';
import { MapView } from './MapView';
import { createFileTransfer, createHttpAdapter, createNetworkState } from './network';
import { createPdfRenderer } from './pdfRenderer';
import { PdfView } from './PdfView';
import { createDocumentPicker, createImagePicker } from './pickers';
import { SafeAreaProvider } from './SafeAreaProvider';
import { createShareSheet } from './shareSheet';
import { createSqliteDriver } from './sqliteDriver';
import { createSystemServices } from './systemServices';
import { createTimers } from './timers';

export function createBrowserDeviceServices(simulator: Simulator): DeviceServices {
  const fileSystem = new BrowserFileSystem();
  const network = createNetworkState(simulator);
  const httpAdapter = createHttpAdapter(network);

  return {
    ...createSystemServices(simulator),
    configuration: {
      apiUrl: simulator.environment.apiUrl,
      oauthRedirectUri: `${location.origin}${CALLBACK_PATH}`,
      appVersion,
    },
    clock: simulator.clock,
    timers: createTimers(simulator),
    locale: { getLanguageCode: () => simulator.settings.getState().languageCode },
    sqlite: createSqliteDriver(simulator),
    location: createLocationProvider(simulator),
    authorizationBrowser,
    network,
    httpAdapter,
    fileSystem,
    fileTransfer: createFileTransfer(simulator, httpAdapter, fileSystem),
    imagePicker: createImagePicker(fileSystem, simulator.settings),
    imageResizer: createImageResizer(fileSystem),
    documentPicker: createDocumentPicker(fileSystem),
    pdfRenderer: createPdfRenderer(fileSystem),
    shareSheet: createShareSheet(fileSystem),
    // Reported as uncaught, so the error reaches the console and fails an end-to-end test.
    crashReporter: { setUserId: noop, reportError: error => window.reportError(error) },
    MapView,
    PdfView: props => <PdfView {...props} fileSystem={fileSystem} />,
    DatePicker,
    SafeAreaProvider: props => <SafeAreaProvider {...props} simulator={simulator} />,
  };
}
