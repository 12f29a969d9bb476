import {
  pointBatchResultSchema,
  pointPageSchema,
  type PointPage,
  type TrackPoint,
} from '@ovoo/core';
import type { ApiTransport } from './ApiTransport';
import { getTransferTimeoutMs, LIST_TIMEOUT_MS } from './timeouts';

const MAX_COMPRESSED_POINT_BYTES = 60;

export interface PointsApi {
  /** Resolves to the number of new rows. */
  pushPoints(points: readonly TrackPoint[], signal?: AbortSignal): Promise<number>;
  /** `cursor` is the last id received, or null for the first page. */
  listPoints(projectId: string, cursor: string | null, signal?: AbortSignal): Promise<PointPage>;
}

export function createPointsApi(transport: ApiTransport): PointsApi {
  return {
    async pushPoints(points, signal) {
      const response = await transport.requestJson(
        {
          method: 'POST',
          path: '/sync/points',
          body: { points },
          isCompressed: true,
          timeoutMs: getTransferTimeoutMs(points.length * MAX_COMPRESSED_POINT_BYTES),
          signal,
        },
        pointBatchResultSchema,
      );
      return response.insertedCount;
    },
    listPoints: (projectId, cursor, signal) =>
      transport.requestJson(
        {
          method: 'GET',
          path: `/projects/${projectId}/points`,
          query: { cursor },
          timeoutMs: LIST_TIMEOUT_MS,
          signal,
        },
        pointPageSchema,
      ),
  };
}
