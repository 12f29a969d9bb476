import type { ApiClient, TransferFile } from '../api';
import { sendRequest, type SyncCycle } from './syncCycle';

/** Runs an upload or download and publishes its progress in the sync status. */
export async function transferFile(
  cycle: SyncCycle,
  recordId: string,
  file: Omit<TransferFile, 'onProgress'>,
  callApi: (api: ApiClient, file: TransferFile, signal: AbortSignal) => Promise<unknown>,
): Promise<void> {
  const onProgress = (transferredBytes: number): void =>
    cycle.updateStatus({ transfer: { recordId, transferredBytes, totalBytes: file.byteCount } });
  onProgress(0);
  try {
    await sendRequest(cycle, (api, signal) => callApi(api, { ...file, onProgress }, signal));
  } finally {
    cycle.updateStatus({ transfer: null });
  }
}
