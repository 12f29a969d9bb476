import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
  UploadRequest,
} from '../../mobile/src/device';
import type { FakeFileSystem } from './FakeFileSystem';
import type { FakeNetwork } from './FakeNetwork';
import type { FakeProcess } from './FakeProcess';

/** Belongs to one process, so a download that outlives a kill writes nothing. */
export class FakeFileTransfer implements FileTransfer {
  constructor(
    private readonly network: FakeNetwork,
    private readonly fileSystem: FakeFileSystem,
    private readonly process: FakeProcess,
  ) {}

  async uploadFile(request: UploadRequest): Promise<TransferResponse> {
    const bytes = Buffer.from(this.fileSystem.readBytes(request.filePath));
    const form = new FormData();
    for (const [name, value] of Object.entries(request.fields)) form.append(name, value);
    form.append('file', new Blob([bytes], { type: request.mimeType }), 'file');
    const encodedForm = new Response(form);
    const body = Buffer.from(await encodedForm.arrayBuffer());
    request.onProgress?.(Math.floor(bytes.length / 2));
    const response = await this.network.sendRequest({
      ...request,
      method: 'POST',
      headers: { ...request.headers, ...Object.fromEntries(encodedForm.headers) },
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
