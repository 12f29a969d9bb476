import type { TrackPoint } from '@ovoo/core';
import { round } from 'es-toolkit';
import { v4 as generateUuidV4, v7 as generateUuidV7 } from 'uuid';
import type { Clock, LocationFix } from '../device';
import { getLocalDate } from '../records/localDate';

export interface PointFactoryOptions {
  projectId: string;
  clock: Pick<Clock, 'getUtcOffsetMinutes'>;
  /** The project's greatest stored id. Every created id is greater. */
  lastPointId?: string;
}

export type PointFactory = (fix: LocationFix) => TrackPoint;

export function parseUuidTimeMs(id: string): number {
  return parseInt(id.slice(0, 8) + id.slice(9, 13), 16);
}

function roundMeasurement(value: number | null): number | null {
  return value === null ? null : round(value, 1);
}

/** The ids of one factory ascend and share their random bytes, so a batch compresses well. */
export function createPointFactory({
  projectId,
  clock,
  lastPointId,
}: PointFactoryOptions): PointFactory {
  const random = generateUuidV4(undefined, new Uint8Array(16));
  let idTimeMs = lastPointId === undefined ? 0 : parseUuidTimeMs(lastPointId);
  return fix => {
    idTimeMs = Math.max(fix.timeMs, idTimeMs + 1);
    return {
      id: generateUuidV7({ msecs: idTimeMs, random }),
      projectId,
      lat: fix.lat,
      lng: fix.lng,
      accuracyM: round(fix.accuracyM, 1),
      altitudeM: roundMeasurement(fix.altitudeM),
      speedMps: roundMeasurement(fix.speedMps),
      recordedAt: new Date(fix.timeMs).toISOString(),
      localDate: getLocalDate(clock, fix.timeMs),
    };
  };
}
