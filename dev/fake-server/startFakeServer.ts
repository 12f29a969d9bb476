import type {
  DocumentVersion,
  ListedProject,
  PhotoVersion,
  PinVersion,
  TrackPoint,
} from '@ovoo/core';
import { cloneDeep } from 'es-toolkit';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { AccountStore, type Account } from './AccountStore';
import { createFakeApplication, type FakeApplicationOptions } from './createFakeApplication';
import { completeDeletionRequests } from './deletionRequestRecords';
import { listDocuments, listPhotos } from './mediaRecords';
import { listPins } from './pinRecords';
import { listPoints } from './pointRecords';
import { listProjects } from './projectRecords';
import type { ServerState } from './serverState';
import { createDefaultSwitches } from './switches';
import { createTables, type Tables } from './tables';

export interface FakeServerOptions extends FakeApplicationOptions {
  /** Defaults to an ephemeral port. */
  port?: number;
  users?: Partial<Account>[];
}

/** Its lists include tombstones. */
export interface FakeServer extends ServerState {
  url: string;
  listProjects(ownerId: string): ListedProject[];
  listPoints(projectId: string): TrackPoint[];
  listPins(projectId: string): PinVersion[];
  listPhotos(projectId: string): PhotoVersion[];
  listDocuments(projectId: string): DocumentVersion[];
  completeDeletionRequests(userId: string): void;
  createBackup(): Tables;
  restoreBackup(backup: Tables): void;
  close(): Promise<void>;
}

/** Serves the API from memory, on the loopback interface. */
export async function startFakeServer(options: FakeServerOptions = {}): Promise<FakeServer> {
  const tables = createTables();
  const state = { accounts: new AccountStore(), tables, switches: createDefaultSwitches() };
  options.users?.forEach(user => state.accounts.createAccount(user));
  const server = createFakeApplication(state, options).listen(options.port ?? 0, '127.0.0.1');
  // An idle timeout could close a connection just as a client on a loaded machine reuses it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');

  return {
    ...state,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    listProjects: ownerId => listProjects(tables, ownerId),
    listPoints: projectId => listPoints(tables, projectId),
    listPins: projectId => listPins(tables, projectId),
    listPhotos: projectId => listPhotos(tables, projectId),
    listDocuments: projectId => listDocuments(tables, projectId),
    completeDeletionRequests: userId => completeDeletionRequests(tables, userId),
    createBackup: () => cloneDeep(tables),
    restoreBackup: backup => void Object.assign(tables, cloneDeep(backup)),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
