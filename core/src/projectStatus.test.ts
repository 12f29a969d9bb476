import { changeProjectStatus, getNextUpdatedAt } from './projectStatus';

const draft = {
  id: 'id',
  status: 'draft',
  recordingStartedAt: null,
  endedAt: null,
  updatedAt: '2026-09-01T00:00:00.000Z',
};

it('keeps the first start time through pause and resume, and sets endedAt at the end', () => {
  const ended = ['recording', 'paused', 'recording', 'ended'].reduce(
    (project, status, index) =>
      changeProjectStatus(project, status, Date.UTC(2026, 8, 1, index + 1)),
    draft,
  );
  expect(ended).toMatchObject({
    status: 'ended',
    recordingStartedAt: '2026-09-01T01:00:00.000Z',
    endedAt: '2026-09-01T04:00:00.000Z',
  });
});

it.each([
  ['draft', 'paused'],
  ['draft', 'ended'],
  ['paused', 'draft'],
  ['ended', 'recording'],
  ['ended', 'paused'],
])('rejects a change from %s to %s', (status, nextStatus) => {
  expect(() => changeProjectStatus({ ...draft, status }, nextStatus, 0)).toThrow(
    `from ${status} to ${nextStatus}`,
  );
});

it('advances updatedAt when the clock is set back', () => {
  expect(getNextUpdatedAt(draft.updatedAt, Date.UTC(2020, 0))).toBe('2026-09-01T00:00:00.001Z');
});
