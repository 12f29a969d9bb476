import assert from 'node:assert';
import { inspect } from 'node:util';
import { RECORD_KINDS } from './ReferenceModel';
import type { Simulation } from './Simulation';

interface Version {
  id: string;
  projectId?: string;
  updatedAt?: string | null;
  deleted?: boolean;
}

/**
 * A phone that shows no pending record holds nothing that the server lacks. Without this check, the
 * repair that follows a pull would hide an early acknowledgement. A restore voids the invariant.
 */
export async function checkAcknowledgements({ phones, restoreCount, server }: Simulation) {
  const syncedPhones = phones.filter(
    phone => phone.getSignedInReplica() && phone.user.sync.getStatus().pendingCount === 0,
  );
  if (restoreCount > 0 || syncedPhones.length === 0) return;
  const rows = await server.backend.database.queryRows<Version>(
    `SELECT id, updated_at AS "updatedAt", deleted FROM projects
     UNION ALL SELECT id, updated_at, deleted FROM pins
     UNION ALL SELECT id, NULL, deleted FROM media
     UNION ALL SELECT id, NULL, false FROM track_points
     UNION ALL SELECT id, NULL, false FROM deletion_requests`,
  );
  const rowsById = new Map(rows.map(row => [row.id, row]));

  function isOnServer({ id, projectId = '', updatedAt }: Version) {
    const row = rowsById.get(id);
    if (row?.deleted || rowsById.get(projectId)?.deleted) return true;
    return row !== undefined && (row.updatedAt ?? '') >= (updatedAt ?? '');
  }

  for (const phone of syncedPhones) {
    const records = RECORD_KINDS.flatMap(kind => phone.getSignedInReplica()!.listRecords(kind));
    const missingRecord = records.find(record => !isOnServer(record));
    assert(!missingRecord, `pendingCount is 0, but the server lacks ${inspect(missingRecord)}`);
  }
}
