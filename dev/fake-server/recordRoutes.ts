import {
  newDeletionRequestSchema,
  pinBatchSchema,
  pointBatchSchema,
  pointPageQuerySchema,
  projectBatchSchema,
  updateUserRequestSchema,
  userSchema,
} from '@ovoo/core';
import { Router } from 'express';
import { listDeletionRequests, storeDeletionRequest } from './deletionRequestRecords';
import { listPhotos } from './mediaRecords';
import { parseInput } from './parseInput';
import { listPins, storePins } from './pinRecords';
import { getPointPage, storePoints } from './pointRecords';
import { listProjects, storeProjects } from './projectRecords';
import { applyRejectionSwitches, getOwnProjectId, getUser, type ServerState } from './serverState';

function addOwnerId(ownerId: string, versions: { deleted: boolean }[]): object[] {
  return versions.map(version => (version.deleted ? version : { ...version, ownerId }));
}

export function createRecordRoutes(state: ServerState): Router {
  const { tables } = state;
  return Router()
    .get('/me', (request, response) => {
      response.json(userSchema.parse(getUser(state, request)));
    })
    .patch('/me', (request, response) => {
      const changes = parseInput(updateUserRequestSchema, request.body);
      response.json(userSchema.parse(Object.assign(getUser(state, request), changes)));
    })
    .post('/sync/projects', (request, response) => {
      const ownerId = getUser(state, request).id;
      const { projects } = parseInput(projectBatchSchema, request.body);
      applyRejectionSwitches(state, projects);
      response.json({ projects: addOwnerId(ownerId, storeProjects(tables, ownerId, projects)) });
    })
    .post('/sync/points', (request, response) => {
      const { points } = parseInput(pointBatchSchema, request.body);
      applyRejectionSwitches(state, points);
      response.json({ insertedCount: storePoints(tables, getUser(state, request).id, points) });
    })
    .post('/sync/pins', (request, response) => {
      const ownerId = getUser(state, request).id;
      const { pins } = parseInput(pinBatchSchema, request.body);
      applyRejectionSwitches(state, pins);
      response.json({ pins: addOwnerId(ownerId, storePins(tables, ownerId, pins)) });
    })
    .get('/projects', (request, response) => {
      const ownerId = getUser(state, request).id;
      response.json({ projects: addOwnerId(ownerId, listProjects(tables, ownerId)) });
    })
    .get('/projects/:id/points', (request, response) => {
      const { cursor } = parseInput(pointPageQuerySchema, request.query);
      response.json(getPointPage(tables, getOwnProjectId(state, request), cursor));
    })
    .get('/projects/:id/pins', (request, response) => {
      const projectId = getOwnProjectId(state, request);
      const pins = addOwnerId(getUser(state, request).id, listPins(tables, projectId));
      response.json({ pins, photos: listPhotos(tables, projectId) });
    })
    .post('/deletion-requests', (request, response) => {
      const deletionRequest = parseInput(newDeletionRequestSchema, request.body);
      applyRejectionSwitches(state, [deletionRequest]);
      response.json(storeDeletionRequest(tables, getUser(state, request).id, deletionRequest));
    })
    .get('/deletion-requests', (request, response) => {
      response.json({ deletionRequests: listDeletionRequests(tables, getUser(state, request).id) });
    });
}
