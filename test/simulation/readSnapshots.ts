import { mapValues, pick, sortBy } from 'es-toolkit';
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { ApiClient, requireSuccess } from '../../backend/test/api-client';
import type { TestAccount } from '../../backend/test/start-test-backend';
import { listTrackPoints } from '../../mobile/src/database/trackPointRepository';
import type { TestPhone } from '../../mobile/test/TestPhone';
import { MODEL_FIELDS, type RecordKind, type RecordLists } from './ReferenceModel';
import type { SimulatedServer } from './SimulatedServer';

const ALL_ROWS = { limit: 1_000_000 };

type Lists = Record<RecordKind, { id: string; deleted?: boolean }[]>;

/** Drops tombstones and the fields that the model does not have, and sorts by id. */
export function normalizeRecords(lists: Lists) {
  return mapValues(lists, (records, kind) =>
    sortBy(records, ['id'])
      .filter(record => !record.deleted)
      .map(record => pick(record, MODEL_FIELDS[kind] as ['id'])),
  ) as RecordLists;
}

function hashFile(uri: string | null | undefined) {
  return uri ? hash('sha1', readFileSync(fileURLToPath(uri))) : 'not downloaded';
}

/** Reads what the app shows the signed-in user. `fileHashes` is keyed by photo or document id. */
export async function readPhoneSnapshot({ user }: TestPhone) {
  const projects = await user.projects.listProjects(ALL_ROWS);
  const pins = await user.pins.listPins(ALL_ROWS);
  const photos = (await Promise.all(pins.map(({ id }) => user.photos.listPhotos(id)))).flat();
  const documents = (
    await Promise.all(projects.map(({ id }) => user.documents.listDocuments(id)))
  ).flat();
  const routes = await Promise.all(
    projects.map(({ id }) => listTrackPoints(user.database, id, ALL_ROWS)),
  );
  const savedPhotos = photos.filter(photo => photo.uploadState !== 'draft');
  return {
    records: normalizeRecords({
      projects,
      pins,
      points: routes.flat(),
      photos: savedPhotos,
      documents,
      deletionRequests: await user.deletionRequests.listDeletionRequests(),
    }),
    fileHashes: Object.fromEntries([
      ...savedPhotos.map(photo => [photo.id, hashFile(photo.uri)]),
      ...documents.map(document => [document.id, hashFile(document.file?.uri)]),
    ]),
  };
}

/** Reads the same through the API, without the app's client. */
export async function readServerSnapshot(server: SimulatedServer, account: TestAccount) {
  const client = new ApiClient(server.backend.url, account);
  const lists: Lists = mapValues(MODEL_FIELDS, () => []);

  async function appendLists(path: string, cursor = ''): Promise<void> {
    const { nextCursor, ...page } = await requireSuccess(
      client.get<Lists & { nextCursor?: string }>(cursor ? `${path}?cursor=${cursor}` : path),
    );
    for (const [kind, records] of Object.entries(page)) lists[kind as RecordKind].push(...records);
    if (nextCursor) await appendLists(path, nextCursor);
  }

  await Promise.all([appendLists('/projects'), appendLists('/deletion-requests')]);
  for (const { id } of lists.projects) {
    await Promise.all(
      ['points', 'pins', 'documents'].map(name => appendLists(`/projects/${id}/${name}`)),
    );
  }
  const records = normalizeRecords(lists);
  const fileHashes: Record<string, string> = {};
  for (const { id } of [...records.photos, ...records.documents]) {
    fileHashes[id] = hash('sha1', (await client.get(`/media/${id}`)).bytes);
  }
  return { records, fileHashes };
}
