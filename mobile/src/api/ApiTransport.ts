import type { ErrorCode } from '@ovoo/core';
import type { z } from 'zod';
import type {
  CancelTimer,
  DeviceServices,
  TransferRequest,
  TransferResponse,
  UploadRequest,
} from '../device';
import { sendAuthenticated, type Credentials } from './authentication';
import { throwNetworkError } from './errors';
import {
  createHttpClient,
  type HttpClient,
  type HttpClientOptions,
  type HttpRequest,
} from './httpClient';
import { createResponseError, parseResponse, type RawResponse } from './responses';
import { getTransferTimeoutMs, TRANSFER_IDLE_TIMEOUT_MS } from './timeouts';

/** The platform's downloader may expose only the status of an error response. */
const DOWNLOAD_ERROR_CODES: readonly ErrorCode[] = [
  'token_invalid',
  'record_forbidden',
  'record_not_found',
  'rate_limited',
  'service_unavailable',
];

export type ApiClientOptions = HttpClientOptions &
  Credentials &
  Pick<DeviceServices, 'fileTransfer' | 'timers'>;

interface JsonRequest extends Omit<HttpRequest, 'body' | 'headers'> {
  body?: object;
  isCompressed?: boolean;
}

export interface TransferFile {
  /** Absolute path of the upload's source or the download's destination. */
  filePath: string;
  /** The size of the file, which scales the timeout. */
  byteCount: number;
  onProgress?: (transferredBytes: number) => void;
}

/** Sends authenticated requests and validates their responses. */
export class ApiTransport {
  private readonly httpClient: HttpClient;

  constructor(private readonly options: ApiClientOptions) {
    this.httpClient = createHttpClient(options);
  }

  async requestJson<Body>(
    { body, isCompressed, ...request }: JsonRequest,
    responseSchema: z.ZodType<Body>,
  ): Promise<Body> {
    const json = body && JSON.stringify(body);
    const response = await sendAuthenticated(this.options, request.signal, headers =>
      this.httpClient.sendRequest({
        timeoutMs: getTransferTimeoutMs(json?.length ?? 0),
        ...request,
        body: json,
        headers: {
          ...headers,
          ...(json && { 'Content-Type': 'application/json' }),
          // React Native compresses a string body natively when this header is set.
          ...(isCompressed && { 'Content-Encoding': 'gzip' }),
        },
      }),
    );
    return parseResponse(response, responseSchema);
  }

  async uploadFile<Body>(
    { path, ...form }: { path: string } & Pick<UploadRequest, 'fields' | 'mimeType'>,
    file: TransferFile,
    responseSchema: z.ZodType<Body>,
    signal?: AbortSignal,
  ): Promise<Body> {
    const response = await this.transferFile(path, file, signal, request =>
      this.options.fileTransfer.uploadFile({ ...request, ...form }),
    );
    return parseResponse(response, responseSchema);
  }

  async downloadFile(path: string, file: TransferFile, signal?: AbortSignal): Promise<void> {
    const response = await this.transferFile(path, file, signal, request =>
      this.options.fileTransfer.downloadFile(request),
    );
    if (response.status === 200) return;
    throw createResponseError(response, response.body === '' ? DOWNLOAD_ERROR_CODES : undefined);
  }

  private transferFile(
    path: string,
    { filePath, byteCount, onProgress }: TransferFile,
    signal: AbortSignal | undefined,
    startTransfer: (request: TransferRequest) => Promise<TransferResponse>,
  ): Promise<RawResponse> {
    const { configuration, timers } = this.options;
    return sendAuthenticated(this.options, signal, async headers => {
      const controller = new AbortController();
      const abortTransfer = (): void => controller.abort();
      const startIdleTimer = (): CancelTimer =>
        timers.scheduleTimeout(abortTransfer, TRANSFER_IDLE_TIMEOUT_MS);
      let cancelIdleTimer = startIdleTimer();
      signal?.addEventListener('abort', abortTransfer);
      if (signal?.aborted) abortTransfer();
      try {
        return await startTransfer({
          url: configuration.apiUrl + path,
          headers,
          filePath,
          timeoutMs: getTransferTimeoutMs(byteCount),
          signal: controller.signal,
          onProgress: transferredBytes => {
            cancelIdleTimer();
            cancelIdleTimer = startIdleTimer();
            // An upload's count includes the multipart framing.
            onProgress?.(Math.min(transferredBytes, byteCount));
          },
        }).catch(throwNetworkError);
      } finally {
        cancelIdleTimer();
        signal?.removeEventListener('abort', abortTransfer);
      }
    });
  }
}
