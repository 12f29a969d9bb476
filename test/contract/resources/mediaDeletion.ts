import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../../backend/test/api-client';
import { buildPhotoFields, createJpeg } from '../../../backend/test/record-factories';
import { storeProject, storeTour } from '../../../backend/test/store-records';
import {
  expectError,
  getContent,
  getContentRevision,
  type ContractContext,
} from '../contractContext';

const DELETION = { deleted: true, updatedAt: expect.any(String) };

export function describeMediaDeletion(context: ContractContext) {
  let staff, tour;
  beforeEach(async () => {
    staff = context.staff;
    tour = await storeTour(staff);
  });
  const deleteMedia = (id, query = '') => requireSuccess(staff.delete(`/media/${id}?${query}`));

  test('a deleted photo or document is a 404 and is listed as a tombstone', async () => {
    const { project, pin, photo, document } = tour;

    for (const { id } of [photo, document]) {
      const revision = await getContentRevision(staff);
      expect(await deleteMedia(id)).toEqual({});
      expectError(await staff.get(`/media/${id}`), 'record_not_found');
      expect(await getContentRevision(staff)).not.toBe(revision);
    }

    const { photos, documents } = await getContent(staff, project.id);
    expect(photos).toEqual([{ id: photo.id, pinId: pin.id, ...DELETION }]);
    expect(documents).toEqual([{ id: document.id, projectId: project.id, ...DELETION }]);
  });

  test('a repeated deletion changes nothing', async () => {
    const getState = () =>
      Promise.all([getContent(staff, tour.project.id), getContentRevision(staff)]);
    await deleteMedia(tour.photo.id);
    const expectedState = await getState();

    await deleteMedia(tour.photo.id);

    expect(await getState()).toEqual(expectedState);
  });

  test('regression 30: a deletion that arrives before the upload blocks it', async () => {
    const fields = buildPhotoFields(tour.pin.id);
    await deleteMedia(fields.id);

    const response = await staff.uploadFile('/media', fields, await createJpeg());

    expect(response.body).toEqual({ remoteId: fields.id });
    expectError(await staff.get(`/media/${fields.id}`), 'record_not_found');
    const { photos } = await getContent(staff, tour.project.id);
    expect(photos).toContainEqual({ id: fields.id, pinId: tour.pin.id, ...DELETION });
  });

  test('the tombstone of an unknown id is listed with the parent that the query names', async () => {
    const { project, pin } = tour;
    const [photoId, documentId] = [randomUUID(), randomUUID()];

    await deleteMedia(photoId);
    await deleteMedia(photoId, `pinId=${pin.id}`);
    await deleteMedia(documentId, `projectId=${project.id}`);

    const { photos, documents } = await getContent(staff, project.id);
    expect(photos).toContainEqual({ id: photoId, pinId: pin.id, ...DELETION });
    expect(documents).toContainEqual({ id: documentId, projectId: project.id, ...DELETION });
  });

  test('the parent in the query must be one existing record of the user', async () => {
    const guideProject = await storeProject(context.guide);
    const cases = [
      [staff, `pinId=${randomUUID()}`, 'record_not_found'],
      [staff, `projectId=${guideProject.id}`, 'record_forbidden'],
      [staff, `pinId=${tour.pin.id}&projectId=${tour.project.id}`, 'validation_failed'],
      [context.guide, `pinId=${tour.pin.id}`, 'record_forbidden'],
      [context.guide, `projectId=${guideProject.id}`, 'role_forbidden'],
    ];
    for (const [client, query, code] of cases) {
      expectError(await client.delete(`/media/${randomUUID()}?${query}`), code);
    }
  });

  test("another user's media cannot be deleted", async () => {
    for (const { id } of [tour.photo, tour.document]) {
      expectError(await context.guide.delete(`/media/${id}`), 'record_forbidden');
      expect((await staff.get(`/media/${id}`)).status).toBe(200);
    }
  });
}
