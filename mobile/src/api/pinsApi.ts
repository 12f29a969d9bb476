import { pinBatchSchema, pinListSchema, type PinList, type PinVersion } from '@ovoo/core';
import type { ApiTransport } from './ApiTransport';
import { LIST_TIMEOUT_MS } from './timeouts';

export interface PinsApi {
  /** Resolves to the stored versions. */
  pushPins(pins: readonly PinVersion[], signal?: AbortSignal): Promise<PinVersion[]>;
  listPins(projectId: string, signal?: AbortSignal): Promise<PinList>;
}

export function createPinsApi(transport: ApiTransport): PinsApi {
  return {
    async pushPins(pins, signal) {
      const response = await transport.requestJson(
        { method: 'POST', path: '/sync/pins', body: { pins }, isCompressed: true, signal },
        pinBatchSchema,
      );
      return response.pins;
    },
    listPins: (projectId, signal) =>
      transport.requestJson(
        { method: 'GET', path: `/projects/${projectId}/pins`, timeoutMs: LIST_TIMEOUT_MS, signal },
        pinListSchema,
      ),
  };
}
