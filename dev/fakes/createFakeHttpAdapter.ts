import axios, { type AxiosAdapter } from 'axios';
import { gzipSync } from 'node:zlib';
import { createGzipAdapter } from './createGzipAdapter';
import type { FakeNetwork } from './FakeNetwork';

/** Resolves for every status, as the app's `validateStatus: null` requests. */
export function createFakeHttpAdapter(network: FakeNetwork): AxiosAdapter {
  return config => {
    const sendEncodedBody: AxiosAdapter = async ({ data }) => {
      const { status, headers, body } = await network.sendRequest({
        method: config.method?.toUpperCase() ?? 'GET',
        url: axios.getUri(config),
        headers: config.headers.toJSON(true),
        body: data as string | Buffer | undefined,
        bodyText: config.data as string | undefined,
        timeoutMs: config.timeout || Infinity,
        signal: config.signal as AbortSignal | undefined,
      });
      return { status, statusText: '', headers, data: body.toString(), config };
    };
    return createGzipAdapter(sendEncodedBody, gzipSync)(config);
  };
}
