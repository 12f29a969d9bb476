import { trackPointSchema } from '@ovoo/core';
import { v4 as generateUuid, version as getUuidVersion } from 'uuid';
import { createFix, START_TIME_MS } from '../../test/recording/testFixes';
import { createPointFactory, parseUuidTimeMs } from './pointFactory';

const OPTIONS = { projectId: generateUuid(), clock: { getUtcOffsetMinutes: () => 480 } };

describe('createPointFactory', () => {
  it('creates a point that the API accepts, with measurements at one decimal', () => {
    const fix = createFix(0, 0, { accuracyM: 4.96, altitudeM: 1470.449, speedMps: 1.25001 });
    const point = createPointFactory(OPTIONS)(fix);
    expect(trackPointSchema.parse(point)).toEqual(point);
    expect(getUuidVersion(point.id)).toBe(7);
    expect(point).toMatchObject({
      accuracyM: 5,
      altitudeM: 1470.4,
      speedMps: 1.3,
      recordedAt: '2026-09-01T02:00:00.000Z',
    });
  });

  it('takes the id time from the fix, or adds 1 ms when the fix time moves back', () => {
    const points = [0, 30, -3600, 60]
      .map(second => createFix(second, 0))
      .map(createPointFactory(OPTIONS));
    expect(points.map(point => parseUuidTimeMs(point.id) - START_TIME_MS)).toEqual([
      0, 30_000, 30_001, 60_000,
    ]);
  });

  it('draws the random bytes once per watch and continues after the last stored id', () => {
    const [first, second] = [createFix(0, 0), createFix(1, 0)].map(createPointFactory(OPTIONS));
    const resumed = createPointFactory({ ...OPTIONS, lastPointId: second.id })(createFix(-3600, 0));
    expect(second.id.slice(14)).toBe(first.id.slice(14));
    expect(resumed.id.slice(14)).not.toBe(first.id.slice(14));
    expect(resumed.id > second.id).toBe(true);
  });
});
