import type { DocumentVersion, ListedProject, PinList } from '@ovoo/core';
import { keyBy } from 'es-toolkit';
import type { Transaction } from '../database/Database';
import { documentTable, listDocumentVersions } from '../database/documentRepository';
import { listPhotoVersions, photoTable } from '../database/photoRepository';
import { listPinMarkers, listPinVersions } from '../database/pinRepository';
import {
  findProject,
  listProjectPullStates,
  projectTable,
  setContentRevision,
  setRemotePointCount,
} from '../database/projectRepository';
import { listTrackTotals } from '../database/trackPointRepository';
import {
  DOCUMENT_ENTITY,
  PHOTO_ENTITY,
  PIN_ENTITY,
  PROJECT_ENTITY,
} from '../records/syncedEntities';
import { reconcileVersions } from './mergeVersions';
import { runStage, SMALL_REQUEST_CONCURRENCY } from './runStage';
import { handleReadFailure, sendRequest, type SyncCycle } from './syncCycle';

/** The server's projects that are not deleted, by id. */
export type RemoteProjects = ReadonlyMap<string, ListedProject>;

async function storeRemotePointCounts(
  transaction: Transaction,
  remoteProjects: RemoteProjects,
): Promise<void> {
  const localTotals = keyBy(await listTrackTotals(transaction), totals => totals.projectId);
  for (const { projectId, remotePointCount: storedCount } of await listProjectPullStates(
    transaction,
  )) {
    const pointCount = remoteProjects.get(projectId)?.pointCount ?? 0;
    if (pointCount === storedCount) continue;
    await setRemotePointCount(transaction, projectId, pointCount);
    // The phone's own uploads change nothing on screen, so they must not reload the lists.
    if (Math.max(pointCount, storedCount) > (localTotals[projectId]?.pointCount ?? 0))
      transaction.markChanged('projects');
  }
}

export async function pullProjects(cycle: SyncCycle): Promise<RemoteProjects> {
  const listedProjects = await sendRequest(cycle, (api, signal) => api.listProjects(signal));
  const remoteProjects = new Map(
    listedProjects.filter(project => !project.deleted).map(project => [project.id, project]),
  );
  await cycle.database.runTransaction(async transaction => {
    await reconcileVersions(transaction, PROJECT_ENTITY, {
      localVersions: await projectTable.listVersions(transaction, 'TRUE'),
      remoteVersions: listedProjects,
      nowMs: cycle.device.clock.getTimeMs(),
    });
    await storeRemotePointCounts(transaction, remoteProjects);
  });
  return remoteProjects;
}

async function mergeContents(
  cycle: SyncCycle,
  transaction: Transaction,
  projectId: string,
  { pins, photos, documents }: PinList & { documents: DocumentVersion[] },
): Promise<void> {
  const nowMs = cycle.device.clock.getTimeMs();
  await reconcileVersions(transaction, PIN_ENTITY, {
    localVersions: await listPinVersions(transaction, projectId),
    remoteVersions: pins,
    nowMs,
  });

  const livePinIds = new Set((await listPinMarkers(transaction, projectId)).map(pin => pin.id));
  await reconcileVersions(transaction, PHOTO_ENTITY, {
    localVersions: await listPhotoVersions(transaction, projectId),
    remoteVersions: photos.filter(photo => livePinIds.has(photo.pinId)),
    canUpload: async photo => photo.deleted || photoTable.hasFile(transaction, photo.id),
    nowMs,
  });

  const isStaff = cycle.getUser().role === 'staff';
  await reconcileVersions(transaction, DOCUMENT_ENTITY, {
    localVersions: await listDocumentVersions(transaction, projectId),
    remoteVersions: documents,
    canUpload: async document =>
      isStaff && (document.deleted || documentTable.hasFile(transaction, document.id)),
    nowMs,
  });
}

async function pullProjectContents(
  cycle: SyncCycle,
  { id, contentRevision }: ListedProject,
): Promise<void> {
  const pinList = await sendRequest(cycle, (api, signal) => api.listPins(id, signal));
  const documents = await sendRequest(cycle, (api, signal) => api.listDocuments(id, signal));
  await cycle.database.runTransaction(async transaction => {
    if (!(await findProject(transaction, id))) return;
    await mergeContents(cycle, transaction, id, { ...pinList, documents });
    // The revision predates both lists, so a change between the requests is pulled next time.
    await setContentRevision(transaction, id, contentRevision);
  });
}

/** Pulls the pins, photos and documents of each project whose `contentRevision` has changed. */
export async function pullContents(
  cycle: SyncCycle,
  remoteProjects: RemoteProjects,
): Promise<void> {
  const pullStates = await listProjectPullStates(cycle.database);
  await runStage(cycle, {
    stage: 'pull',
    items: pullStates.flatMap(({ projectId, contentRevision }) => {
      const project = remoteProjects.get(projectId);
      return project && project.contentRevision !== contentRevision ? [project] : [];
    }),
    concurrency: SMALL_REQUEST_CONCURRENCY,
    processItem: project =>
      pullProjectContents(cycle, project).catch((error: unknown) =>
        handleReadFailure(cycle, error),
      ),
  });
}
