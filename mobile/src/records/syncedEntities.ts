import {
  type PinVersion,
  type ProjectVersion,
  resolveMediaConflict,
  resolvePinConflict,
  resolveProjectConflict,
} from '@ovoo/core';
import type { SqlExecutor, Transaction } from '../database/Database';
import { documentTable, type StoredDocumentVersion } from '../database/documentRepository';
import { photoTable, type StoredPhotoVersion } from '../database/photoRepository';
import { pinTable } from '../database/pinRepository';
import { projectTable } from '../database/projectRepository';
import type { NewSyncOp } from '../database/syncOp';
import { enqueueSyncOp } from '../database/syncOpRepository';
import type { VersionTable } from '../database/versionTable';
import { getOriginalPath } from './mediaPaths';
import {
  storeDocumentVersion,
  storePhotoVersion,
  storePinVersion,
  storeProjectVersion,
} from './versionStorage';

export type RecordVersion =
  ProjectVersion | PinVersion | StoredPhotoVersion | StoredDocumentVersion;

type AncestorIds = Pick<NewSyncOp, 'projectId' | 'pinId'>;

/** What local edits and sync need to know about one kind of record. */
export interface SyncedEntity<Version extends RecordVersion> {
  name: 'project' | 'pin' | 'photo' | 'document';
  table: VersionTable<Version>;
  storeVersion: (transaction: Transaction, version: Version) => Promise<void>;
  resolveConflict: (left: Version, right: Version) => Version;
  getAncestorIds: (version: Version, sql: SqlExecutor) => AncestorIds | Promise<AncestorIds>;
  /** Returns the files that are kept only until the server holds the record. */
  listPathsKeptUntilUpload?: (id: string) => string[];
}

export const PROJECT_ENTITY: SyncedEntity<ProjectVersion> = {
  name: 'project',
  table: projectTable,
  storeVersion: storeProjectVersion,
  resolveConflict: resolveProjectConflict,
  getAncestorIds: project => ({ projectId: project.id, pinId: null }),
};

export const PIN_ENTITY: SyncedEntity<PinVersion> = {
  name: 'pin',
  table: pinTable,
  storeVersion: storePinVersion,
  resolveConflict: resolvePinConflict,
  getAncestorIds: pin => ({ projectId: pin.projectId, pinId: pin.id }),
};

export const PHOTO_ENTITY: SyncedEntity<StoredPhotoVersion> = {
  name: 'photo',
  table: photoTable,
  storeVersion: storePhotoVersion,
  listPathsKeptUntilUpload: photoId => [getOriginalPath(photoId)],
  resolveConflict: resolveMediaConflict,
  getAncestorIds: async ({ pinId }, sql) => ({
    projectId: (await pinTable.findVersion(sql, pinId))?.projectId ?? null,
    pinId,
  }),
};

export const DOCUMENT_ENTITY: SyncedEntity<StoredDocumentVersion> = {
  name: 'document',
  table: documentTable,
  storeVersion: storeDocumentVersion,
  resolveConflict: resolveMediaConflict,
  getAncestorIds: document => ({ projectId: document.projectId, pinId: null }),
};

export async function enqueueVersion<Version extends RecordVersion>(
  transaction: Transaction,
  entity: SyncedEntity<Version>,
  version: Version,
  nowMs: number,
): Promise<void> {
  const ancestorIds = await entity.getAncestorIds(version, transaction);
  await enqueueSyncOp(
    transaction,
    { entity: entity.name, entityId: version.id, payload: version, ...ancestorIds },
    nowMs,
  );
}

/** Stores a local edit together with its SyncOp. */
export async function writeLocalVersion<Version extends RecordVersion>(
  transaction: Transaction,
  entity: SyncedEntity<Version>,
  version: NoInfer<Version>,
  nowMs: number,
): Promise<void> {
  await entity.storeVersion(transaction, version);
  await enqueueVersion(transaction, entity, version, nowMs);
}
