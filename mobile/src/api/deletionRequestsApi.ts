import {
  deletionRequestListSchema,
  deletionRequestSchema,
  type DeletionRequest,
  type NewDeletionRequest,
} from '@ovoo/core';
import type { ApiTransport } from './ApiTransport';

export interface DeletionRequestsApi {
  createDeletionRequest(
    request: NewDeletionRequest,
    signal?: AbortSignal,
  ): Promise<DeletionRequest>;
  listDeletionRequests(signal?: AbortSignal): Promise<DeletionRequest[]>;
}

export function createDeletionRequestsApi(transport: ApiTransport): DeletionRequestsApi {
  return {
    createDeletionRequest: (body, signal) =>
      transport.requestJson(
        { method: 'POST', path: '/deletion-requests', body, signal },
        deletionRequestSchema,
      ),
    async listDeletionRequests(signal) {
      const response = await transport.requestJson(
        { method: 'GET', path: '/deletion-requests', signal },
        deletionRequestListSchema,
      );
      return response.deletionRequests;
    },
  };
}
