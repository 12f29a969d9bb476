import { ApiError, type ErrorCode } from '@ovoo/core';
import { uniq } from 'es-toolkit';

export interface RecordOwnership {
  /** The id that the client sent, which a rejection lists in `recordIds`. */
  id: string;
  /** The owner of that record or of its parent; undefined when it does not exist. */
  ownerId: string | undefined;
}

function rejectRecords(code: ErrorCode, message: string, records: { id: string }[]): void {
  if (records.length > 0) throw new ApiError(code, message, uniq(records.map(({ id }) => id)));
}

/** `field` is the name of the request field that holds the checked id. */
export function assertOwnership(userId: string, field: string, records: RecordOwnership[]): void {
  const rejectedRecords = records.filter(({ ownerId }) => ownerId !== userId);
  rejectRecords(
    'record_forbidden',
    `${field}: The record belongs to another user`,
    rejectedRecords.filter(({ ownerId }) => ownerId !== undefined),
  );
  rejectRecords('record_not_found', `${field}: The record does not exist`, rejectedRecords);
}

export function assertOwnedRecord<Stored extends { ownerId: string }>(
  userId: string,
  field: string,
  id: string,
  stored: Stored | null | undefined,
): asserts stored is Stored {
  assertOwnership(userId, field, [{ id, ownerId: stored?.ownerId }]);
}

/** An upsert skips an id that another user inserted after the ownership check. */
export function assertAllWritten(records: { id: string }[], writtenRows: { id: string }[]): void {
  const writtenIds = new Set(writtenRows.map(({ id }) => id));
  rejectRecords(
    'record_forbidden',
    'id: The record belongs to another user',
    records.filter(({ id }) => !writtenIds.has(id)),
  );
}
