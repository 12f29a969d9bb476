import { createFormatters } from './formatters';

const ulaanbaatarClock = { getUtcOffsetMinutes: () => 480 };
const korean = createFormatters('ko', ulaanbaatarClock);
const mongolian = createFormatters('mn', ulaanbaatarClock);

test("a time is shown in the device's time zone", () => {
  const timeMs = Date.parse('2026-08-31T16:05Z');
  expect(korean.formatDateTime(timeMs)).toBe('2026년 9월 1일 00:05');
  expect(mongolian.formatDateTime(timeMs)).toBe('2026.09.01 00:05');
});

test('a date range repeats the year only when it differs', () => {
  expect(mongolian.formatDateRange('2026-09-01', '2026-09-01')).toBe('2026.09.01');
  expect(mongolian.formatDateRange('2026-09-01', '2026-09-09')).toBe('2026.09.01 – 09.09');
  expect(mongolian.formatDateRange('2026-12-30', '2027-01-02')).toBe('2026.12.30 – 2027.01.02');
});

test.each([
  [-1, '0분'],
  [59 * 60_000, '59분'],
  [3_599_000, '1시간 0분'],
  [50.5 * 3_600_000, '50시간 30분'],
])('a duration of %d ms is "%s"', (durationMs, expectedText) => {
  expect(korean.formatDuration(durationMs)).toBe(expectedText);
});

test('figures have grouped digits and a unit', () => {
  expect(korean.formatDistance(2_249_960)).toBe('2,250.0 km');
  expect(mongolian.formatDistance(222)).toBe('0.2 км');
  expect(korean.formatCount(2_250_000)).toBe('2,250,000');
  expect([1, 1_023_500, 20 * 2 ** 20].map(korean.formatFileSize)).toEqual([
    '1 KB',
    '1.0 MB',
    '20.0 MB',
  ]);
});
