import { ApiError, idSchema } from '@ovoo/core';
import type { Request } from 'express';
import { z } from 'zod';
import type { Account, AccountStore } from './AccountStore';
import { parseInput } from './parseInput';
import type { FakeServerSwitches } from './switches';
import { requireOwnRow, type Tables } from './tables';

const idParameterSchema = z.object({ id: idSchema });

export interface ServerState {
  accounts: AccountStore;
  tables: Tables;
  switches: FakeServerSwitches;
}

export function getUser({ accounts }: ServerState, request: Request): Account {
  return accounts.authenticateRequest(request.headers.authorization);
}

export function getIdParameter(request: Request): string {
  return parseInput(idParameterSchema, request.params).id;
}

export function getOwnProjectId(state: ServerState, request: Request): string {
  const projectId = getIdParameter(request);
  requireOwnRow(getUser(state, request).id, projectId, state.tables.projects.get(projectId));
  return projectId;
}

export function applyRejectionSwitches({ switches }: ServerState, records: { id: string }[]): void {
  const recordIds = records
    .map(record => record.id)
    .filter(id => switches.isRejecting || switches.rejectedRecordIds.includes(id));
  if (recordIds.length > 0) {
    throw new ApiError('validation_failed', "id: Rejected by the fake server's switch", recordIds);
  }
}
