import type { DeviceServices, ForegroundService, SqliteConnection } from '../../mobile/src/device';
import { createFakeHttpAdapter } from './createFakeHttpAdapter';
import type { FakeDevice } from './FakeDevice';
import { FakeFileTransfer } from './FakeFileTransfer';

/**
 * Starts a new process on `device`, killing the previous one, and returns its services.
 * The components render nothing; screen tests replace them.
 */
export function createFakeDeviceServices(device: FakeDevice): DeviceServices {
  const { clock, foreground, foregroundService, network, fileSystem } = device;
  const process = device.startProcess();
  const httpAdapter = createFakeHttpAdapter(network);
  const boundForegroundService = process.bindService<ForegroundService>(foregroundService);
  const areTimersFrozen = (): boolean => !foreground.getValue() && !foregroundService.isRunning;

  return {
    configuration: device.configuration,
    clock,
    timers: {
      scheduleTimeout: (callback, delayMs) =>
        process.bindSubscription(clock.scheduleTimeout(callback, delayMs, areTimersFrozen)),
    },
    locale: { getLanguageCode: () => device.languageCode },
    appState: {
      isForeground: () => foreground.getValue(),
      subscribe: listener => process.bindSubscription(foreground.subscribe(listener)),
    },
    network: {
      isConnected: () => network.connection.getValue(),
      subscribe: listener => process.bindSubscription(network.connection.subscribe(listener)),
    },
    sqlite: {
      openDatabase: fileName =>
        process.runOperation(() => {
          const connection = device.sqlite.openDatabase(fileName);
          const close = process.bindSubscription(() => void connection.close());
          return process.bindService<SqliteConnection>({ ...connection, close });
        }),
    },
    location: {
      watchPosition: observer => process.bindSubscription(device.location.watchPosition(observer)),
    },
    foregroundService: {
      startService: notification => boundForegroundService.startService(notification),
      updateNotification: notification => boundForegroundService.updateNotification(notification),
      stopService: () => boundForegroundService.stopService(),
      subscribeToPauseAction: listener =>
        process.bindSubscription(foregroundService.subscribeToPauseAction(listener)),
    },
    httpAdapter: config => process.runOperation(() => httpAdapter(config)),
    fileTransfer: process.bindService(new FakeFileTransfer(network, fileSystem, process)),
    permissions: process.bindService(device.permissions),
    notifications: process.bindService(device.notifications),
    tokenStorage: process.bindService(device.keystore),
    authorizationBrowser: process.bindService(device.authorizationBrowser),
    fileSystem: process.bindService(fileSystem),
    imagePicker: process.bindService(device.imagePicker),
    imageResizer: process.bindService(device.renderer),
    documentPicker: process.bindService(device.documentPicker),
    pdfRenderer: process.bindService(device.renderer),
    shareSheet: process.bindService(device.shareSheet),
    crashReporter: device.crashReporter,
    MapView: () => null,
    PdfView: () => null,
    DatePicker: () => null,
    SafeAreaProvider: ({ children }) => children,
  };
}
