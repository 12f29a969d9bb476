import { pinSchema, projectSchema, trackPointSchema } from '@ovoo/core';
import { range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { v7 as generateUuid } from 'uuid';
import { createSignedInSession } from '../../test/createTestSession';
import { createJpeg } from '../../test/testFiles';

const NOW = '2026-09-01T02:00:00.000Z';
const TODAY = '2026-09-01';
const project = projectSchema.parse({
  id: generateUuid(),
  name: 'Говь 고비',
  startDate: TODAY,
  endDate: TODAY,
  status: 'draft',
  createdAt: NOW,
  updatedAt: NOW,
});
const childFields = { projectId: project.id, lat: 43.57, lng: 104.42, localDate: TODAY };
const pin = pinSchema.parse({
  ...project,
  ...childFields,
  id: generateUuid(),
  categoryId: 'meal',
  memo: 'Өдрийн хоол 점심',
});

async function createApiWithPin() {
  const context = await createSignedInSession();
  expect(await context.api.pushProjects([project])).toEqual([project]);
  expect(await context.api.pushPins([pin])).toEqual([pin]);
  const bytes = await createJpeg();
  const filePath = context.device.fileSystem.createCacheFile(bytes, 'jpg');
  return { ...context, bytes, file: { filePath, byteCount: bytes.length } };
}

it('sends points compressed and lists them from a cursor', async () => {
  const { api, network } = await createApiWithPin();
  const points = range(500).map(() =>
    trackPointSchema.parse({ ...childFields, id: generateUuid(), accuracyM: 5, recordedAt: NOW }),
  );

  expect(await api.pushPoints(points)).toBe(500);

  const [request] = network.listRequests('POST /sync/points');
  expect(request.bodyByteCount).toBeLessThan(request.bodyText.length / 8);
  expect(await api.listProjects()).toMatchObject([{ id: project.id, pointCount: 500 }]);
  expect([...(await api.listPoints(project.id, null))]).toEqual([{ points, nextCursor: null }]);
  const [lastPage] = await api.listPoints(project.id, points[497].id);
  expect(lastPage.points).toEqual(points.slice(498));
});

it('repeats an upload and a download once after refreshing an expired token', async () => {
  const { api, network, server, bytes, file } = await createApiWithPin();
  const id = generateUuid();
  const download = { ...file, filePath: `${file.filePath}.download` };

  server.accounts.expireAccessTokens();
  expect(await api.uploadPhoto({ id, pinId: pin.id, takenAt: NOW }, file)).toBe(id);
  server.accounts.expireAccessTokens();
  await api.downloadMedia(id, download);

  expect(readFileSync(download.filePath)).toEqual(bytes);
  expect(network.listRequests(/media/).map(({ status }) => status)).toEqual([401, 200, 401, 200]);
  expect(await api.listPins(project.id)).toMatchObject({ pins: [pin], photos: [{ id }] });
});

it('reports upload progress up to the size of the file', async () => {
  const { api, file } = await createApiWithPin();
  const onProgress = jest.fn();

  await api.uploadPhoto(
    { id: generateUuid(), pinId: pin.id, takenAt: NOW },
    { ...file, onProgress },
  );

  expect(onProgress.mock.calls.flat()).toEqual([Math.floor(file.byteCount / 2), file.byteCount]);
});

it('returns the tombstone when a deleted document is uploaded again', async () => {
  const { api, file } = await createApiWithPin();
  const ids = { id: generateUuid(), projectId: project.id };
  const document = { ...ids, title: '여행 확정서 Өмнөговь', mimeType: 'image/jpeg' } as const;

  expect(await api.uploadDocument(document, file)).toMatchObject(document);
  await api.deleteMedia(document.id, { projectId: project.id });

  expect(await api.uploadDocument(document, file)).toMatchObject({ ...ids, deleted: true });
  expect(await api.listDocuments(project.id)).toMatchObject([{ ...ids, deleted: true }]);
});

it('creates and lists deletion requests', async () => {
  const { api } = await createApiWithPin();
  const request = { id: generateUuid(), requestedAt: NOW, projectIds: [project.id] };

  const storedRequest = await api.createDeletionRequest(request);

  expect(storedRequest).toMatchObject({ ...request, status: 'sent' });
  expect(await api.listDeletionRequests()).toEqual([storedRequest]);
});

it('names the rejected records of a batch', async () => {
  const { api } = await createApiWithPin();
  const orphanPin = { ...pin, id: generateUuid(), projectId: generateUuid() };

  await expect(api.pushPins([pin, orphanPin])).rejects.toMatchObject({
    code: 'record_not_found',
    recordIds: [orphanPin.id],
  });
});
