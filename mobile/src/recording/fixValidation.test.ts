import { createFix, HOUR_MS, START_TIME_MS } from '../../test/recording/testFixes';
import { normalizeLocationFix } from './fixValidation';

describe('normalizeLocationFix', () => {
  it.each([
    { lat: NaN },
    { lng: Infinity },
    { lat: 90.1 },
    { lng: -180.1 },
    { lat: 0, lng: 0 },
    { accuracyM: 0 },
    { accuracyM: -1 },
    { accuracyM: NaN },
    { accuracyM: Infinity },
    { timeMs: NaN },
    { timeMs: 0 },
    { timeMs: -1 },
    { timeMs: 1e16 },
  ])('rejects %o', fields => {
    expect(normalizeLocationFix(createFix(0, 0, fields), START_TIME_MS)).toBeNull();
  });

  it.each([{ lat: 0 }, { lng: 0 }, { lat: -90, lng: 180 }, { altitudeM: -20, speedMps: 0 }])(
    'accepts %o',
    fields => {
      expect(normalizeLocationFix(createFix(0, 0, fields), START_TIME_MS)).toMatchObject(fields);
    },
  );

  it('rounds coordinates to 7 decimals and the time to milliseconds', () => {
    const fix = createFix(0.0004, 0, { lat: 43.123456789, lng: -104.987654321 });
    expect(normalizeLocationFix(fix, START_TIME_MS)).toMatchObject({
      lat: 43.1234568,
      lng: -104.9876543,
      timeMs: START_TIME_MS,
    });
  });

  it('replaces an invalid altitude and speed with null', () => {
    const fix = createFix(0, 0, { altitudeM: NaN, speedMps: -1 });
    expect(normalizeLocationFix(fix, START_TIME_MS)).toMatchObject({
      altitudeM: null,
      speedMps: null,
    });
  });

  it('corrects a week rollover even if the device clock is days off', () => {
    const fix = createFix(0, 0, { timeMs: Date.parse('2007-01-16T02:00:00Z') });
    expect(normalizeLocationFix(fix, START_TIME_MS - 72 * HOUR_MS)?.timeMs).toBe(START_TIME_MS);
  });

  it.each(['1970-01-01', '2026-08-31', '2036-09-01'])(
    'keeps the fix time when the device date is %s',
    date => {
      expect(normalizeLocationFix(createFix(0, 0), Date.parse(date))?.timeMs).toBe(START_TIME_MS);
    },
  );
});
