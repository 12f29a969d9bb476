import { MAX_PHOTO_COUNT } from '@ovoo/core';
import { v7 as generateUuid } from 'uuid';
import type { Database } from '../database/Database';
import {
  type DraftPhoto,
  insertDraftPhoto,
  listDraftPhotos,
} from '../database/draftPhotoRepository';
import { listPhotoRows } from '../database/photoRepository';
import type { PinDraft } from '../database/pinDraftRepository';
import type { SyncState } from '../database/recordSyncState';
import type { DeviceServices, ImageSource, PickedImage } from '../device';
import { getLocalDate } from '../records/localDate';
import { getOriginalPath, getPhotoPath, getThumbnailPath } from '../records/mediaPaths';
import type { PinDraftService } from '../records/PinDraftService';
import { RecordError } from '../records/RecordError';
import { encodeImage } from './imageEncoding';
import type { MediaStore } from './MediaStore';
import { createSharedFilePath } from './sharedFiles';

/** A photo is uploading while the sync status has a `transfer` with its id. */
export type PhotoUploadState = 'draft' | 'pending' | 'done' | 'failed';

export interface PhotoItem extends DraftPhoto {
  uploadState: PhotoUploadState;
  /** Both URIs are null until the photo is downloaded. */
  uri: string | null;
  thumbnailUri: string | null;
}

export interface AddPhotosResult {
  addedCount: number;
  /** Why fewer photos were added than the user intended. */
  problem:
    'permission_denied' | 'camera_unavailable' | 'photo_limit_reached' | 'image_unreadable' | null;
}

type PhotoDevice = Pick<
  DeviceServices,
  'clock' | 'fileSystem' | 'imagePicker' | 'imageResizer' | 'permissions' | 'shareSheet'
>;

const UPLOAD_STATES: Record<SyncState, PhotoUploadState> = {
  pending: 'pending',
  synced: 'done',
  error: 'failed',
};

export class PhotoService {
  constructor(
    private readonly database: Database,
    private readonly device: PhotoDevice,
    private readonly mediaStore: MediaStore,
    private readonly pinDrafts: PinDraftService,
  ) {}

  /** Returns the saved photos, then the draft's. Includes those in the draft's `removedPhotoIds`. */
  async listPhotos(pinId: string): Promise<PhotoItem[]> {
    const savedPhotos = await listPhotoRows(this.database, [pinId]);
    const draftPhotos = await listDraftPhotos(this.database, pinId);
    return Promise.all([
      ...savedPhotos.map(photo =>
        this.createItem(photo, UPLOAD_STATES[photo.syncState], photo.hasFile === 1),
      ),
      ...draftPhotos.map(photo => this.createItem(photo, 'draft', true)),
    ]);
  }

  /** Stores `draft` first, because Android can kill the process while the picker is open. */
  async addPhotos(draft: PinDraft, source: ImageSource): Promise<AddPhotosResult> {
    const photos = await this.listPhotos(draft.pinId);
    const remainingCount =
      MAX_PHOTO_COUNT - photos.filter(photo => !draft.removedPhotoIds.includes(photo.id)).length;
    if (remainingCount <= 0) return { addedCount: 0, problem: 'photo_limit_reached' };

    await this.pinDrafts.storeDraft(draft);
    if (source === 'camera' && !(await this.device.permissions.requestCamera())) {
      return { addedCount: 0, problem: 'permission_denied' };
    }
    const selection = await this.device.imagePicker.pickImages(source, remainingCount);
    if (selection.status !== 'picked') {
      return { addedCount: 0, problem: selection.status === 'cancelled' ? null : selection.status };
    }

    const result: AddPhotosResult = { addedCount: 0, problem: null };
    for (const image of selection.images) {
      if (result.addedCount === remainingCount)
        return { ...result, problem: 'photo_limit_reached' };
      try {
        await this.importImage(draft.pinId, image);
        result.addedCount += 1;
      } catch (error) {
        if (!(error instanceof RecordError)) throw error;
        result.problem = 'image_unreadable';
      }
    }
    return result;
  }

  async sharePhoto({ id, takenAt }: Pick<PhotoItem, 'id' | 'takenAt'>): Promise<void> {
    const { clock, fileSystem, shareSheet } = this.device;
    const sharedPath = await createSharedFilePath(
      fileSystem,
      `Ovoo ${getLocalDate(clock, Date.parse(takenAt))} ${id.slice(-6)}`,
      'jpg',
    );
    await fileSystem.copyFile(this.mediaStore.getAbsolutePath(getPhotoPath(id)), sharedPath);
    await shareSheet.shareFile(sharedPath, 'image/jpeg');
  }

  private async importImage(pinId: string, image: PickedImage): Promise<void> {
    const { clock, fileSystem, imageResizer } = this.device;
    const { path, width, height } = await encodeImage(imageResizer, image.path, 'photo');
    const thumbnail = await encodeImage(imageResizer, path, 'thumbnail');
    const bytes = await fileSystem.getFileSize(path);
    if (!bytes) throw new RecordError('image_unreadable', 'The compressed photo is empty');

    const id = generateUuid();
    const takenAt = new Date(image.takenAtMs ?? clock.getTimeMs()).toISOString();
    await this.mediaStore.storeFiles(
      {
        [getOriginalPath(id)]: image.path,
        [getPhotoPath(id)]: path,
        [getThumbnailPath(id)]: thumbnail.path,
      },
      async transaction => {
        await insertDraftPhoto(transaction, { id, pinId, width, height, bytes, takenAt });
        return true;
      },
    );
  }

  private async createItem(
    { id, pinId, width, height, bytes, takenAt }: DraftPhoto,
    uploadState: PhotoUploadState,
    hasFile: boolean,
  ): Promise<PhotoItem> {
    const uri = hasFile ? await this.mediaStore.getFileUri(getPhotoPath(id)) : null;
    const thumbnailUri = hasFile ? await this.mediaStore.getFileUri(getThumbnailPath(id)) : null;
    return { id, pinId, width, height, bytes, takenAt, uploadState, uri, thumbnailUri };
  }
}
