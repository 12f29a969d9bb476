import { hash } from '@node-rs/argon2';
import { cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  startTestBackend,
  type AccountOptions,
  type TestBackend,
} from '../../backend/test/start-test-backend';
import { FileCleanupService } from '../../backend/src/media/file-cleanup.service';
import { RouteLengthsService } from '../../backend/src/points/route-lengths.service';

interface Table {
  name: string;
  columns: string;
}

export interface ServerBackup {
  rowsJson: string;
  fileDirectory: string;
}

/** Foreign keys are checked at the end of a statement, so the order of `statements` is irrelevant. */
function combineStatements(statements: string[]) {
  return `WITH ${statements.map((text, index) => `step_${index} AS (${text})`).join()} SELECT`;
}

/** The real backend on PostgreSQL, with a backup that takes milliseconds to restore. */
export class SimulatedServer {
  private readonly fileDirectory: string;

  private constructor(
    readonly backend: TestBackend,
    private readonly tables: Table[],
  ) {
    this.fileDirectory = path.join(backend.configuration.mediaDirectory, 'projects');
  }

  static async start() {
    const backend = await startTestBackend();
    // A real restore stops the backend first, so no periodic task can run during it.
    await backend.application.get(FileCleanupService).beforeApplicationShutdown();
    await backend.application.get(RouteLengthsService).beforeApplicationShutdown();
    const tables = await backend.database.queryRows<Table>(
      `SELECT table_name AS name, string_agg(quote_ident(column_name), ',') AS columns
       FROM information_schema.columns
       WHERE table_schema = 'public' AND is_generated = 'NEVER' GROUP BY table_name`,
    );
    return new SimulatedServer(backend, tables);
  }

  /** The password hash has Argon2's minimum cost, because a scenario signs in several times. */
  async createAccount(options?: AccountOptions) {
    const account = await this.backend.createAccount(options);
    await this.backend.database.execute('UPDATE users SET password_hash = $1 WHERE id = $2', [
      await hash(account.password, { memoryCost: 8, timeCost: 1 }),
      account.id,
    ]);
    return account;
  }

  countStoredFiles() {
    const entries = readdirSync(this.fileDirectory, { recursive: true, withFileTypes: true });
    return entries.filter(entry => entry.isFile()).length;
  }

  /** Copies every table, sessions included, and every stored file. */
  async createBackup(): Promise<ServerBackup> {
    const members = this.tables.map(
      ({ name }) => `'${name}', (SELECT json_agg(${name}) FROM ${name})`,
    );
    const [{ rowsJson }] = await this.backend.database.queryRows<{ rowsJson: string }>(
      `SELECT json_build_object(${members.join()})::text AS "rowsJson"`,
    );
    const fileDirectory = mkdtempSync(`${this.fileDirectory}-backup-`);
    cpSync(this.fileDirectory, fileDirectory, { recursive: true });
    return { rowsJson, fileDirectory };
  }

  async restoreBackup({ rowsJson, fileDirectory }: ServerBackup) {
    const deletions = this.tables.map(({ name }) => `DELETE FROM ${name}`);
    const insertions = this.tables.map(
      ({ name, columns }) => `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
        SELECT ${columns} FROM json_populate_recordset(NULL::${name}, ($1::json ->> '${name}')::json)`,
    );
    await this.backend.database.runTransaction(async transaction => {
      await transaction.execute(combineStatements(deletions));
      await transaction.execute(combineStatements(insertions), [rowsJson]);
    });
    rmSync(this.fileDirectory, { recursive: true });
    cpSync(fileDirectory, this.fileDirectory, { recursive: true });
  }
}

/** Starts one server for the test file. `resetServer` empties its database and media directory. */
export function setUpSimulatedServer() {
  let server: SimulatedServer;
  let emptyBackup: ServerBackup;
  beforeAll(async () => {
    server = await SimulatedServer.start();
    emptyBackup = await server.createBackup();
  });
  afterAll(() => server?.backend.dispose());
  return {
    async resetServer() {
      await server.restoreBackup(emptyBackup);
      return server;
    },
  };
}
