import {
  type CategoryId,
  MAX_BATCH_SIZE,
  type Pin,
  type Project,
  type TrackPoint,
} from '@ovoo/core';
import axios, { type AxiosInstance } from 'axios';
import { chunk } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { LocationFix } from '../../mobile/src/device';
import { createTrackPoints } from '../tracks/generateTour';

type NewProject = Pick<Project, 'name' | 'startDate' | 'endDate'> & Partial<Project>;

export interface UploadedTour {
  projectId: string;
  points: TrackPoint[];
}

/** Creates one user's records through the public API. */
export class RecordUploader {
  private readonly client: AxiosInstance;

  constructor(apiUrl: string, accessToken: string) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    this.client = axios.create({ baseURL: apiUrl, headers, proxy: false });
  }

  /** Resolves to the project id. */
  async createProject(fields: NewProject): Promise<string> {
    const { id = randomUUID(), createdAt = new Date().toISOString() } = fields;
    const project = { id, status: 'draft', createdAt, updatedAt: createdAt, ...fields };
    await this.client.post('/sync/projects', { projects: [project] });
    return id;
  }

  /** Creates a project whose route is `fixes`. Its status defaults to `ended`. */
  async createTour(
    fields: Pick<Project, 'name'> & Partial<Project>,
    fixes: readonly LocationFix[],
  ): Promise<UploadedTour> {
    const projectId = randomUUID();
    const points = createTrackPoints(projectId, fixes);
    const [firstPoint, lastPoint] = [getPointAt(points, 0), getPointAt(points, 1)];
    await this.createProject({
      id: projectId,
      status: 'ended',
      startDate: firstPoint.localDate,
      endDate: lastPoint.localDate,
      createdAt: firstPoint.recordedAt,
      recordingStartedAt: firstPoint.recordedAt,
      endedAt: lastPoint.recordedAt,
      updatedAt: lastPoint.recordedAt,
      ...fields,
    });
    await this.addPoints(points);
    return { projectId, points };
  }

  async addPoints(points: readonly TrackPoint[]): Promise<void> {
    for (const batch of chunk(points, MAX_BATCH_SIZE)) {
      await this.client.post('/sync/points', { points: batch });
    }
  }

  /** Creates a pin with the position and time of `point`. */
  async createPin(point: TrackPoint, categoryId: CategoryId, memo: string): Promise<Pin> {
    const { projectId, lat, lng, localDate, recordedAt } = point;
    const pin: Pin = {
      id: randomUUID(),
      projectId,
      categoryId,
      lat,
      lng,
      memo,
      localDate,
      createdAt: recordedAt,
      updatedAt: recordedAt,
      deleted: false,
    };
    await this.client.post('/sync/pins', { pins: [pin] });
    return pin;
  }

  async createPhoto(pin: Pin, jpegBytes: Uint8Array): Promise<void> {
    await this.uploadFile('/media', { pinId: pin.id, takenAt: pin.createdAt }, jpegBytes);
  }

  /** Requires the staff role. */
  async createDocument(projectId: string, title: string, bytes: Uint8Array): Promise<void> {
    await this.uploadFile(`/projects/${projectId}/documents`, { title }, bytes);
  }

  private async uploadFile(path: string, fields: object, bytes: Uint8Array): Promise<void> {
    const file = new Blob([new Uint8Array(bytes)]);
    const form = axios.toFormData({ id: randomUUID(), ...fields, file }, new FormData());
    await this.client.post(path, form);
  }
}

/** `fraction` is 0 for the first point and 1 for the last. */
export function getPointAt(points: readonly TrackPoint[], fraction: number): TrackPoint {
  const point = points[Math.round(fraction * (points.length - 1))];
  if (!point) throw new RangeError(`No point at fraction ${fraction} of ${points.length} points`);
  return point;
}
