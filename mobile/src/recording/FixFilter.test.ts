import { calculateDistanceM } from '@ovoo/core';
import { windowed } from 'es-toolkit';
import fc from 'fast-check';
import { createFix, createMotion, filterFixes, getSeconds } from '../../test/recording/testFixes';
import { FixFilter } from './FixFilter';

const FAR_M = 500_000;

describe('FixFilter', () => {
  it('keeps the first fix only after a second one agrees with it', () => {
    const filter = new FixFilter();
    expect(filterFixes([createFix(0, 0)], filter)).toEqual([]);
    expect(filterFixes([createFix(1, 1)], filter)).toEqual([createFix(0, 0)]);
  });

  it('keeps at once a fix that continues the stored route', () => {
    expect(filterFixes([createFix(120, 50)], new FixFilter(createFix(0, 0)))).toHaveLength(1);
  });

  it('buffers a fix over 120 s after the last point until another agrees', () => {
    const filter = new FixFilter(createFix(0, 0));
    expect(filterFixes([createFix(121, 50)], filter)).toEqual([]);
    expect(getSeconds(filterFixes([createFix(122, 65)], filter))).toEqual([121, 122]);
  });

  it('drops a fix up to 120 s before the last buffered fix', () => {
    const fixes = [createFix(200, 0), createFix(200, 20), createFix(80, 40), createFix(230, 60)];
    expect(getSeconds(filterFixes(fixes))).toEqual([200, 230]);
  });

  it('discards the buffer when a fix continues the route', () => {
    const filter = new FixFilter(createFix(0, 0));
    const fixes = [createFix(1, FAR_M), createFix(2, FAR_M + 15), createFix(3, 45)];
    expect(getSeconds(filterFixes(fixes, filter))).toEqual([3]);
    expect(filter.flushBuffer()).toEqual([]);
  });

  it('accepts an unreachable buffer once it spans 15 minutes', () => {
    const filter = new FixFilter(createFix(0, 0));
    const fixes = createMotion({ count: 901, startSecond: 1, startM: FAR_M });
    expect(filterFixes(fixes.slice(0, 900), filter)).toEqual([]);
    expect(filterFixes(fixes.slice(900), filter)).toEqual(fixes);
  });

  it.each([
    [1, 0],
    [2, 2],
  ])('flushes %d buffered fixes as %d points', (count, expectedCount) => {
    const filter = new FixFilter(createFix(0, 0));
    filterFixes(createMotion({ count, startSecond: 1, startM: FAR_M }), filter);
    expect(filter.flushBuffer()).toHaveLength(expectedCount);
  });

  it.each([
    [120, [0, 120, 150]],
    [121, [121, 150]],
  ])('with the second fix %d s after the first, keeps seconds %j', (second, expectedSeconds) => {
    const fixes = [createFix(0, 0), createFix(second, 100), createFix(150, 200)];
    expect(getSeconds(filterFixes(fixes))).toEqual(expectedSeconds);
  });

  it('treats only the first fix of a watch as cached', () => {
    const fixes = createMotion({ count: 5, intervalSeconds: 300 });
    expect(getSeconds(filterFixes(fixes))).toEqual([300, 600, 900, 1200]);
  });
});

describe('FixFilter properties', () => {
  const stepArbitrary = fc.record({
    seconds: fc.oneof(
      { weight: 6, arbitrary: fc.integer({ min: 1, max: 40 }) },
      fc.integer({ min: -4000, max: 4000 }),
    ),
    distanceM: fc.oneof(
      { weight: 6, arbitrary: fc.integer({ min: -30, max: 30 }) },
      fc.integer({ min: -20_000, max: 20_000 }),
    ),
    accuracyM: fc.constantFrom(5, 5, 5, 25, 50, 65, 0, NaN),
    speedMps: fc.constantFrom(null, 0, 2, -1),
  });

  it('keeps only accurate fixes, in input order, 10 m or 30 s apart', () => {
    fc.assert(
      fc.property(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), steps => {
        let second = 0;
        let northM = 0;
        // The altitude carries the input index through the filter.
        const fixes = steps.map(({ seconds, distanceM, ...fields }, index) =>
          createFix((second += seconds), (northM += distanceM), { ...fields, altitudeM: index }),
        );
        const filter = new FixFilter();
        const points = [...filterFixes(fixes, filter), ...filter.flushBuffer()];
        expect(points.filter(point => !(point.accuracyM > 0 && point.accuracyM <= 50))).toEqual([]);
        const invalidPairs = windowed(points, 2).filter(([previous, point]) => {
          const distanceM = calculateDistanceM(previous, point);
          const isStationary =
            distanceM === 0 && Math.abs(point.timeMs - previous.timeMs) >= 30_000;
          return point.altitudeM! <= previous.altitudeM! || !(distanceM >= 10 || isStationary);
        });
        expect(invalidPairs).toEqual([]);
      }),
      { seed: 3, numRuns: 300 },
    );
  });

  it('gives the same route with invalid, repeated and distant fixes inserted', () => {
    const drive = createMotion({ count: 60, intervalSeconds: 2, speedMps: 4 });
    const faultArbitrary = fc.constantFrom(
      null,
      { lat: 0, lng: 0 },
      { accuracyM: 80 },
      { lat: 10 },
      { lng: NaN },
      { timeMs: drive[0].timeMs },
    );
    fc.assert(
      fc.property(fc.array(faultArbitrary, { minLength: 60, maxLength: 60 }), faults => {
        const fixes = drive.flatMap((fix, index) =>
          index > 0 && faults[index]
            ? [fix, { ...fix, timeMs: fix.timeMs + 1000, ...faults[index] }]
            : [fix],
        );
        expect(getSeconds(filterFixes(fixes))).toEqual(getSeconds(filterFixes(drive)));
      }),
      { seed: 4 },
    );
  });
});
