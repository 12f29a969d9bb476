import { EARTH_RADIUS_M } from '@ovoo/core';
import type { LocationFix } from '../../src/device';
import { FixFilter } from '../../src/recording/FixFilter';
import { normalizeLocationFix } from '../../src/recording/fixValidation';

export const START_TIME_MS = Date.parse('2026-09-01T02:00:00Z');
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Returns the latitude `northM` meters north of 43.57, at the stored precision. */
export function getLatitude(northM: number) {
  return Number((43.57 + (northM / EARTH_RADIUS_M) * (180 / Math.PI)).toFixed(7));
}

export function createFix(
  second: number,
  northM: number,
  fields: Partial<LocationFix> = {},
): LocationFix {
  const timeMs = START_TIME_MS + second * 1000;
  return {
    lat: getLatitude(northM),
    lng: 104.42,
    accuracyM: 5,
    altitudeM: null,
    speedMps: null,
    timeMs,
    ...fields,
  };
}

/** Returns `count` fixes of a constant northward motion. */
export function createMotion({
  count = 2,
  speedMps = 15,
  intervalSeconds = 1,
  startSecond = 0,
  startM = 0,
}) {
  return Array.from({ length: count }, (_, index) =>
    createFix(startSecond + index * intervalSeconds, startM + index * intervalSeconds * speedMps),
  );
}

/** Returns positions 20 m apart, for `FakeDevice.emitFixes`. */
export function createWalk(count: number, startM = 0) {
  return Array.from({ length: count }, (_, index) => ({ lat: getLatitude(startM + index * 20) }));
}

export function filterFixes(fixes: LocationFix[], filter = new FixFilter()) {
  return fixes.flatMap(reportedFix => {
    const fix = normalizeLocationFix(reportedFix, START_TIME_MS);
    return fix ? filter.filterLocationFix(fix) : [];
  });
}

export function getSeconds(fixes: { timeMs: number }[]) {
  return fixes.map(fix => (fix.timeMs - START_TIME_MS) / 1000);
}
