import { randomUUID } from 'node:crypto';
import { CATEGORY_IDS, MAX_BATCH_SIZE, MAX_MEMO_LENGTH } from '@ovoo/core';
import { buildPin, buildTombstone, getTimestamp } from '../../../backend/test/record-factories';
import { storePhoto, storePin, storeProject } from '../../../backend/test/store-records';
import {
  expectError,
  getContent,
  getContentRevision,
  syncPins,
  type ContractContext,
} from '../contractContext';

export function describePins(context: ContractContext) {
  let guide, project;
  beforeEach(async () => {
    guide = context.guide;
    project = await storeProject(guide);
  });
  const listPins = async (projectId = project.id) => (await getContent(guide, projectId)).pins;

  test('a pin is stored once, with its memo unchanged', async () => {
    const pin = buildPin(project.id, {
      memo: ` =1+1 '); --\\u0000 <i>"\r\n${'점심'.normalize('NFD')}`,
    });
    const expected = [{ ...pin, ownerId: guide.account.id }];

    expect(await syncPins(guide, pin)).toEqual(expected);
    expect(await syncPins(guide, pin, pin)).toEqual(expected);
    expect(await listPins()).toEqual(expected);
  });

  test('a full batch with every category and the longest memo is accepted', async () => {
    const memo = '🐫'.repeat(MAX_MEMO_LENGTH);
    const pins = Array.from({ length: MAX_BATCH_SIZE }, (_, index) =>
      buildPin(project.id, { memo, categoryId: CATEGORY_IDS[index % CATEGORY_IDS.length] }),
    );
    expect(await syncPins(guide, ...pins)).toMatchObject(pins);
  });

  test('the later updatedAt wins, within a batch and across batches', async () => {
    const pin = buildPin(project.id);
    const edited = { ...pin, memo: '', lat: 44, categoryId: 'hazard', updatedAt: getTimestamp(1) };
    await syncPins(guide, pin);

    expect(await syncPins(guide, edited, pin)).toMatchObject([edited]);
    expect(await syncPins(guide, pin)).toMatchObject([edited]);
    expect(await listPins()).toMatchObject([edited]);
  });

  test('a deletion removes the photos and wins over a later edit', async () => {
    const pin = await storePin(guide, project.id);
    const photo = await storePhoto(guide, pin.id);
    const tombstone = buildTombstone(pin);

    expect(await syncPins(guide, tombstone)).toEqual([tombstone]);
    expect(await syncPins(guide, { ...pin, updatedAt: getTimestamp(999) })).toEqual([tombstone]);

    const { pins, photos } = await getContent(guide, project.id);
    expect(pins).toEqual([tombstone]);
    expect(photos).toEqual([{ ...buildTombstone(photo), pinId: pin.id }]);
    expectError(await guide.get(`/media/${photo.id}`), 'record_not_found');
  });

  test('the tombstone of an unknown pin blocks its later upload', async () => {
    const pin = buildPin(project.id);
    await syncPins(guide, buildTombstone(pin));
    expect(await syncPins(guide, pin)).toEqual([buildTombstone(pin)]);
  });

  test('a pin keeps its project', async () => {
    const pin = await storePin(guide, project.id);
    const otherProject = await storeProject(guide);
    const edited = { ...pin, memo: 'Edited', updatedAt: getTimestamp(1) };

    expect(await syncPins(guide, { ...edited, projectId: otherProject.id })).toMatchObject([
      edited,
    ]);

    expect(await listPins()).toMatchObject([edited]);
    expect(await listPins(otherProject.id)).toEqual([]);
  });

  test('contentRevision is replaced by each change to a pin, and not by a repeated write', async () => {
    const pin = buildPin(project.id);
    const edited = { ...pin, updatedAt: getTimestamp(1) };
    const revisions = [await getContentRevision(guide)];
    for (const version of [pin, edited, edited, pin, buildTombstone(pin)]) {
      await syncPins(guide, version);
      revisions.push(await getContentRevision(guide));
    }

    expect(revisions.map(revision => revisions.indexOf(revision))).toEqual([0, 1, 2, 2, 2, 5]);
  });

  test.each([
    ['categoryId', 'missing', undefined],
    ['categoryId', 'unknown', 'meeting point'],
    ['memo', 'too long', 'ө'.repeat(MAX_MEMO_LENGTH + 1)],
    ['memo', 'with a NUL', '\u0000'],
    ['memo', 'with a lone surrogate', 'a\udc00'],
    ['lng', 'out of range', -180.1],
    ['localDate', 'missing', undefined],
  ])('a batch with one %s %s stores nothing and names that pin', async (field, _, value) => {
    const invalid = buildPin(project.id, { [field]: value });
    const response = await guide.post('/sync/pins', {
      pins: [buildPin(project.id), invalid, buildPin(project.id)],
    });

    expectError(response, 'validation_failed', { field, recordIds: [invalid.id] });
    expect(await listPins()).toEqual([]);
  });

  test('a pin or tombstone of an unknown project is a 404 that stores nothing', async () => {
    const orphans = [buildPin(randomUUID()), buildTombstone(buildPin(randomUUID()))];
    const response = await guide.post('/sync/pins', { pins: [buildPin(project.id), ...orphans] });

    expectError(response, 'record_not_found', { recordIds: orphans.map(pin => pin.id) });
    expect(await listPins()).toEqual([]);
  });

  test("another user can neither add, edit, delete nor take over a project's pins", async () => {
    const { staff } = context;
    const pin = await storePin(guide, project.id);
    const staffProject = await storeProject(staff);
    const edited = { ...pin, memo: 'Edited', updatedAt: getTimestamp(1) };
    const moved = { ...edited, projectId: staffProject.id };

    for (const version of [
      buildPin(project.id),
      edited,
      moved,
      buildTombstone(pin),
      buildTombstone(moved),
    ]) {
      const response = await staff.post('/sync/pins', { pins: [version, buildPin(randomUUID())] });
      expectError(response, 'record_forbidden', { recordIds: [version.id] });
    }

    expect(await listPins()).toMatchObject([pin]);
  });
}
