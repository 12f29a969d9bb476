import type { AxiosAdapter } from 'axios';

/**
 * Compresses a string body that has `Content-Encoding: gzip`, as React Native's networking module
 * does. It uses only web APIs, so it runs in Node and in a browser.
 */
export function createGzipAdapter(adapter: AxiosAdapter): AxiosAdapter {
  return async config => {
    const body: unknown = config.data;
    if (typeof body !== 'string' || config.headers.get('Content-Encoding') !== 'gzip') {
      return adapter(config);
    }
    const stream = new Blob([body]).stream().pipeThrough(new CompressionStream('gzip'));
    return adapter({ ...config, data: await new Response(stream).arrayBuffer() });
  };
}
