import type { Locale } from '@ovoo/core';
import type { i18n as I18n } from 'i18next';
import type { Database } from '../database/Database';
import type { DeviceServices } from '../device';
import type { ExportService } from '../export/ExportService';
import type { DocumentService } from '../media/DocumentService';
import type { PhotoService } from '../media/PhotoService';
import type { Recorder } from '../recording/Recorder';
import type { DeletionRequestService } from '../records/DeletionRequestService';
import type { PinDraftService } from '../records/PinDraftService';
import type { PinService } from '../records/PinService';
import type { ProjectService } from '../records/ProjectService';
import type { Session } from '../session/Session';
import type { SyncEngine } from '../sync/SyncEngine';
import type { RouteStore } from '../track/RouteStore';

/** The services that exist before sign-in. */
export interface AppServices {
  device: DeviceServices;
  i18n: I18n;
  session: Session;
  setLocale: (locale: Locale) => Promise<void>;
  /** Resolves when the recording is paused and the user's database is closed. */
  signOut: () => Promise<void>;
}

/** The services of one sign-in. */
export interface UserServices {
  device: DeviceServices;
  database: Database;
  projects: ProjectService;
  pins: PinService;
  pinDrafts: PinDraftService;
  photos: PhotoService;
  documents: DocumentService;
  deletionRequests: DeletionRequestService;
  recorder: Recorder;
  routeStore: RouteStore;
  exports: ExportService;
  sync: SyncEngine;
}
