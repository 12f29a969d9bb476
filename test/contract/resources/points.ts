import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { calculatePointChecksum, MAX_BATCH_SIZE, POINT_PAGE_SIZE } from '@ovoo/core';
import { chunk } from 'es-toolkit';
import { MAX as MAX_UUID, NIL as NIL_UUID } from 'uuid';
import { buildPoints } from '../../../backend/test/record-factories';
import { storePoints, storeProject } from '../../../backend/test/store-records';
import {
  expectError,
  getContent,
  listProjects,
  syncPoints,
  type ContractContext,
} from '../contractContext';

export function describePoints(context: ContractContext) {
  let guide, project;
  beforeEach(async () => {
    guide = context.guide;
    project = await storeProject(guide, { status: 'ended' });
  });
  const listPoints = async (projectId = project.id) => (await getContent(guide, projectId)).points;

  test('points of an ended project are accepted and returned unchanged, in id order', async () => {
    const [first, second, third] = buildPoints(project.id, 3);
    const points = [
      {
        ...first,
        id: NIL_UUID,
        lat: -90,
        lng: 180,
        altitudeM: -1e308,
        speedMps: 5e-324,
        recordedAt: '0001-01-01T00:00:00.001Z',
        localDate: '0001-01-01',
      },
      { ...second, altitudeM: null, speedMps: null },
      { ...third, id: MAX_UUID, recordedAt: '9999-12-31T23:59:59.999Z', localDate: '9999-12-31' },
    ];

    expect(
      await syncPoints(guide, [points[2], points[0], { ...points[1], speedMps: undefined }]),
    ).toBe(3);

    expect(await listPoints()).toEqual(points);
  });

  test('a gzip-encoded batch is accepted', async () => {
    const body = gzipSync(JSON.stringify({ points: buildPoints(project.id, MAX_BATCH_SIZE) }));
    const response = await guide.sendJsonText('/sync/points', body, {
      headers: { 'Content-Encoding': 'gzip' },
    });
    expect(response.body).toEqual({ insertedCount: MAX_BATCH_SIZE });
  });

  test('regression 18: a repeated batch and an id repeated within a batch add no rows', async () => {
    const points = buildPoints(project.id, 1001);
    const [first, second, [last]] = chunk(points, MAX_BATCH_SIZE);

    const insertedCounts = [];
    for (const batch of [first, first, second, [last, { ...last, lat: 1 }]]) {
      insertedCounts.push(await syncPoints(guide, batch));
    }

    expect(insertedCounts).toEqual([500, 0, 500, 1]);
    expect(await listPoints()).toEqual(points);
  });

  test('a repeated id changes neither the values nor the project of a point', async () => {
    const [point] = await storePoints(guide, buildPoints(project.id, 1));
    const otherProject = await storeProject(guide);

    expect(
      await syncPoints(guide, [
        { ...point, lat: 1 },
        { ...point, projectId: otherProject.id },
      ]),
    ).toBe(0);

    expect(await listPoints()).toEqual([point]);
    expect(await listPoints(otherProject.id)).toEqual([]);
  });

  test("the id of another user's point is neither blocked nor revealed", async () => {
    const { staff } = context;
    const [point] = await storePoints(guide, buildPoints(project.id, 1));
    const sameIdPoint = { ...point, projectId: (await storeProject(staff)).id, lat: 1 };

    expect(await syncPoints(staff, [sameIdPoint])).toBe(1);

    expect((await getContent(staff, sameIdPoint.projectId)).points).toEqual([sameIdPoint]);
    expect(await listPoints()).toEqual([point]);
  });

  test('the project list has the count and checksum of each project, over all its days', async () => {
    const otherProject = await storeProject(guide);
    const points = [
      ...buildPoints(project.id, 20),
      ...buildPoints(otherProject.id, 7),
      ...buildPoints(project.id, 30, { localDate: '2026-09-02' }),
    ].map(point => ({ ...point, id: randomUUID() }));
    await syncPoints(guide, points.slice(10, 40));
    await syncPoints(guide, points);

    const projects = await listProjects(guide);
    expect(projects).toHaveLength(2);
    for (const listed of projects) {
      const ids = points.filter(point => point.projectId === listed.id).map(point => point.id);
      expect(listed).toMatchObject({
        pointCount: ids.length,
        pointChecksum: calculatePointChecksum(ids),
      });
    }
  });

  test('pages hold 5,000 compressed points, and only the last has no cursor', async () => {
    const points = await storePoints(guide, buildPoints(project.id, POINT_PAGE_SIZE + 1));
    const getPage = cursor =>
      guide.get(`/projects/${project.id}/points?cursor=${cursor}`, { 'Accept-Encoding': 'gzip' });

    const firstPage = await getPage('');
    expect(firstPage.headers.get('Content-Encoding')).toBe('gzip');
    expect(firstPage.body).toEqual({ points: points.slice(0, -1), nextCursor: points.at(-2).id });
    expect((await getPage(firstPage.body.nextCursor)).body).toEqual({
      points: points.slice(-1),
      nextCursor: null,
    });
    expect((await getPage(points[0].id)).body.nextCursor).toBeNull();
    expect((await getPage(MAX_UUID)).body).toEqual({ points: [], nextCursor: null });
  });

  test.each(['cursor=1', 'cursor=%00', `cursor=${NIL_UUID}&cursor=${NIL_UUID}`])(
    'the query %s is a 400',
    async query => {
      expectError(await guide.get(`/projects/${project.id}/points?${query}`), 'validation_failed', {
        field: 'cursor',
      });
    },
  );

  test.each([
    ['lat', 90.1],
    ['lng', '104.42'],
    ['accuracyM', -1],
    ['recordedAt', '2026-09-01T25:00:00.000Z'],
    ['recordedAt', '0000-01-01T00:00:00.000Z'],
    ['localDate', '2026-02-29'],
    ['projectId', 'gobi'],
  ])('a batch with %s = %j stores nothing and names that point', async (field, value) => {
    const [valid, invalid] = buildPoints(project.id, 2);
    const response = await guide.post('/sync/points', {
      points: [valid, { ...invalid, [field]: value }],
    });

    expectError(response, 'validation_failed', { field, recordIds: [invalid.id] });
    expect(await listPoints()).toEqual([]);
  });

  test('a batch of 501 points stores nothing', async () => {
    const points = buildPoints(project.id, MAX_BATCH_SIZE + 1);
    expectError(await guide.post('/sync/points', { points }), 'validation_failed', {
      field: 'points',
    });
    expect(await listPoints()).toEqual([]);
  });

  test("a batch with an unknown or another user's project stores nothing and names those points", async () => {
    const foreignProject = await storeProject(context.staff);

    for (const [projectId, code] of [
      [randomUUID(), 'record_not_found'],
      [foreignProject.id, 'record_forbidden'],
    ]) {
      const rejected = buildPoints(projectId, 2);
      const response = await guide.post('/sync/points', {
        points: [...buildPoints(project.id, 2), ...rejected],
      });
      expectError(response, code, { recordIds: rejected.map(point => point.id) });
    }

    expect(await listPoints()).toEqual([]);
    expect(await listProjects(context.staff)).toMatchObject([{ pointCount: 0 }]);
  });
}
