import { randomBytes, randomUUID } from 'node:crypto';
import type {
  NewDeletionRequest,
  PhotoUpload,
  Pin,
  Project,
  Tombstone,
  TrackPoint,
} from '@ovoo/core';
import sharp from 'sharp';
import { v7 as createUuidV7 } from 'uuid';

const START_TIME_MS = Date.parse('2026-09-01T02:00:00.000Z');

export function getTimestamp(offsetSeconds = 0): string {
  return new Date(START_TIME_MS + offsetSeconds * 1000).toISOString();
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: randomUUID(),
    name: 'Говийн аялал',
    note: null,
    startDate: '2026-09-01',
    endDate: '2026-09-09',
    status: 'draft',
    recordingStartedAt: null,
    endedAt: null,
    createdAt: getTimestamp(),
    updatedAt: getTimestamp(),
    deleted: false,
    ...overrides,
  };
}

export function buildPin(projectId: string, overrides: Partial<Pin> = {}): Pin {
  return {
    id: randomUUID(),
    projectId,
    categoryId: 'meal',
    lat: 43.5712345,
    lng: 104.4254321,
    memo: 'Өдрийн хоол 점심',
    localDate: '2026-09-01',
    createdAt: getTimestamp(),
    updatedAt: getTimestamp(),
    deleted: false,
    ...overrides,
  };
}

export function buildTombstone(
  record: { id: string; projectId?: string },
  offsetSeconds = 60,
): Tombstone {
  const { id, projectId } = record;
  return {
    id,
    ...(projectId && { projectId }),
    deleted: true,
    updatedAt: getTimestamp(offsetSeconds),
  };
}

/** A drive due north in id order: one point a second, 0.0001° (11.1 m) apart. */
export function buildPoints(
  projectId: string,
  count: number,
  { firstIndex = 0, localDate = '2026-09-01' } = {},
): TrackPoint[] {
  const random = randomBytes(16);
  return Array.from({ length: count }, (_, offset) => {
    const index = firstIndex + offset;
    return {
      id: createUuidV7({ msecs: START_TIME_MS + index * 1000, random }),
      projectId,
      lat: (435_700_000 + index * 1000) / 1e7,
      lng: 104.4254321,
      accuracyM: 4.7,
      altitudeM: 1465.3,
      speedMps: 11.1,
      recordedAt: getTimestamp(index),
      localDate,
    };
  });
}

export function buildPhotoFields(pinId: string): PhotoUpload {
  return { id: randomUUID(), pinId, takenAt: getTimestamp() };
}

export function buildDeletionRequest(projectIds: string[]): NewDeletionRequest {
  return { id: randomUUID(), requestedAt: getTimestamp(), projectIds };
}

export function createImage(width = 64, height = 48): ReturnType<typeof sharp> {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
}

export function createJpeg(width?: number, height?: number): Promise<Buffer> {
  return createImage(width, height).jpeg().toBuffer();
}

/** A PDF signature followed by random bytes; the server checks only the signature. */
export function createPdf(byteCount = 2048): Buffer {
  const file = randomBytes(byteCount);
  file.write('%PDF-1.7\n'.padEnd(64));
  return file;
}
