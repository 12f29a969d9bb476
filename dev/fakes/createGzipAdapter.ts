import type { AxiosAdapter } from 'axios';

function compressWithWebStreams(text: string): Promise<ArrayBuffer> {
  const stream = new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'));
  return new Response(stream).arrayBuffer();
}

/** Compresses a string body that has `Content-Encoding: gzip`, as React Native's networking does. */
export function createGzipAdapter(
  adapter: AxiosAdapter,
  compressText: (text: string) => Uint8Array | Promise<ArrayBuffer> = compressWithWebStreams,
): AxiosAdapter {
  return async config => {
    const body: unknown = config.data;
    if (typeof body !== 'string' || config.headers.get('Content-Encoding') !== 'gzip') {
      return adapter(config);
    }
    return adapter({ ...config, data: await compressText(body) });
  };
}
