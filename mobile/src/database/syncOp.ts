import type { NewDeletionRequest, PinVersion, ProjectVersion } from '@ovoo/core';
import type { StoredDocumentVersion } from './documentRepository';
import type { StoredPhotoVersion } from './photoRepository';

/** The points of one project with `firstId <= id <= lastId`. */
export interface PointRange {
  projectId: string;
  firstId: string;
  lastId: string;
  pointCount: number;
}

export interface SyncPayloads {
  project: ProjectVersion;
  points: PointRange;
  pin: PinVersion;
  deletionRequest: NewDeletionRequest;
  photo: StoredPhotoVersion;
  document: StoredDocumentVersion;
}
export type SyncEntity = keyof SyncPayloads;

export interface NewSyncOp<Entity extends SyncEntity = SyncEntity> {
  entity: Entity;
  entityId: string;
  /** The project that the record is or belongs to. */
  projectId: string | null;
  /** The pin that the record is or belongs to. */
  pinId: string | null;
  payload: SyncPayloads[Entity];
}

export interface SyncOp<Entity extends SyncEntity = SyncEntity> extends NewSyncOp<Entity> {
  id: number;
  attempts: number;
  /** Failures after the eighth, in cycles where other requests succeeded. */
  isolatedFailureCount: number;
  failedAtMs: number | null;
  retryDelayMs: number | null;
  isRejected: 0 | 1;
}

export interface SyncFailure {
  errorCode: string;
  lastError: string;
}
