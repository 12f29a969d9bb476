import { randomUUID } from 'node:crypto';
import { calculatePointChecksum, resolvePinConflict, resolveProjectConflict } from '@ovoo/core';
import { range, sumBy } from 'es-toolkit';
import { PointsRepository } from '../src/points/points.repository';
import { ProjectDeletionsRepository } from '../src/projects/project-deletions.repository';
import { ApiClient, requireSuccess } from './api-client';
import { listMediaFiles } from './inspect-storage';
import {
  buildPin,
  buildPoints,
  buildProject,
  buildTombstone,
  createJpeg,
  getTimestamp,
} from './record-factories';
import { storeDocument, storePhoto, storePin, storePoints, storeProject } from './store-records';
import { useTestBackend } from './use-test-backend';
import { waitUntil } from './wait-until';

const ROUND_COUNT = 10;
const backend = useTestBackend();
const syncRecords = (key, records) =>
  requireSuccess(backend.client.post(`/sync/${key}`, { [key]: records }));

function waitForBlockedStatement() {
  return waitUntil(() =>
    backend.database.execute(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    ),
  );
}

function countLiveChildren(projectId) {
  return backend.database.execute(
    `SELECT FROM track_points WHERE project_id = $1
     UNION ALL SELECT FROM route_days WHERE project_id = $1
     UNION ALL SELECT FROM pins WHERE project_id = $1 AND NOT deleted
     UNION ALL SELECT FROM media WHERE project_id = $1 AND NOT deleted`,
    [projectId],
  );
}

test('concurrent first writes of one project or pin resolve as sequential ones do', async () => {
  for (const round of range(ROUND_COUNT)) {
    const project = buildProject();
    const pin = buildPin(project.id);
    const times = range(6).map(index => ({
      createdAt: getTimestamp(index),
      updatedAt: getTimestamp((index + round) % 6),
    }));
    const projects = times.map((fields, index) => ({ ...project, ...fields, name: `${index}` }));
    const pins = times.map((fields, index) => ({ ...pin, ...fields, memo: `${index}` }));

    await Promise.all(projects.map(version => syncRecords('projects', [version])));
    await Promise.all(pins.map(version => syncRecords('pins', [version])));

    expect((await backend.client.get('/projects')).body.projects).toContainEqual(
      expect.objectContaining(projects.reduce(resolveProjectConflict)),
    );
    expect((await backend.client.get(`/projects/${project.id}/pins`)).body.pins).toMatchObject([
      pins.reduce(resolvePinConflict),
    ]);
  }
});

test('a point batch that waits for an uncommitted deletion stores nothing', async () => {
  const project = await storeProject(backend.client);
  const deletions = backend.application.get(ProjectDeletionsRepository);
  let response;

  await backend.database.runTransaction(async transaction => {
    await deletions.deleteProjects(transaction, backend.client.account.id, [
      buildTombstone(project),
    ]);
    response = syncRecords('points', buildPoints(project.id, 5));
    await waitForBlockedStatement();
  });

  expect(await response).toEqual({ insertedCount: 0 });
  expect(await countLiveChildren(project.id)).toBe(0);
});

test('a deletion that waits for an uncommitted point batch removes it', async () => {
  const project = await storeProject(backend.client);
  const points = backend.application.get(PointsRepository);
  let response;

  await backend.database.runTransaction(async transaction => {
    await points.insertPoints(transaction, backend.client.account.id, buildPoints(project.id, 5));
    response = syncRecords('projects', [buildTombstone(project)]);
    await waitForBlockedStatement();
  });

  await response;
  expect(await countLiveChildren(project.id)).toBe(0);
});

test("no child and no file survives a race with its parent's deletion", async () => {
  const { client } = backend;
  const jpeg = await createJpeg();
  for (const round of range(ROUND_COUNT)) {
    const [project, liveProject] = [await storeProject(client), await storeProject(client)];
    const [pin, deletedPin] = [
      await storePin(client, project.id),
      await storePin(client, liveProject.id),
    ];
    const writes = [
      storePoints(client, buildPoints(project.id, 50)),
      storePin(client, project.id),
      storeDocument(client, project.id),
      ...[pin, deletedPin].map(({ id }) => storePhoto(client, id, jpeg)),
    ];
    // The deletions start when a different write has finished in each round, or at once.
    await writes[round];

    await Promise.all([
      ...writes,
      syncRecords('projects', [buildTombstone(project)]),
      syncRecords('pins', [buildTombstone(deletedPin)]),
    ]);

    expect(await Promise.all([project.id, liveProject.id].map(countLiveChildren))).toEqual([0, 0]);
    expect(await listMediaFiles(backend.configuration.mediaDirectory)).toEqual([]);
  }
});

test('overlapping batches in opposite orders neither deadlock nor count a point twice', async () => {
  for (const round of range(ROUND_COUNT)) {
    const { projects } = await syncRecords(
      'projects',
      range(4).map(() => buildProject()),
    );
    const batches = {
      points: projects.flatMap(({ id }) => buildPoints(id, 50)),
      pins: projects.map(({ id }) => buildPin(id)),
      projects: projects.map(project => ({ ...project, updatedAt: getTimestamp(round + 1) })),
    };

    const results = await Promise.all(
      Object.entries(batches).flatMap(([key, records]) => [
        syncRecords(key, records),
        syncRecords(key, records.toReversed()),
      ]),
    );

    expect(sumBy(results, result => result.insertedCount ?? 0)).toBe(200);
    expect((await backend.client.get('/projects')).body.projects).toContainEqual(
      expect.objectContaining({
        id: projects[0].id,
        pointCount: 50,
        pointChecksum: calculatePointChecksum(batches.points.slice(0, 50).map(({ id }) => id)),
      }),
    );
  }
});

test('one set of point ids sent to two projects in opposite orders is stored once', async () => {
  for (let round = 0; round < ROUND_COUNT; round++) {
    const { projects } = await syncRecords('projects', [buildProject(), buildProject()]);
    const points = buildPoints(projects[0].id, 500);
    const movedPoints = points.toReversed().map(point => ({ ...point, projectId: projects[1].id }));

    const results = await Promise.all(
      [points, movedPoints].map(batch => syncRecords('points', batch)),
    );

    expect(sumBy(results, result => result.insertedCount)).toBe(500);
  }
});

test('when two users create one id at once, one gets it and the other a 403', async () => {
  const clients = [backend.client, new ApiClient(backend.url, await backend.createAccount())];
  const projects = await Promise.all(clients.map(client => storeProject(client)));
  const writers = [
    (client, id) => client.post('/sync/projects', { projects: [buildProject({ id })] }),
    (client, id, projectId) => client.post('/sync/pins', { pins: [buildPin(projectId, { id })] }),
    (client, id) => client.delete(`/media/${id}`),
  ];
  for (let round = 0; round < ROUND_COUNT; round++) {
    for (const writeRecord of writers) {
      const id = randomUUID();
      const responses = await Promise.all(
        clients.map((client, index) => writeRecord(client, id, projects[index].id)),
      );
      expect(responses.map(response => response.status).sort()).toEqual([200, 403]);
    }
  }
});
