import BetterSqlite from 'better-sqlite3';
import { isEqual, memoize, snakeCase } from 'es-toolkit';
import type { TestAccount } from '../../backend/test/start-test-backend';
import {
  applyStatus,
  MODEL_FIELDS,
  type ModelRecords,
  type RecordKind,
  type ReferenceModel,
} from './ReferenceModel';

const LIVE_ROWS: Record<RecordKind, string> = {
  // The order depends on no random id, so a seed selects the same records in every run.
  projects: 'projects WHERE NOT deleted ORDER BY created_at, name',
  pins: 'pins WHERE NOT deleted ORDER BY created_at, memo',
  points: 'track_points',
  photos: 'photos WHERE NOT deleted ORDER BY width',
  documents: 'documents WHERE NOT deleted ORDER BY title',
  deletionRequests: 'deletion_requests',
};

export interface SimulatedUser {
  account: TestAccount;
  model: ReferenceModel;
}

function hasFields(record: object, fields: object) {
  return isEqual({ ...record }, { ...record, ...fields });
}

/** A read-only view of one user's database on one phone. It also works after a kill. */
export class Replica {
  /** The project that this user has told this phone to record. */
  expectedRecordingId: string | null = null;
  private readonly database: BetterSqlite.Database;
  private readonly prepareStatement = memoize((text: string) => this.database.prepare(text));

  constructor(
    readonly user: SimulatedUser,
    databasePath: string,
  ) {
    this.database = new BetterSqlite(databasePath, { readonly: true });
  }

  listRecords<Kind extends RecordKind>(kind: Kind) {
    const columns = MODEL_FIELDS[kind].map(field => `${snakeCase(field)} AS ${field}`);
    const statement = this.prepareStatement(`SELECT ${columns.join()} FROM ${LIVE_ROWS[kind]}`);
    return statement.all() as ModelRecords[Kind][];
  }

  findRecord<Kind extends RecordKind>(kind: Kind, fields: Partial<ModelRecords[Kind]>) {
    return this.listRecords(kind).find(record => hasFields(record, fields));
  }

  /** Finds a record that the model does not have yet. */
  findNewRecord<Kind extends RecordKind>(kind: Kind, fields: Omit<ModelRecords[Kind], 'id'>) {
    const { model } = this.user;
    return this.listRecords(kind).find(
      record => !model.hasRecord(record.id) && hasFields(record, fields),
    );
  }

  /** Counts the files that must download without a tap. */
  countMissingFiles() {
    const statement = this.prepareStatement(
      `SELECT count(*) FROM projects JOIN (
         SELECT project_id, 1 AS is_document FROM documents WHERE NOT deleted AND NOT has_file
         UNION ALL SELECT project_id, 0 FROM photos JOIN pins ON pins.id = pin_id
         WHERE NOT photos.deleted AND NOT has_file
       ) ON project_id = id WHERE is_opened OR is_document AND status <> 'ended'`,
    );
    return statement.pluck().get() as number;
  }

  getStoredRecordingId() {
    const statement = this.prepareStatement('SELECT project_id FROM active_recording');
    return (statement.pluck().get() as string | undefined) ?? null;
  }

  /**
   * The recorder writes two versions that no operation requests: `recording` after it pulls `paused`,
   * and `paused` at sign-out. If `commit` stores exactly such a version, it is added to the model.
   */
  observeCommit<Result>(now: string, commit: () => Result) {
    const isMigrated = this.prepareStatement('PRAGMA user_version').pluck().get() !== 0;
    const id = isMigrated ? this.getStoredRecordingId() : null;
    const base = id === null ? undefined : this.findRecord('projects', { id });
    const result = commit();
    if (base && base.status !== 'ended') {
      const version = applyStatus(base, base.status === 'recording' ? 'paused' : 'recording', now);
      if (this.findRecord('projects', version)) this.user.model.addVersion('projects', version);
    }
    return result;
  }

  close() {
    this.database.close();
  }
}
