import { createValidationError } from '../errors';
import { pinBatchSchema } from './pin';
import { projectFieldsSchema } from './project';

const pin = {
  id: '0198F2A0-0000-7000-8000-000000000001',
  projectId: '0198f2a0-0000-7000-8000-000000000002',
  categoryId: 'meal',
  lat: 43.57,
  lng: 104.42,
  memo: 'Өдрийн хоол 점심',
  localDate: '2026-09-01',
  createdAt: '2026-09-01T02:00:00Z',
  updatedAt: '2026-09-01T02:00:00.123456Z',
};

function getValidationError(body) {
  return createValidationError(pinBatchSchema.safeParse(body).error, body).toResponse();
}

it('normalizes ids and datetimes, and drops unknown fields', () => {
  expect(pinBatchSchema.parse({ pins: [{ ...pin, ownerId: 'other' }] }).pins).toEqual([
    {
      ...pin,
      id: pin.id.toLowerCase(),
      createdAt: '2026-09-01T02:00:00.000Z',
      updatedAt: '2026-09-01T02:00:00.123Z',
      deleted: false,
    },
  ]);
});

it.each([
  ['memo', 'a\u0000b'],
  ['memo', '\ud83d'],
  ['localDate', '2026-02-30'],
  ['localDate', '0000-01-01'],
  ['createdAt', '2026-09-01'],
  ['lat', 90.1],
  ['categoryId', 'museum'],
])('names the field and the record when %s is %j', (field, value) => {
  const invalidPin = { ...pin, id: pin.projectId, [field]: value };
  expect(getValidationError({ pins: [pin, invalidPin] })).toEqual({
    statusCode: 400,
    code: 'validation_failed',
    message: expect.stringContaining(`pins.1.${field}`),
    recordIds: [invalidPin.id],
  });
});

it('rejects an oversized batch without validating its items', () => {
  expect(getValidationError({ pins: Array(501).fill({}) })).toMatchObject({
    message: 'pins: Must have at most 500 items',
    recordIds: undefined,
  });
});

it.each([
  ['80 code points outside the BMP', { name: '🐫'.repeat(80) }, true],
  ['81 code points', { name: '가'.repeat(81) }, false],
  ['a blank name', { name: ' ' }, false],
  ['endDate before startDate', { endDate: '2026-08-31' }, false],
])('validates project fields with %s', (_description, overrides, isValid) => {
  const fields = { name: 'Gobi', startDate: '2026-09-01', endDate: '2026-09-01', ...overrides };
  expect(projectFieldsSchema.safeParse(fields).success).toBe(isValid);
});
