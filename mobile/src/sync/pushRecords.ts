import type { PinVersion, ProjectVersion } from '@ovoo/core';
import { chunk, difference } from 'es-toolkit';
import type { ApiClient } from '../api';
import type { SyncOp } from '../database/syncOp';
import { PIN_ENTITY, PROJECT_ENTITY, type SyncedEntity } from '../records/syncedEntities';
import { classifyFailure, selectFailedRecords } from './failureClassification';
import { handlePushFailure } from './handlePushFailure';
import { acknowledgeSyncOp, mergeRemoteVersion } from './mergeVersions';
import { runStage } from './runStage';
import { listDueSyncOps, sendRequest, type SyncCycle } from './syncCycle';

/** Below the API's limit of 500, so that a batch of long memos completes on a weak signal. */
const RECORD_BATCH_SIZE = 100;

type SendVersions<Version> = (
  api: ApiClient,
  versions: Version[],
  signal: AbortSignal,
) => Promise<Version[]>;

/** Resolves to the batches that must be sent instead of a failed one. */
async function pushBatch<Version extends ProjectVersion | PinVersion>(
  cycle: SyncCycle,
  entity: SyncedEntity<Version>,
  sendVersions: SendVersions<Version>,
  syncOps: SyncOp[],
): Promise<SyncOp[][]> {
  let storedVersions: Version[];
  try {
    const versions = syncOps.map(syncOp => syncOp.payload as Version);
    storedVersions = await sendRequest(cycle, (api, signal) => sendVersions(api, versions, signal));
  } catch (error) {
    if (classifyFailure(error) === 'server' && syncOps.length > 1) return chunk(syncOps, 1);
    const failedSyncOps = selectFailedRecords(error, syncOps, syncOp => syncOp.entityId);
    await handlePushFailure(cycle, failedSyncOps, error);
    return chunk(difference(syncOps, failedSyncOps), RECORD_BATCH_SIZE);
  }

  await cycle.database.runTransaction(async transaction => {
    for (const syncOp of syncOps) await acknowledgeSyncOp(transaction, entity, syncOp);
    for (const version of storedVersions) {
      await mergeRemoteVersion(
        transaction,
        entity,
        version,
        await entity.table.findVersion(transaction, version.id),
      );
    }
  });
  return [];
}

async function pushRecords<Version extends ProjectVersion | PinVersion>(
  cycle: SyncCycle,
  stage: 'projects' | 'pins',
  entity: SyncedEntity<Version>,
  sendVersions: SendVersions<Version>,
): Promise<void> {
  await runStage<SyncOp[]>(cycle, {
    stage,
    items: chunk(await listDueSyncOps(cycle, entity.name), RECORD_BATCH_SIZE),
    getWeight: syncOps => syncOps.length,
    processItem: syncOps => pushBatch(cycle, entity, sendVersions, syncOps),
  });
}

export function pushProjects(cycle: SyncCycle): Promise<void> {
  return pushRecords(cycle, 'projects', PROJECT_ENTITY, (api, projects, signal) =>
    api.pushProjects(projects, signal),
  );
}

export function pushPins(cycle: SyncCycle): Promise<void> {
  return pushRecords(cycle, 'pins', PIN_ENTITY, (api, pins, signal) => api.pushPins(pins, signal));
}
