import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

export interface WireRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: Buffer | string;
}

export interface WireResponse {
  status: number;
  headers: http.IncomingHttpHeaders;
  body: Buffer;
}

/** Follows no redirect. axios has no Node adapter under React Native's Jest preset. */
export async function sendHttpRequest(request: WireRequest): Promise<WireResponse> {
  const { method, url } = request;
  const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
    const headers = { 'Accept-Encoding': 'gzip', ...request.headers };
    http.request(url, { method, headers }, resolve).on('error', reject).end(request.body);
  });
  const { statusCode: status = 0, headers } = response;
  const body = await buffer(response);
  return {
    status,
    headers,
    body: headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body,
  };
}
