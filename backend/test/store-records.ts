// Each function stores a generated record through the API and throws unless it is accepted.
import { randomUUID } from 'node:crypto';
import {
  MAX_BATCH_SIZE,
  type ConfirmationDocument,
  type PhotoUpload,
  type Pin,
  type Project,
  type TrackPoint,
} from '@ovoo/core';
import { chunk } from 'es-toolkit';
import { requireSuccess, type ApiClient } from './api-client';
import {
  buildPhotoFields,
  buildPin,
  buildPoints,
  buildProject,
  createJpeg,
  createPdf,
} from './record-factories';

export interface StoredTour {
  project: Project;
  points: TrackPoint[];
  pin: Pin;
  photo: PhotoUpload;
  document: ConfirmationDocument;
}

export async function storeProject(
  client: ApiClient,
  overrides?: Partial<Project>,
): Promise<Project> {
  const project = buildProject(overrides);
  await requireSuccess(client.post('/sync/projects', { projects: [project] }));
  return project;
}

export async function storePoints(client: ApiClient, points: TrackPoint[]): Promise<TrackPoint[]> {
  for (const batch of chunk(points, MAX_BATCH_SIZE)) {
    await requireSuccess(client.post('/sync/points', { points: batch }));
  }
  return points;
}

export async function storePin(
  client: ApiClient,
  projectId: string,
  overrides?: Partial<Pin>,
): Promise<Pin> {
  const pin = buildPin(projectId, overrides);
  await requireSuccess(client.post('/sync/pins', { pins: [pin] }));
  return pin;
}

export async function storePhoto(
  client: ApiClient,
  pinId: string,
  file?: Buffer,
): Promise<PhotoUpload> {
  const fields = buildPhotoFields(pinId);
  await requireSuccess(client.uploadFile('/media', fields, file ?? (await createJpeg())));
  return fields;
}

export function storeDocument(
  client: ApiClient,
  projectId: string,
  file = createPdf(),
  title = '여행 확정서',
): Promise<ConfirmationDocument> {
  return requireSuccess(
    client.uploadFile(`/projects/${projectId}/documents`, { id: randomUUID(), title }, file),
  );
}

/** A project with one record of each kind. `client` must have the role staff. */
export async function storeTour(client: ApiClient): Promise<StoredTour> {
  const project = await storeProject(client);
  const points = await storePoints(client, buildPoints(project.id, 3));
  const pin = await storePin(client, project.id);
  const photo = await storePhoto(client, pin.id);
  return { project, points, pin, photo, document: await storeDocument(client, project.id) };
}
