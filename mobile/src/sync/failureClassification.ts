import { hasErrorCode, HttpError, NetworkError } from '../api';
import { isStorageFullError } from '../database/storageErrors';
import type { SyncFailure } from '../database/syncOp';
import { RecordError } from '../records/RecordError';
import type { SyncProblem } from './syncStatus';

export type FailureKind =
  /** Uses an attempt and ends the cycle. */
  | 'connection'
  /** Uses an attempt; the cycle continues. */
  | 'server'
  /** Uses an attempt and queues the parent again. */
  | 'parent_missing'
  /** Marks the record `error` until the user edits or retries it. */
  | 'rejection'
  /** Unrelated to the record: ends the cycle without using an attempt. */
  | 'interruption';

export function classifyFailure(error: unknown): FailureKind {
  if (error instanceof NetworkError) return 'connection';
  if (error instanceof RecordError) return 'rejection';
  if (!(error instanceof HttpError)) return 'interruption';
  if (error.status === 401 || error.code === 'account_not_approved') return 'interruption';
  if (error.status === 408 || error.status === 429) return 'connection';
  if (error.status >= 500) return 'server';
  return error.code === 'record_not_found' ? 'parent_missing' : 'rejection';
}

export function isCycleEndingFailure(error: unknown): boolean {
  const failureKind = classifyFailure(error);
  return failureKind === 'connection' || failureKind === 'interruption';
}

export function getSyncProblem(error: unknown): SyncProblem {
  if (error instanceof NetworkError) return 'network_error';
  if (hasErrorCode(error, 'account_not_approved')) return 'account_not_approved';
  if (error instanceof HttpError) return 'server_error';
  return isStorageFullError(error) ? 'storage_full' : 'unexpected_error';
}

export function describeFailure(error: unknown): SyncFailure {
  const hasRecordCode =
    error instanceof RecordError || (error instanceof HttpError && error.status < 500);
  return {
    errorCode: hasRecordCode ? error.code : getSyncProblem(error),
    lastError: String(error),
  };
}

/** Returns the `records` that a batch error names; all of them if it names none. */
export function selectFailedRecords<Item>(
  error: unknown,
  records: Item[],
  getRecordId: (record: Item) => string,
): Item[] {
  const recordIds = new Set(error instanceof HttpError ? error.recordIds : []);
  const namedRecords = records.filter(record => recordIds.has(getRecordId(record)));
  return namedRecords.length > 0 ? namedRecords : records;
}
