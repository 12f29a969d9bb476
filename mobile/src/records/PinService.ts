import { getNextUpdatedAt } from '@ovoo/core';
import { groupBy } from 'es-toolkit';
import type { Database } from '../database/Database';
import { listPhotoRows, type PhotoRow } from '../database/photoRepository';
import {
  listPinMarkers,
  listPinRows,
  type PinMarker,
  type PinQuery,
  type PinRow,
  pinTable,
} from '../database/pinRepository';
import type { Clock } from '../device';
import type { MediaStore } from '../media/MediaStore';
import { getThumbnailPath } from './mediaPaths';
import { PIN_ENTITY, writeLocalVersion } from './syncedEntities';

export interface Thumbnail {
  photoId: string;
  /** Null until the photo is downloaded. */
  uri: string | null;
}

export interface PinListItem extends PinRow {
  thumbnails: Thumbnail[];
}

export class PinService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mediaStore: MediaStore,
  ) {}

  async listPins(query: PinQuery): Promise<PinListItem[]> {
    const pins = await listPinRows(this.database, query);
    const photos = await listPhotoRows(
      this.database,
      pins.map(pin => pin.id),
    );
    const photosByPinId = groupBy(photos, photo => photo.pinId);
    return Promise.all(
      pins.map(async pin => ({
        ...pin,
        thumbnails: await Promise.all(
          (photosByPinId[pin.id] ?? []).map(photo => this.getThumbnail(photo)),
        ),
      })),
    );
  }

  /** Resolves to null for an unknown or deleted pin. */
  async findPin(pinId: string): Promise<PinListItem | null> {
    const [pin] = await this.listPins({ pinId, limit: 1 });
    return pin ?? null;
  }

  listPinMarkers(projectId: string): Promise<PinMarker[]> {
    return listPinMarkers(this.database, projectId);
  }

  /** Also deletes the pin's photos and draft. */
  deletePin(pinId: string): Promise<void> {
    return this.database.runTransaction(async transaction => {
      const pin = await pinTable.findVersion(transaction, pinId);
      if (!pin || pin.deleted) return;
      const nowMs = this.clock.getTimeMs();
      const updatedAt = getNextUpdatedAt(pin.updatedAt, nowMs);
      await writeLocalVersion(
        transaction,
        PIN_ENTITY,
        { id: pinId, projectId: pin.projectId, deleted: true, updatedAt },
        nowMs,
      );
    });
  }

  private async getThumbnail({ id, hasFile }: PhotoRow): Promise<Thumbnail> {
    return {
      photoId: id,
      uri: hasFile ? await this.mediaStore.getFileUri(getThumbnailPath(id)) : null,
    };
  }
}
