import { ApiError, type ErrorCode } from '@ovoo/core';
import type { WireRequest, WireResponse } from './sendHttpRequest';

export interface FaultContext {
  request: WireRequest;
  /** Forwards the request to the server. */
  sendRequest: (overrides?: Partial<WireRequest>) => Promise<WireResponse>;
  /** The device counts as idle meanwhile. Rejects when the request times out or is aborted. */
  waitFor: <Result>(condition: Promise<Result>) => Promise<Result>;
}

export type FaultHandler = (context: FaultContext) => Promise<WireResponse>;

/** Answers without contacting the server. */
export function createResponseFault(
  status: number,
  body: string | object = '',
  headers: WireResponse['headers'] = {},
): FaultHandler {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return () => Promise.resolve({ status, headers, body: Buffer.from(text) });
}

export function createApiErrorFault(
  code: ErrorCode,
  headers?: WireResponse['headers'],
): FaultHandler {
  const body = new ApiError(code, `Injected ${code}`).toResponse();
  return createResponseFault(body.statusCode, body, headers);
}

const FAULT_HANDLERS = {
  timeout: ({ waitFor }) => waitFor(new Promise<never>(() => undefined)),
  lost_request: () => Promise.reject(new Error('The connection was reset before the request')),
  lost_response: async ({ sendRequest }) => {
    await sendRequest();
    throw new Error('The connection was reset before the response');
  },
  duplicate: async ({ sendRequest }) => {
    await sendRequest();
    return sendRequest();
  },
  server_error: createApiErrorFault('internal_error'),
  captive_portal: createResponseFault(200, '<!doctype html><title>Wi-Fi sign-in</title>'),
} satisfies Record<string, FaultHandler>;

export type NetworkFault = keyof typeof FAULT_HANDLERS | FaultHandler;

export function applyFault(fault: NetworkFault, context: FaultContext): Promise<WireResponse> {
  return (typeof fault === 'string' ? FAULT_HANDLERS[fault] : fault)(context);
}
