import { randomInt } from 'node:crypto';
import { MAX_BATCH_SIZE } from '@ovoo/core';
import { countBy, delay } from 'es-toolkit';
import { FileCleanupService } from '../../src/media/file-cleanup.service';
import { ApiClient } from '../api-client';
import { listMediaFiles, listReferencedFiles } from '../inspect-storage';
import { createJpeg } from '../record-factories';
import { startBackendProcess } from '../start-backend-process';
import { storePin, storeProject } from '../store-records';
import { useTestBackend } from '../use-test-backend';
import { waitUntil } from '../wait-until';
import { hashFile, WriteLoad } from './write-load';

const ROUND_COUNT = Number(process.env.KILL_ROUND_COUNT || 3);
const ROUND_TIMEOUT_MS = 60_000;
const MAX_FAULT_DELAY_MS = 200;

// The child processes take the writes. This backend shares their storage and reads the result.
const backend = useTestBackend();

/** Resolves at a random time after a new write of each kind has been acknowledged. */
async function waitForProgress({ writes }: WriteLoad) {
  const firstIndex = writes.length;
  await waitUntil(() => {
    const acknowledged = writes.slice(firstIndex).filter(write => write.status === 200);
    return new Set(acknowledged.map(write => write.kind)).size === 3;
  });
  await delay(randomInt(MAX_FAULT_DELAY_MS));
}

async function runRound(load: WriteLoad) {
  const child = await startBackendProcess(backend.configuration);
  const disconnection = load.runUntilDisconnected(new ApiClient(child.url, backend.client.account));
  try {
    await waitForProgress(load);
    expect(await backend.testDatabase.terminateConnections()).toBeGreaterThan(0);
    await waitForProgress(load);
  } finally {
    await child.kill();
    await disconnection;
  }
}

async function verifyPoints({ writes }: WriteLoad) {
  const { client, database } = backend;
  let totalCount = 0;
  for (const { ids, status } of writes.filter(write => write.kind === 'points')) {
    const storedCount = await database.execute(
      'SELECT FROM track_points WHERE owner_id = $1 AND id = ANY ($2)',
      [client.account.id, ids],
    );
    expect(status === 200 ? [MAX_BATCH_SIZE] : [0, MAX_BATCH_SIZE]).toContain(storedCount);
    totalCount += storedCount;
  }
  expect((await client.get('/projects')).body.projects).toMatchObject([{ pointCount: totalCount }]);
}

async function verifyFiles({ writes }: WriteLoad) {
  const deletions = new Map(
    writes.filter(write => write.kind === 'deletion').map(write => [write.ids[0], write]),
  );
  for (const { ids, fileHash, status } of writes.filter(write => write.kind === 'upload')) {
    const deletion = deletions.get(ids[0]);
    const download = await backend.client.get(`/media/${ids[0]}`);
    const allowedOutcomes = [
      ...(deletion?.status === 200 ? [] : [fileHash]),
      ...(status === 200 && !deletion ? [] : [404]),
    ];
    expect(allowedOutcomes).toContain(
      download.status === 200 ? hashFile(download.bytes) : download.status,
    );
  }

  const fileCleanup = backend.application.get(FileCleanupService);
  await fileCleanup.deletePendingFiles();
  await fileCleanup.removeOrphanedFiles(Infinity);
  expect(await listMediaFiles(backend.configuration.mediaDirectory)).toEqual(
    await listReferencedFiles(backend.database),
  );
}

test(
  `no acknowledged write is lost in ${ROUND_COUNT} rounds of terminated connections and SIGKILL`,
  async () => {
    const { client, database } = backend;
    const pin = await storePin(client, (await storeProject(client)).id);
    const load = new WriteLoad(pin, await createJpeg());

    for (let round = 0; round < ROUND_COUNT; round++) await runRound(load);
    // PostgreSQL completes a statement whose client was killed.
    await waitUntil(async () => {
      const activeCount = await database.execute(
        `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND backend_type = 'client backend' AND state <> 'idle'`,
      );
      return activeCount === 1;
    });

    expect(load.writes.length).toBeGreaterThan(0);
    expect(load.writes.filter(write => ![200, 503, undefined].includes(write.status))).toEqual([]);
    await verifyPoints(load);
    await verifyFiles(load);
    if (process.env.KILL_ROUND_COUNT) {
      console.table(
        countBy(load.writes, write => `${write.kind}: ${write.status ?? 'no response'}`),
      );
    }
  },
  ROUND_COUNT * ROUND_TIMEOUT_MS,
);
