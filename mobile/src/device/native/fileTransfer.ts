import * as fs from '@dr.pogodin/react-native-fs';
import axios from 'axios';
import type { FileTransfer, TransferRequest, TransferResponse, UploadRequest } from '../network';
import { convertPathToUri } from './fileUri';

const PROGRESS_INTERVAL_MS = 500;
/** Ends a download that receives no byte for this long. The library's defaults are 5 s and 15 s. */
const IDLE_TIMEOUT_MS = 60_000;

/**
 * Uses React Native's own multipart support. On Android, `uploadFiles` of react-native-fs has no
 * timeout, ignores `stopUpload`, and corrupts non-ASCII field values.
 */
async function uploadFile(request: UploadRequest): Promise<TransferResponse> {
  const form = new FormData();
  Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', {
    uri: convertPathToUri(request.filePath),
    name: 'file',
    type: request.mimeType,
  });
  const response = await axios.post<string>(request.url, form, {
    adapter: 'xhr',
    // Without this header, axios sends a URL-encoded content type, which Android rejects.
    headers: { ...request.headers, 'Content-Type': 'multipart/form-data' },
    timeout: request.timeoutMs,
    signal: request.signal,
    responseType: 'text',
    validateStatus: () => true,
    onUploadProgress: event => request.onProgress?.(event.loaded),
  });
  return { status: response.status, body: response.data };
}

function downloadFile(request: TransferRequest): Promise<TransferResponse> {
  const { signal, timeoutMs } = request;
  return new Promise((resolve, reject) => {
    if (signal?.aborted) throw new Error('The download was aborted');
    const { jobId, promise } = fs.downloadFile({
      fromUrl: request.url,
      toFile: request.filePath,
      headers: request.headers,
      cacheable: false,
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
      backgroundTimeout: timeoutMs,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten }) => request.onProgress?.(bytesWritten),
      // On iOS, an interrupted download with resume data calls this and never settles `promise`.
      resumable: () => stopDownload('was interrupted'),
    });
    const timerId = setTimeout(() => stopDownload(`exceeded timeoutMs ${timeoutMs}`), timeoutMs);
    signal?.addEventListener('abort', handleAbort);
    promise
      .finally(removeListeners)
      .then(({ statusCode, body }) => resolve({ status: statusCode, body: body ?? '' }), reject);

    function handleAbort(): void {
      stopDownload('was aborted');
    }
    function stopDownload(cause: string): void {
      removeListeners();
      fs.stopDownload(jobId);
      reject(new Error(`The download ${cause}`));
    }
    function removeListeners(): void {
      clearTimeout(timerId);
      signal?.removeEventListener('abort', handleAbort);
    }
  });
}

export const fileTransfer: FileTransfer = { uploadFile, downloadFile };
