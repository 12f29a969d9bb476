import type { AxiosAdapter } from 'axios';
import type { ComponentType, PropsWithChildren } from 'react';
import type { AuthorizationBrowser, TokenStorage } from './authorization';
import type {
  DocumentPicker,
  FileSystem,
  ImagePicker,
  ImageResizer,
  PdfRenderer,
  ShareSheet,
} from './files';
import type { LocationProvider } from './location';
import type { MapViewProps } from './map';
import type { FileTransfer, NetworkState } from './network';
import type { ForegroundService, Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { SqliteDriver } from './sqlite';
import type { AppState, Clock, Configuration, CrashReporter, DeviceLocale, Timers } from './system';
import type { DatePickerProps, PdfViewProps } from './views';

/** Everything that touches the phone. An implementation translates calls and holds no rule. */
export interface DeviceServices {
  configuration: Configuration;
  clock: Clock;
  timers: Timers;
  locale: DeviceLocale;
  appState: AppState;
  sqlite: SqliteDriver;
  location: LocationProvider;
  permissions: Permissions;
  foregroundService: ForegroundService;
  notifications: Notifications;
  tokenStorage: TokenStorage;
  authorizationBrowser: AuthorizationBrowser;
  network: NetworkState;
  /** Enforces `timeout`, and compresses a string body that has `Content-Encoding: gzip`. */
  httpAdapter: AxiosAdapter;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  documentPicker: DocumentPicker;
  pdfRenderer: PdfRenderer;
  shareSheet: ShareSheet;
  crashReporter: CrashReporter;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  MapView: ComponentType<MapViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
