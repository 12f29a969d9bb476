import fc from 'fast-check';
import {
  resolveMediaConflict,
  resolvePinConflict,
  resolveProjectConflict,
} from './conflictResolution';
import { PROJECT_STATUSES } from './schemas/project';

const id = '0198f2a0-0000-7000-8000-000000000001';
const parentId = '0198f2a0-0000-7000-8000-000000000002';
const [FIRST, SECOND, THIRD] = [1, 2, 3].map(day => `2026-09-0${day}T00:00:00.000Z`);

// Small domains make ties frequent.
const datetime = fc.constantFrom(FIRST, SECOND, THIRD);
const date = datetime.map(value => value.slice(0, 10));

function createVersionArbitrary(parent, contents) {
  const liveVersion = fc
    .record(contents)
    .map(fields => ({ id, deleted: false, ...parent, ...fields }));
  const tombstone = datetime.map(updatedAt => ({ id, deleted: true, updatedAt, ...parent }));
  return fc.oneof({ weight: 8, arbitrary: liveVersion }, { weight: 1, arbitrary: tombstone });
}

describe.each([
  [
    'resolveProjectConflict',
    resolveProjectConflict,
    createVersionArbitrary(
      {},
      {
        name: fc.constantFrom('고비', 'Говь'),
        note: fc.constantFrom(null, '', 'note'),
        startDate: date,
        endDate: date,
        status: fc.constantFrom(...PROJECT_STATUSES),
        recordingStartedAt: fc.option(datetime),
        endedAt: fc.option(datetime),
        createdAt: datetime,
        updatedAt: datetime,
      },
    ),
  ],
  [
    'resolvePinConflict',
    resolvePinConflict,
    createVersionArbitrary(
      { projectId: parentId },
      {
        categoryId: fc.constantFrom('meal', 'sight'),
        lat: fc.constantFrom(43.57, -9),
        lng: fc.constantFrom(104.42, 99),
        memo: fc.constantFrom('', '점심'),
        localDate: date,
        createdAt: datetime,
        updatedAt: datetime,
      },
    ),
  ],
  [
    'resolveMediaConflict',
    resolveMediaConflict,
    createVersionArbitrary({ pinId: parentId }, { bytes: fc.constant(1) }),
  ],
])('%s', (_name, resolveConflict, version) => {
  const parameters = { seed: 20260901, numRuns: 5_000 };

  it('is commutative, associative and idempotent', () => {
    fc.assert(
      fc.property(version, version, version, (first, second, third) => {
        const merged = resolveConflict(first, second);
        expect([
          resolveConflict(second, first),
          resolveConflict(merged, merged),
          resolveConflict(merged, first),
          resolveConflict(first, resolveConflict(second, third)),
        ]).toEqual([merged, merged, merged, resolveConflict(merged, third)]);
      }),
      parameters,
    );
  });
});

describe('project conflicts', () => {
  const project = {
    id,
    name: 'Gobi',
    note: null,
    startDate: '2026-09-01',
    endDate: '2026-09-03',
    status: 'draft',
    recordingStartedAt: null,
    endedAt: null,
    createdAt: FIRST,
    updatedAt: FIRST,
    deleted: false,
  };
  const laterEdit = { ...project, name: 'Altai', endDate: '2026-09-09', updatedAt: THIRD };

  it('takes the version with the later updatedAt', () => {
    expect(resolveProjectConflict(project, laterEdit)).toEqual(laterEdit);
  });

  it('takes a deletion over a later edit', () => {
    const tombstone = { id, deleted: true, updatedAt: SECOND };
    expect(resolveProjectConflict(tombstone, laterEdit)).toEqual(tombstone);
  });

  it('keeps an ended project ended, with its dates, and takes a later name', () => {
    const ended = { ...project, status: 'ended', endedAt: SECOND, updatedAt: SECOND };
    expect(resolveProjectConflict(ended, laterEdit)).toEqual({
      ...ended,
      name: 'Altai',
      updatedAt: THIRD,
    });
  });

  it('never returns a started project to draft', () => {
    const recording = {
      ...project,
      status: 'recording',
      recordingStartedAt: SECOND,
      updatedAt: SECOND,
    };
    expect(resolveProjectConflict(recording, laterEdit)).toMatchObject({
      status: 'paused',
      recordingStartedAt: SECOND,
    });
  });
});
