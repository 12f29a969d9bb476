import {
  ApiError,
  type ConfirmationDocument,
  type DocumentVersion,
  type MediaParent,
  type Photo,
  type PhotoVersion,
  type User,
} from '@ovoo/core';
import { isEqual } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import {
  assertAccess,
  listVersions,
  requireOwnRow,
  type MediaFile,
  type MediaVersion,
  type Tables,
} from './tables';

export function replaceContentRevision(tables: Tables, projectId: string): void {
  const project = tables.projects.get(projectId);
  if (project) project.contentRevision = randomUUID();
}

export function assertStaff(user: User): void {
  if (user.role !== 'staff') throw new ApiError('role_forbidden', 'role must be staff');
}

function getParent(version: MediaVersion | undefined): MediaParent {
  if (version && 'pinId' in version) return { pinId: version.pinId };
  return version && 'projectId' in version ? { projectId: version.projectId } : {};
}

function getProjectId(tables: Tables, version: MediaVersion): string {
  const { pinId = '', projectId } = getParent(version);
  return projectId ?? tables.pins.get(pinId)?.version.projectId ?? '';
}

function writeMedia(
  tables: Tables,
  ownerId: string,
  version: MediaVersion,
  file?: MediaFile,
): void {
  tables.media.set(version.id, { ownerId, version, file });
  replaceContentRevision(tables, getProjectId(tables, version));
}

/** Checks ownership and the media kind. Returns whether `parent` is deleted. */
function checkParent(tables: Tables, ownerId: string, id: string, parent: MediaParent): boolean {
  const { pinId = '', projectId = '' } = parent;
  const storedRow = tables.media.get(id);
  const parentRow = tables.pins.get(pinId) ?? tables.projects.get(projectId);
  const mergedParent = { ...getParent(storedRow?.version), ...parent };
  const isMissing = !parentRow && pinId + projectId !== '';
  assertAccess(ownerId, [{ id, rows: [storedRow, parentRow], isMissing }]);
  if (mergedParent.pinId && mergedParent.projectId) {
    throw new ApiError('validation_failed', 'id: Belongs to another kind of media', [id]);
  }
  return parentRow?.version.deleted ?? false;
}

/** Keeps a stored parent and a stored deletion time. */
export function writeMediaTombstone(
  tables: Tables,
  ownerId: string,
  { id, ...parent }: MediaParent & { id: string },
  updatedAt = new Date().toISOString(),
): MediaVersion {
  const stored = tables.media.get(id)?.version;
  const tombstone = stored?.deleted ? stored : { id, deleted: true as const, updatedAt };
  const version = { ...tombstone, ...parent, ...getParent(stored) };
  if (!isEqual(version, stored)) writeMedia(tables, ownerId, version);
  return version;
}

/** Returns the stored version, which a repeated id does not change. */
export function storeMedia(
  tables: Tables,
  ownerId: string,
  version: Photo | ConfirmationDocument,
  file: MediaFile,
): MediaVersion {
  const { id } = version;
  const isParentDeleted = checkParent(tables, ownerId, id, getParent(version));
  const stored = tables.media.get(id)?.version;
  if (stored?.deleted ?? isParentDeleted) {
    return writeMediaTombstone(tables, ownerId, { id, ...getParent(version) });
  }
  if (!stored) writeMedia(tables, ownerId, version, file);
  return stored ?? version;
}

export function deleteMedia(tables: Tables, user: User, id: string, parent: MediaParent): void {
  if (parent.pinId && parent.projectId) {
    throw new ApiError('validation_failed', 'pinId: Must not be combined with projectId');
  }
  checkParent(tables, user.id, id, parent);
  const stored = tables.media.get(id)?.version;
  if (!stored?.deleted && (getParent(stored).projectId ?? parent.projectId)) assertStaff(user);
  writeMediaTombstone(tables, user.id, { id, ...parent });
}

export function getMediaFile(tables: Tables, ownerId: string, id: string): MediaFile {
  const { file } = requireOwnRow(ownerId, id, tables.media.get(id));
  if (!file) throw new ApiError('record_not_found', `Media ${id} is deleted`, [id]);
  return file;
}

export function listPhotos(tables: Tables, projectId: string): PhotoVersion[] {
  return listVersions(tables.media)
    .filter(version => 'pinId' in version)
    .filter(photo => getProjectId(tables, photo) === projectId);
}

export function listDocuments(tables: Tables, projectId: string): DocumentVersion[] {
  return listVersions(tables.media)
    .filter(version => 'projectId' in version)
    .filter(document => document.projectId === projectId);
}
