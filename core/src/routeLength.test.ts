import fc from 'fast-check';
import {
  calculateDistanceM,
  calculateRouteLength,
  classifySegment,
  formatKilometers,
} from './routeLength';

const routeArbitrary = fc.array(
  fc.record({
    lat: fc.double({ min: 43.5, max: 43.6, noNaN: true }),
    lng: fc.double({ min: 104.4, max: 104.5, noNaN: true }),
    timeMs: fc.integer({ min: 0, max: 400_000 }),
  }),
  { minLength: 1, maxLength: 30 },
);

describe('calculateDistanceM', () => {
  it.each([
    ['0.001 degrees of latitude', [43.57, 104.42], [43.571, 104.42], 111.2],
    ['0.001 degrees of longitude at 60 degrees north', [60, 10], [60, 10.001], 55.6],
    ['a segment across the antimeridian', [0, 179.9995], [0, -179.9995], 111.2],
    ['antipodes', [10, 20], [-10, -160], 20_015_114.4],
  ])('measures %s', (_, [fromLat, fromLng], [toLat, toLng], expectedM) => {
    const distanceM = calculateDistanceM(
      { lat: fromLat, lng: fromLng },
      { lat: toLat, lng: toLng },
    );
    expect(distanceM).toBeCloseTo(expectedM, 0);
  });
});

describe('classifySegment', () => {
  it.each([
    [60, 1000, 'continuous'],
    [60.1, 1000, 'overspeed'],
    [0, 0, 'continuous'],
    [1, 0, 'overspeed'],
    [100, 120_000, 'continuous'],
    [100, 120_001, 'gap'],
    [100, -3_600_000, 'gap'],
    [500_000, 3_600_000, 'overspeed'],
  ])('classifies %d m in %d ms as %s', (distanceM, durationMs, expectedKind) => {
    expect(classifySegment(distanceM, durationMs)).toBe(expectedKind);
  });
});

describe('calculateRouteLength', () => {
  it('counts a gap and omits a segment over 60 m/s', () => {
    const points = [
      [43.57, 0],
      [43.571, 30],
      [43.573, 300],
      [45, 330],
    ].map(([lat, second]) => ({ lat, lng: 104.42, timeMs: second * 1000 }));
    expect(calculateRouteLength(points)).toEqual({
      lengthM: expect.closeTo(333.6, 1),
      gapLengthM: expect.closeTo(222.4, 1),
    });
  });

  it('equals the sum of two parts that share a point', () => {
    fc.assert(
      fc.property(routeArbitrary, fc.nat(), (points, offset) => {
        const splitIndex = offset % points.length;
        const first = calculateRouteLength(points.slice(0, splitIndex + 1));
        const second = calculateRouteLength(points.slice(splitIndex));
        expect(calculateRouteLength(points)).toEqual({
          lengthM: expect.closeTo(first.lengthM + second.lengthM, 6),
          gapLengthM: expect.closeTo(first.gapLengthM + second.gapLengthM, 6),
        });
      }),
      { seed: 1 },
    );
  });

  it('is the same in both directions and includes its gap length', () => {
    fc.assert(
      fc.property(routeArbitrary, points => {
        const { lengthM, gapLengthM } = calculateRouteLength(points);
        expect(calculateRouteLength([...points].reverse()).lengthM).toBeCloseTo(lengthM, 6);
        expect(gapLengthM).toBeLessThanOrEqual(lengthM);
      }),
      { seed: 2 },
    );
  });
});

it('formats kilometers with one decimal', () => {
  expect([0, 49, 200, 311_953].map(formatKilometers)).toEqual(['0.0', '0.0', '0.2', '312.0']);
});
