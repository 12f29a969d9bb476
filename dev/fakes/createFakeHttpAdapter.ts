import axios, { type AxiosAdapter } from 'axios';
import { createGzipAdapter } from './createGzipAdapter';
import type { FakeNetwork } from './FakeNetwork';

/** Resolves for every status, as the app's `validateStatus: null` requests. */
export function createFakeHttpAdapter(network: FakeNetwork): AxiosAdapter {
  return config =>
    createGzipAdapter(async compressedConfig => {
      const body = compressedConfig.data as string | ArrayBuffer | undefined;
      const response = await network.sendRequest({
        method: config.method?.toUpperCase() ?? 'GET',
        url: axios.getUri(config),
        headers: config.headers.toJSON(true),
        body: typeof body === 'object' ? Buffer.from(body) : body,
        bodyText: config.data as string | undefined,
        timeoutMs: config.timeout || Infinity,
        signal: config.signal as AbortSignal | undefined,
      });
      const { status, headers } = response;
      return { status, statusText: '', headers, data: response.body.toString(), config };
    })(config);
}
