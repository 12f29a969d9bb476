// Every resolver is commutative, associative and idempotent, so replicas converge in any sync order.
import type { Tombstone } from './schemas/fields';
import type { PinVersion } from './schemas/pin';
import type { Project, ProjectVersion } from './schemas/project';

type SortKey = readonly (string | number | boolean)[];
type Version = Tombstone | { deleted: false };

/** Returns `[lesser, greater]` by lexicographic order of the sort keys. */
function sortPair<Value>(
  left: Value,
  right: Value,
  getSortKey: (value: Value) => SortKey,
): [Value, Value] {
  const rightKey = getSortKey(right);
  for (const [index, leftField] of getSortKey(left).entries()) {
    const rightField = rightKey[index] ?? leftField;
    if (leftField !== rightField) return leftField < rightField ? [left, right] : [right, left];
  }
  return [left, right];
}

function selectTombstone<Entity extends Version>(left: Entity, right: Entity): Entity {
  return sortPair<Entity>(left, right, (version: Version) => [
    version.deleted ? version.updatedAt : '',
  ])[1];
}

function selectEarliest<Datetime extends string | null>(left: Datetime, right: Datetime): Datetime {
  return sortPair(left, right, datetime => [datetime === null, datetime ?? ''])[0];
}

function resolveLifecycle(
  left: Project,
  right: Project,
  winner: Project,
): Pick<Project, 'status' | 'endedAt' | 'startDate' | 'endDate'> {
  if (left.status === 'ended' || right.status === 'ended') {
    const [{ status, endedAt, startDate, endDate }] = sortPair(left, right, project => [
      project.status !== 'ended',
      project.endedAt === null,
      project.endedAt ?? '',
      project.startDate,
      project.endDate,
    ]);
    return { status, endedAt, startDate, endDate };
  }
  const hasStarted = left.status !== 'draft' || right.status !== 'draft';
  const status = winner.status === 'draft' && hasStarted ? 'paused' : winner.status;
  return { status, endedAt: null, startDate: winner.startDate, endDate: winner.endDate };
}

export function resolveProjectConflict(
  left: ProjectVersion,
  right: ProjectVersion,
): ProjectVersion {
  if (left.deleted || right.deleted) return selectTombstone(left, right);
  const [, winner] = sortPair(left, right, project => [
    project.updatedAt,
    project.name,
    project.note ?? '',
    project.startDate,
    project.endDate,
    project.status === 'recording',
  ]);
  return {
    ...winner,
    ...resolveLifecycle(left, right, winner),
    // An empty note and a null note have the same sort key, so they must resolve to one value.
    note: winner.note === '' ? null : winner.note,
    createdAt: selectEarliest(left.createdAt, right.createdAt),
    recordingStartedAt: selectEarliest(left.recordingStartedAt, right.recordingStartedAt),
  };
}

export function resolvePinConflict(left: PinVersion, right: PinVersion): PinVersion {
  if (left.deleted || right.deleted) return selectTombstone(left, right);
  const [, winner] = sortPair(left, right, pin => [
    pin.updatedAt,
    pin.categoryId,
    pin.lat,
    pin.lng,
    pin.memo,
    pin.localDate,
  ]);
  return { ...winner, createdAt: selectEarliest(left.createdAt, right.createdAt) };
}

/** Photos and documents are immutable, so two live versions of one id are equal. */
export function resolveMediaConflict<Media extends Version>(left: Media, right: Media): Media {
  return left.deleted || right.deleted ? selectTombstone(left, right) : left;
}
