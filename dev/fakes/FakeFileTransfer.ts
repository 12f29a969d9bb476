import { randomUUID } from 'node:crypto';
import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
  UploadRequest,
} from '../../mobile/src/device';
import type { FakeFileSystem } from './FakeFileSystem';
import type { FakeNetwork } from './FakeNetwork';
import type { FakeProcess } from './FakeProcess';

/** Node's `FormData` is unavailable under `--jitless`, which the benchmarks use. */
function encodeMultipart(request: UploadRequest, fileBytes: Uint8Array, boundary: string): Buffer {
  const partHeader = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const parts = [
    ...Object.entries(request.fields).map(
      ([name, value]) => `${partHeader}"${name}"\r\n\r\n${value}\r\n`,
    ),
    `${partHeader}"file"; filename="file"\r\nContent-Type: ${request.mimeType}\r\n\r\n`,
  ];
  return Buffer.concat([
    Buffer.from(parts.join('')),
    fileBytes,
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
}

/** Belongs to one process, so a download that outlives a kill writes nothing. */
export class FakeFileTransfer implements FileTransfer {
  constructor(
    private readonly network: FakeNetwork,
    private readonly fileSystem: FakeFileSystem,
    private readonly process: FakeProcess,
  ) {}

  async uploadFile(request: UploadRequest): Promise<TransferResponse> {
    const bytes = this.fileSystem.readBytes(request.filePath);
    const boundary = randomUUID();
    const body = encodeMultipart(request, bytes, boundary);
    request.onProgress?.(Math.floor(bytes.length / 2));
    const response = await this.network.sendRequest({
      ...request,
      method: 'POST',
      headers: { ...request.headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` },
      body,
      bodyText: JSON.stringify(request.fields),
    });
    request.onProgress?.(body.length);
    return { status: response.status, body: response.body.toString() };
  }

  /** Like the native downloader, it hides an error's body and leaves a file behind on failure. */
  async downloadFile(request: TransferRequest): Promise<TransferResponse> {
    this.fileSystem.writeBytes(request.filePath, new Uint8Array());
    const { status, body } = await this.network.sendRequest({ ...request, method: 'GET' });
    if (status === 200 && !this.process.isKilled) {
      this.fileSystem.writeBytes(request.filePath, body);
      request.onProgress?.(body.length);
    }
    return { status, body: '' };
  }
}
