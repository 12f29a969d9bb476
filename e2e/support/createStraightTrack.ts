import type { LocationFix } from '../../mobile/src/device';

/** Returns fixes that head north from `startLat`, 111.2 m and 30 s apart. */
export function createStraightTrack(
  startTime: string,
  fixCount: number,
  startLat = 43.57,
): LocationFix[] {
  return Array.from({ length: fixCount }, (_, index) => ({
    lat: startLat + index * 0.001,
    lng: 104.42,
    accuracyM: 5,
    altitudeM: null,
    speedMps: 3.7,
    timeMs: Date.parse(startTime) + index * 30_000,
  }));
}
