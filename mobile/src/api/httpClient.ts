import axios from 'axios';
import type { DeviceServices } from '../device';
import { throwNetworkError } from './errors';
import type { RawResponse } from './responses';
import { REQUEST_TIMEOUT_MS } from './timeouts';

export type HttpClientOptions = Pick<DeviceServices, 'configuration' | 'httpAdapter'>;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | null | undefined>;
  headers?: Record<string, string>;
  body?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface HttpClient {
  /** Resolves for every HTTP status. Rejects only with `NetworkError`. */
  sendRequest(request: HttpRequest): Promise<RawResponse>;
}

export function createHttpClient({ configuration, httpAdapter }: HttpClientOptions): HttpClient {
  const instance = axios.create({
    baseURL: configuration.apiUrl,
    adapter: httpAdapter,
    headers: { Accept: 'application/json' },
    responseType: 'text',
    // The default transform would parse each serialized batch again to validate it.
    transformRequest: [],
    validateStatus: null,
  });

  return {
    async sendRequest({ path, query, body, timeoutMs = REQUEST_TIMEOUT_MS, ...options }) {
      const response = await instance
        .request<string>({ ...options, url: path, params: query, data: body, timeout: timeoutMs })
        .catch(throwNetworkError);
      const retryAfterSeconds = Number(response.headers['retry-after']);
      return {
        status: response.status,
        body: response.data,
        retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
      };
    },
  };
}
