import type { Migration } from '../openDatabase';
import { CREATE_RECORD_TABLES } from './createRecordTables';
import { CREATE_TRACK_TABLES } from './createTrackTables';

/** Append only: a database's `user_version` is the number of entries applied to it. */
export const USER_MIGRATIONS: readonly Migration[] = [CREATE_RECORD_TABLES, CREATE_TRACK_TABLES];
