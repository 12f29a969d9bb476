import {
  createFix,
  createMotion,
  filterFixes,
  getLatitude,
  getSeconds,
} from '../../test/recording/testFixes';

describe('point sampling', () => {
  it('keeps a fix after 10 m of movement', () => {
    expect(getSeconds(filterFixes(createMotion({ count: 25, speedMps: 1.3 })))).toEqual([
      0, 8, 16, 24,
    ]);
  });

  it('keeps a fix after 30 s and repeats the coordinates below 10 m', () => {
    const points = filterFixes(createMotion({ count: 61, speedMps: 0.1 }));
    expect(getSeconds(points)).toEqual([0, 30, 60]);
    expect(points.map(point => point.lat)).toEqual([43.57, 43.57, 43.57]);
  });

  it.each([
    { northM: 19, speedMps: 0.4, accuracyM: 5, isMovement: false },
    { northM: 21, speedMps: 0.4, accuracyM: 5, isMovement: true },
    { northM: 39, speedMps: 0, accuracyM: 40, isMovement: false },
    { northM: 41, speedMps: 0, accuracyM: 40, isMovement: true },
    { northM: 11, speedMps: 0.5, accuracyM: 40, isMovement: true },
    { northM: 11, speedMps: null, accuracyM: 40, isMovement: true },
    { northM: 11, speedMps: -1, accuracyM: 40, isMovement: true },
  ])('after a stationary point, handles %o', ({ northM, isMovement, ...fields }) => {
    const points = filterFixes([createFix(0, 0), createFix(30, 3), createFix(60, northM, fields)]);
    expect(points[2].lat).toBe(getLatitude(isMovement ? northM : 0));
  });

  it('applies the drift radius only after a stationary point', () => {
    const points = filterFixes([createFix(0, 0), createFix(5, 11, { speedMps: 0 })]);
    expect(points[1].lat).toBe(getLatitude(11));
  });
});
