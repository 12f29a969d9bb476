import {
  ApiError,
  type DeletionRequest,
  type DocumentMimeType,
  type DocumentVersion,
  type PhotoVersion,
  type PinVersion,
  type ProjectVersion,
  type Tombstone,
  type TrackPoint,
} from '@ovoo/core';
import { uniq } from 'es-toolkit';

export interface Row<Version> {
  ownerId: string;
  version: Version;
}

export interface MediaFile {
  bytes: Buffer;
  mimeType: DocumentMimeType;
}

/** A bare tombstone belongs to an id that was deleted before its parent was known. */
export type MediaVersion = PhotoVersion | DocumentVersion | Tombstone;

/** Rows by record id. */
export interface Tables {
  projects: Map<string, Row<ProjectVersion> & { contentRevision: string }>;
  /** Point ids are unique per owner, so the key is `ownerId/id`. */
  points: Map<string, TrackPoint>;
  pins: Map<string, Row<PinVersion>>;
  media: Map<string, Row<MediaVersion> & { file?: MediaFile }>;
  deletionRequests: Map<string, Row<DeletionRequest>>;
}

export function createTables(): Tables {
  return {
    projects: new Map(),
    points: new Map(),
    pins: new Map(),
    media: new Map(),
    deletionRequests: new Map(),
  };
}

export function listVersions<Version>(table: ReadonlyMap<string, Row<Version>>): Version[] {
  return Array.from(table.values(), row => row.version);
}

interface RecordAccess {
  id: string;
  /** The stored rows that the record would replace or refer to. */
  rows: (Row<unknown> | undefined)[];
  isMissing?: boolean;
}

/** Rejects the whole batch. `record_forbidden` takes precedence over `record_not_found`. */
export function assertAccess(ownerId: string, records: readonly RecordAccess[]): void {
  const failures = [
    [
      'record_forbidden',
      records.filter(({ rows }) => rows.some(row => row && row.ownerId !== ownerId)),
    ],
    ['record_not_found', records.filter(record => record.isMissing)],
  ] as const;
  for (const [code, failedRecords] of failures) {
    const recordIds = uniq(failedRecords.map(record => record.id));
    if (recordIds.length > 0) throw new ApiError(code, `${code}: ${recordIds[0]}`, recordIds);
  }
}

/** `recordId` names the record that a rejection reports. */
export function requireOwnRow<StoredRow extends Row<unknown>>(
  ownerId: string,
  recordId: string,
  row: StoredRow | undefined,
): StoredRow {
  assertAccess(ownerId, [{ id: recordId, rows: [row], isMissing: !row }]);
  return row as StoredRow;
}
