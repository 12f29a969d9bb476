// The model restates the conflict rules over a record's whole history. It must not import them.
import { orderBy, sumBy } from 'es-toolkit';

export interface ModelProject {
  id: string;
  name: string;
  note: string | null;
  startDate: string;
  endDate: string;
  status: 'draft' | 'recording' | 'paused' | 'ended';
  recordingStartedAt: string | null;
  endedAt: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface ModelPin {
  id: string;
  projectId: string;
  categoryId: string;
  lat: number;
  lng: number;
  memo: string;
  localDate: string;
  createdAt: string;
  updatedAt: string;
}

export interface ModelRecords {
  projects: ModelProject;
  pins: ModelPin;
  points: { id: string; projectId: string; lat: number; recordedAt: string; localDate: string };
  photos: { id: string; pinId: string; width: number; takenAt: string };
  documents: { id: string; projectId: string; title: string; bytes: number };
  deletionRequests: { id: string; requestedAt: string };
}
export type RecordKind = keyof ModelRecords;
export type RecordLists = { [Kind in RecordKind]: ModelRecords[Kind][] };

/** The fields that are compared with the model. */
export const MODEL_FIELDS: { [Kind in RecordKind]: (keyof ModelRecords[Kind] & string)[] } = {
  projects: [
    'id',
    'name',
    'note',
    'startDate',
    'endDate',
    'status',
    'recordingStartedAt',
    'endedAt',
    'createdAt',
    'updatedAt',
  ],
  pins: [
    'id',
    'projectId',
    'categoryId',
    'lat',
    'lng',
    'memo',
    'localDate',
    'createdAt',
    'updatedAt',
  ],
  points: ['id', 'projectId', 'lat', 'recordedAt', 'localDate'],
  photos: ['id', 'pinId', 'width', 'takenAt'],
  documents: ['id', 'projectId', 'title', 'bytes'],
  deletionRequests: ['id', 'requestedAt'],
};
export const RECORD_KINDS = Object.keys(MODEL_FIELDS) as RecordKind[];

/** Returns the version that results from editing `base`, the version on the user's screen. */
export function applyEdit<Version extends { updatedAt: string }>(
  base: Version,
  changes: Partial<Version>,
  now: string,
): Version {
  const successor = new Date(Date.parse(base.updatedAt) + 1).toISOString();
  return { ...base, ...changes, updatedAt: now > successor ? now : successor };
}

export function applyStatus(base: ModelProject, status: ModelProject['status'], now: string) {
  const recordingStartedAt = base.recordingStartedAt ?? now;
  return applyEdit(
    base,
    { status, recordingStartedAt, endedAt: status === 'ended' ? now : null },
    now,
  );
}

function mergeProjectHistory(history: ModelProject[]): ModelProject {
  const [latest] = orderBy(
    history,
    [
      'updatedAt',
      'name',
      ({ note }) => note ?? '',
      'startDate',
      'endDate',
      ({ status }) => status === 'recording',
    ],
    ['desc'],
  );
  const [recordingStartedAt] = history.flatMap(version => version.recordingStartedAt ?? []).sort();
  if (!recordingStartedAt) return latest;
  const endedVersions = history.filter(version => version.status === 'ended');
  const [firstEnded] = orderBy(endedVersions, ['endedAt', 'startDate', 'endDate'], ['asc']);
  const { status, endedAt, startDate, endDate } = firstEnded ?? latest;
  const lifecycle = { recordingStartedAt, endedAt, startDate, endDate };
  return { ...latest, ...lifecycle, status: status === 'draft' ? 'paused' : status };
}

function mergePinHistory(history: ModelPin[]): ModelPin {
  return orderBy(history, ['updatedAt', 'categoryId', 'lat', 'lng', 'memo'], ['desc'])[0];
}

/** Everything that one user wrote on any phone. It knows nothing of queues, requests or faults. */
export class ReferenceModel {
  private readonly histories = new Map<string, { kind: RecordKind; versions: unknown[] }>();
  private readonly deletedIds = new Set<string>();

  addVersion<Kind extends RecordKind>(kind: Kind, version: ModelRecords[Kind]) {
    const versions = this.histories.get(version.id)?.versions ?? [];
    this.histories.set(version.id, { kind, versions: [...versions, version] });
  }

  deleteRecord(id: string) {
    this.deletedIds.add(id);
  }

  countWrites() {
    return (
      this.deletedIds.size + sumBy([...this.histories.values()], ({ versions }) => versions.length)
    );
  }

  hasRecord(id: string) {
    return this.histories.has(id);
  }

  /** Returns the records that every replica must hold after convergence. */
  listExpectedRecords(): RecordLists {
    const projects = this.listHistories('projects').map(mergeProjectHistory);
    const hasProject = ({ projectId }: { projectId: string }) =>
      projects.some(project => project.id === projectId);
    const pins = this.listHistories('pins').map(mergePinHistory).filter(hasProject);
    const hasPin = ({ pinId }: { pinId: string }) => pins.some(pin => pin.id === pinId);
    return {
      projects,
      pins,
      points: this.listHistories('points').flat().filter(hasProject),
      photos: this.listHistories('photos').flat().filter(hasPin),
      documents: this.listHistories('documents').flat().filter(hasProject),
      deletionRequests: this.listHistories('deletionRequests').flat(),
    };
  }

  private listHistories<Kind extends RecordKind>(kind: Kind) {
    return [...this.histories]
      .filter(([id, history]) => history.kind === kind && !this.deletedIds.has(id))
      .map(([, history]) => history.versions as ModelRecords[Kind][]);
  }
}
