import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fileSystem from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import path from 'node:path';
import contentDisposition from 'content-disposition';
import { listMediaFiles, listReferencedFiles } from '../../test/inspect-storage';
import {
  buildPhotoFields,
  buildTombstone,
  createJpeg,
  createPdf,
} from '../../test/record-factories';
import { storeDocument, storePhoto, storeTour } from '../../test/store-records';
import { useTestBackend } from '../../test/use-test-backend';
import { waitUntil } from '../../test/wait-until';
import { FileCleanupService } from './file-cleanup.service';
import { MediaStorageService } from './media-storage.service';
import { MediaRepository } from './media.repository';

const backend = useTestBackend();
const listFiles = () => listMediaFiles(backend.configuration.mediaDirectory);
const getCleanup = () => backend.application.get(FileCleanupService);
const failOnce = (provider, method, code = 'EIO') =>
  jest
    .spyOn(backend.application.get(provider), method)
    .mockRejectedValueOnce(Object.assign(new Error('Injected failure'), { code }));

async function expectFilesToMatchRows() {
  expect(await listFiles()).toEqual(await listReferencedFiles(backend.database));
}

function startUpload(contentLength) {
  const request = createRequest(`${backend.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${client.account.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=part',
      'Content-Length': contentLength,
    },
  }).on('error', () => undefined);
  request.write('--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
  request.write(jpeg);
  return request;
}

let client, tour, jpeg;
beforeEach(async () => {
  client = backend.client;
  [tour, jpeg] = await Promise.all([storeTour(client), createJpeg()]);
});
afterEach(() => jest.restoreAllMocks());

describe('uploads', () => {
  test('the file and then its directories are flushed before the row is visible', async () => {
    const { open } = fileSystem;
    const initialFiles = await listReferencedFiles(backend.database);
    const flushedPaths = [];
    jest.spyOn(fileSystem, 'open').mockImplementation(async (filePath, flags) => {
      const handle = await open(filePath, flags);
      handle.sync = async () => {
        flushedPaths.push(path.relative(backend.configuration.mediaDirectory, filePath));
        expect(await listReferencedFiles(backend.database)).toEqual(initialFiles);
      };
      return handle;
    });

    await storePhoto(client, tour.pin.id);

    expect(flushedPaths).toEqual([
      expect.stringMatching(/^incoming\//),
      `projects/${tour.project.id}`,
      'projects',
    ]);
  });

  test('regression 21: concurrent uploads of one photo store one file', async () => {
    const fields = buildPhotoFields(tour.pin.id);
    const initialCount = (await listFiles()).length;

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => client.uploadFile('/media', fields, jpeg)),
    );

    expect(responses).toMatchObject(Array(5).fill({ body: { remoteId: fields.id } }));
    expect(await listFiles()).toHaveLength(initialCount + 1);
  });

  test('rejected uploads leave no file', async () => {
    const responses = await Promise.all([
      client.uploadFile('/media', { id: 'invalid' }, jpeg),
      client.uploadFile('/media', buildPhotoFields(randomUUID()), jpeg),
      client.uploadFile('/media', buildPhotoFields(tour.pin.id), createPdf()),
    ]);

    expect(responses.map(response => response.status)).toEqual([400, 404, 415]);
    await expectFilesToMatchRows();
  });

  test('the partial file of a client that disconnects is removed', async () => {
    const hasPartialFile = async () =>
      (await listFiles()).some(file => file.startsWith('incoming/'));
    const request = startUpload(1_000_000);
    await waitUntil(hasPartialFile);

    request.destroy();

    await waitUntil(async () => !(await hasPartialFile()));
    await expectFilesToMatchRows();
  });

  test('a Content-Length over the limit is rejected before the body has arrived', async () => {
    const request = startUpload(100 * 1024 * 1024);
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(413);
  });

  test('a full disk is a 503, which the app retries', async () => {
    failOnce(MediaStorageService, 'storeUpload', 'ENOSPC');
    expect((await client.uploadFile('/media', buildPhotoFields(tour.pin.id), jpeg)).status).toBe(
      503,
    );
    await expectFilesToMatchRows();
  });
});

describe('cleanup', () => {
  test.each([
    ['photo', 1, () => client.delete(`/media/${tour.photo.id}`)],
    ['document', 1, () => client.delete(`/media/${tour.document.id}`)],
    ['pin', 1, () => client.post('/sync/pins', { pins: [buildTombstone(tour.pin)] })],
    [
      'project',
      2,
      () => client.post('/sync/projects', { projects: [buildTombstone(tour.project)] }),
    ],
  ])('deleting a %s removes %i file(s) before the response', async (_, fileCount, deleteRecord) => {
    const initialCount = (await listFiles()).length;
    await deleteRecord();
    expect(await listFiles()).toHaveLength(initialCount - fileCount);
    await expectFilesToMatchRows();
  });

  test('a deletion that is interrupted after its commit is completed by the periodic task', async () => {
    const initialFiles = await listFiles();
    failOnce(MediaStorageService, 'removePath');
    expect((await client.delete(`/media/${tour.photo.id}`)).status).toBe(200);
    expect(await listFiles()).toEqual(initialFiles);

    await getCleanup().runTask();

    await expectFilesToMatchRows();
    expect(await backend.database.queryRows('TABLE pending_file_deletions')).toEqual([]);
  });

  test('orphans are removed once they are old, and a committed file survives its marker', async () => {
    failOnce(MediaRepository, 'insertMedia');
    await client.uploadFile('/media', buildPhotoFields(tour.pin.id), jpeg);
    failOnce(MediaStorageService, 'removeMarker');
    await storePhoto(client, tour.pin.id);
    await fileSystem.writeFile(
      path.join(backend.configuration.mediaDirectory, 'incoming/partial'),
      jpeg,
    );
    const referencedCount = (await listReferencedFiles(backend.database)).length;

    await getCleanup().runTask();
    expect(await listFiles()).toHaveLength(referencedCount + 4);

    await getCleanup().removeOrphanedFiles(Infinity);
    await expectFilesToMatchRows();
  });

  test('a stored file that the database does not know is kept until its project is deleted', async () => {
    const initialFiles = await listFiles();
    await backend.database.execute('DELETE FROM media WHERE project_id = $1', [tour.project.id]);

    await getCleanup().removeOrphanedFiles(Infinity);
    expect(await listFiles()).toEqual(initialFiles);

    await client.post('/sync/projects', { projects: [buildTombstone(tour.project)] });
    await expectFilesToMatchRows();
  });
});

describe('downloads', () => {
  test('a title with quotes, slashes and line breaks stays text in Content-Disposition', async () => {
    const { id } = await storeDocument(
      client,
      tour.project.id,
      createPdf(),
      '../"확정서" é 50%25\r\nSet-Cookie: a=1',
    );

    const { headers } = await client.get(`/media/${id}`);

    expect(contentDisposition.parse(headers.get('Content-Disposition')).parameters.filename).toBe(
      '.. "확정서" é 50%25 Set-Cookie: a=1.pdf',
    );
    expect(headers.has('Set-Cookie')).toBe(false);
  });

  test("a document's first download is recorded when its last byte has been sent", async () => {
    const { id } = tour.document;
    const getDownloadTime = async () =>
      (await backend.application.get(MediaRepository).findMedia(backend.database, id))
        .firstDownloadedAt;
    await client.sendRequest(`/media/${id}`, { method: 'HEAD' });
    await client.get(`/media/${id}`, { Range: 'bytes=0-99' });
    expect(await getDownloadTime()).toBeNull();

    await client.get(`/media/${id}`, { Range: 'bytes=100-' });
    await waitUntil(getDownloadTime);
    const firstTime = await getDownloadTime();
    await client.get(`/media/${id}`);

    expect(await getDownloadTime()).toBe(firstTime);
  });
});
