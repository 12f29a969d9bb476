import type { Unsubscribe } from './system';

export interface NetworkState {
  /** Whether a network interface is connected. True while the state is unknown. */
  isConnected(): boolean;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** Absolute path of the upload's source or the download's destination. */
  filePath: string;
  timeoutMs: number;
  signal?: AbortSignal;
  onProgress?: (transferredBytes: number) => void;
}

export interface UploadRequest extends TransferRequest {
  /** Multipart text fields, sent before the part named `file`. */
  fields: Record<string, string>;
  mimeType: string;
}

export interface TransferResponse {
  status: number;
  /** Response text. Empty for a download, unless the platform exposes an error response's body. */
  body: string;
}

/** Both methods resolve for every HTTP status and reject on a network error, timeout or abort. */
export interface FileTransfer {
  uploadFile(request: UploadRequest): Promise<TransferResponse>;
  /** A failed download can leave a partial file at `filePath`. */
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
}
