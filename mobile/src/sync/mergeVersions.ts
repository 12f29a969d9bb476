import { isEqual } from 'es-toolkit';
import type { Transaction } from '../database/Database';
import { enqueueFileDeletions } from '../database/fileDeletionRepository';
import { setContentRevision } from '../database/projectRepository';
import type { SyncOp } from '../database/syncOp';
import { deleteSyncOps, listQueuedEntityIds } from '../database/syncOpRepository';
import { enqueueVersion, type RecordVersion, type SyncedEntity } from '../records/syncedEntities';

/** Stores the resolution of the two versions and returns it. */
export async function mergeRemoteVersion<Version extends RecordVersion>(
  transaction: Transaction,
  entity: SyncedEntity<Version>,
  remoteVersion: Version,
  localVersion: Version | null,
): Promise<Version> {
  const mergedVersion = entity.resolveConflict(remoteVersion, localVersion ?? remoteVersion);
  if (!isEqual(mergedVersion, localVersion)) await entity.storeVersion(transaction, mergedVersion);
  return mergedVersion;
}

/** Deletes `syncOp` by its id, so an edit made while it was in flight stays queued. */
export async function acknowledgeSyncOp<Version extends RecordVersion>(
  transaction: Transaction,
  entity: SyncedEntity<Version>,
  { id, entityId, projectId }: SyncOp,
): Promise<void> {
  await deleteSyncOps(transaction, 'id', id);
  await entity.table.setUploaded(transaction, [entityId], true);
  await enqueueFileDeletions(transaction, entity.listPathsKeptUntilUpload?.(entityId) ?? []);
  // A server restored to the stored revision would otherwise appear to hold this upload.
  if (entity.name !== 'project' && projectId !== null)
    await setContentRevision(transaction, projectId, null);
}

export interface VersionLists<Version> {
  /** Read in the transaction that merges them. */
  localVersions: Version[];
  /** The server's complete list for the same scope. */
  remoteVersions: Version[];
  canUpload?: (version: Version) => Promise<boolean>;
  nowMs: number;
}

/** Merges a pulled list, and queues each record that the server lacks or holds in an older version. */
export async function reconcileVersions<Version extends RecordVersion>(
  transaction: Transaction,
  entity: SyncedEntity<Version>,
  { localVersions, remoteVersions, canUpload, nowMs }: VersionLists<Version>,
): Promise<void> {
  const queuedIds = await listQueuedEntityIds(transaction, entity.name);
  const unlistedVersions = new Map(localVersions.map(version => [version.id, version]));
  const newerVersions: Version[] = [];

  for (const listedVersion of remoteVersions) {
    const remoteVersion = entity.table.pickStoredFields(listedVersion);
    const { id } = remoteVersion;
    const mergedVersion = await mergeRemoteVersion(
      transaction,
      entity,
      remoteVersion,
      unlistedVersions.get(id) ?? null,
    );
    unlistedVersions.delete(id);
    // Resolving a version with itself normalizes it as the merge does.
    const isServerCurrent =
      remoteVersion.deleted ||
      isEqual(mergedVersion, entity.resolveConflict(remoteVersion, remoteVersion));
    if (!isServerCurrent) {
      newerVersions.push(mergedVersion);
    } else if (queuedIds.has(id)) {
      // The upload was superseded, or only its response was lost.
      await deleteSyncOps(transaction, 'entity_id', id);
      await enqueueFileDeletions(transaction, entity.listPathsKeptUntilUpload?.(id) ?? []);
    }
  }

  await entity.table.setUploaded(
    transaction,
    remoteVersions.map(version => version.id),
    true,
  );
  await entity.table.setUploaded(transaction, [...unlistedVersions.keys()], false);
  for (const version of [...newerVersions, ...unlistedVersions.values()]) {
    if (!queuedIds.has(version.id) && (!canUpload || (await canUpload(version)))) {
      await enqueueVersion(transaction, entity, version, nowMs);
    }
  }
}
