import type { User } from '@ovoo/core';
import type { i18n as I18n } from 'i18next';
import { createApiClient, type Credentials } from '../api';
import { USER_MIGRATIONS } from '../database/migrations';
import { openDatabase } from '../database/openDatabase';
import type { DeviceServices } from '../device';
import { ExportService } from '../export/ExportService';
import { getLocale } from '../i18n/createI18n';
import { DocumentService } from '../media/DocumentService';
import { MediaStore } from '../media/MediaStore';
import { PhotoService } from '../media/PhotoService';
import { Recorder } from '../recording/Recorder';
import { DeletionRequestService } from '../records/DeletionRequestService';
import { PinDraftService } from '../records/PinDraftService';
import { PinService } from '../records/PinService';
import { ProjectService } from '../records/ProjectService';
import type { UserServices } from '../store/services';
import { SyncEngine } from '../sync/SyncEngine';
import { RouteStore } from '../track/RouteStore';

export interface UserServicesOptions {
  device: DeviceServices;
  i18n: I18n;
  credentials: Credentials;
  getUser: () => User;
}

/** Opens the user's database and constructs the services. Starts none of them. */
export async function createUserServices({
  device,
  i18n,
  credentials,
  getUser,
}: UserServicesOptions): Promise<UserServices & { mediaStore: MediaStore }> {
  const { clock, fileSystem, sqlite } = device;
  const { t } = i18n;
  const userId = getUser().id;
  const database = await openDatabase(sqlite, `user-${userId}.sqlite`, USER_MIGRATIONS);
  const api = createApiClient({ ...device, ...credentials });
  const mediaStore = new MediaStore(database, fileSystem, userId);
  const pinDrafts = new PinDraftService(database, clock);
  return {
    device,
    database,
    mediaStore,
    pinDrafts,
    projects: new ProjectService(database, clock),
    pins: new PinService(database, clock, mediaStore),
    photos: new PhotoService(database, device, mediaStore, pinDrafts),
    documents: new DocumentService(database, device, mediaStore, getUser),
    deletionRequests: new DeletionRequestService(database, clock),
    recorder: new Recorder({ ...device, database, t }),
    routeStore: new RouteStore({ ...device, database }),
    exports: new ExportService({ ...device, database, t, getLocale: () => getLocale(i18n) }),
    sync: new SyncEngine({ device, database, api, mediaStore, getUser }),
  };
}
