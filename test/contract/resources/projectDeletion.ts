import { randomUUID } from 'node:crypto';
import {
  buildPhotoFields,
  buildPin,
  buildPoints,
  buildProject,
  buildTombstone,
  createJpeg,
  createPdf,
  getTimestamp,
} from '../../../backend/test/record-factories';
import { storeProject, storeTour } from '../../../backend/test/store-records';
import {
  expectError,
  getContent,
  listProjects,
  syncPins,
  syncPoints,
  syncProjects,
  type ContractContext,
} from '../contractContext';

export function describeProjectDeletion(context: ContractContext) {
  test('a deletion wins over a later edit, in either order', async () => {
    const edited = await storeProject(context.guide, { updatedAt: getTimestamp(999) });
    expect(await syncProjects(context.guide, buildTombstone(edited))).toEqual([
      buildTombstone(edited),
    ]);

    const unknown = buildProject({ updatedAt: getTimestamp(999) });
    await syncProjects(context.guide, buildTombstone(unknown));
    expect(await syncProjects(context.guide, unknown)).toEqual([buildTombstone(unknown)]);
  });

  test('a deleted version that still has its fields is reduced to a tombstone', async () => {
    const project = await storeProject(context.guide);
    expect(await syncProjects(context.guide, { ...project, deleted: true })).toEqual([
      buildTombstone(project, 0),
    ]);
  });

  test("a deletion removes the project's points and files and leaves only tombstones", async () => {
    const { staff } = context;
    const { project, pin, photo, document } = await storeTour(staff);
    const otherTour = await storeTour(staff);
    const otherContent = await getContent(staff, otherTour.project.id);

    await syncProjects(staff, buildTombstone(project));

    expect(await listProjects(staff)).toContainEqual({
      ...buildTombstone(project),
      pointCount: 0,
      pointChecksum: 0,
      contentRevision: expect.any(String),
    });
    expect(await getContent(staff, project.id)).toEqual({
      points: [],
      nextCursor: null,
      pins: [buildTombstone(pin)],
      photos: [{ ...buildTombstone(photo), pinId: pin.id }],
      documents: [buildTombstone(document)],
    });
    expectError(await staff.get(`/media/${photo.id}`), 'record_not_found');
    expectError(await staff.get(`/media/${document.id}`), 'record_not_found');
    expect(await getContent(staff, otherTour.project.id)).toEqual(otherContent);
    expect((await staff.get(`/media/${otherTour.photo.id}`)).status).toBe(200);
  });

  test('children sent for a deleted project are acknowledged and stored as tombstones', async () => {
    const { staff } = context;
    const project = await storeProject(staff);
    await syncProjects(staff, buildTombstone(project));
    const pin = buildPin(project.id);
    const photo = buildPhotoFields(pin.id);
    const document = { id: randomUUID(), title: 'Voucher' };
    const deletion = { deleted: true, updatedAt: expect.any(String) };

    expect(await syncPoints(staff, buildPoints(project.id, 2))).toBe(0);
    expect(await syncPins(staff, pin)).toEqual([buildTombstone(pin, 0)]);
    const photoResponse = await staff.uploadFile('/media', photo, await createJpeg());
    const documentResponse = await staff.uploadFile(
      `/projects/${project.id}/documents`,
      document,
      createPdf(),
    );

    expect(photoResponse.body).toEqual({ remoteId: photo.id });
    expect(documentResponse.body).toEqual({ id: document.id, projectId: project.id, ...deletion });
    expect(await getContent(staff, project.id)).toEqual({
      points: [],
      nextCursor: null,
      pins: [buildTombstone(pin, 0)],
      photos: [{ id: photo.id, pinId: pin.id, ...deletion }],
      documents: [documentResponse.body],
    });
  });

  test('a point batch for a deleted and a live project stores the points of the live one', async () => {
    const [deleted, live] = [buildProject(), buildProject()];
    await syncProjects(context.guide, buildTombstone(deleted), live);

    expect(
      await syncPoints(context.guide, [...buildPoints(deleted.id, 2), ...buildPoints(live.id, 3)]),
    ).toBe(3);
  });
}
