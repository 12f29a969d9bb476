import {
  pointBatchResultSchema,
  pointPageSchema,
  type PointPage,
  type TrackPoint,
} from '@ovoo/core';
import { z } from 'zod';
import type { ApiTransport } from './ApiTransport';
import { NetworkError } from './errors';
import { getTransferTimeoutMs, LIST_TIMEOUT_MS } from './timeouts';

const MAX_COMPRESSED_POINT_BYTES = 60;
/** Bounds how long validation blocks taps and fixes, and how long storing blocks the recorder. */
const SUBPAGE_SIZE = 1_000;

const unvalidatedPageSchema = pointPageSchema.extend({ points: z.array(z.unknown()) });

function* validateSubpages({
  points,
  nextCursor,
}: z.infer<typeof unvalidatedPageSchema>): Generator<PointPage> {
  do {
    const subpage = pointPageSchema.safeParse({
      points: points.splice(0, SUBPAGE_SIZE),
      nextCursor,
    }).data;
    if (!subpage) throw new NetworkError('A point of the page does not match the response schema');
    yield points.length > 0
      ? { ...subpage, nextCursor: subpage.points.at(-1)?.id ?? null }
      : subpage;
  } while (points.length > 0);
}

export interface PointsApi {
  /** Resolves to the number of new rows. */
  pushPoints(points: readonly TrackPoint[], signal?: AbortSignal): Promise<number>;
  /**
   * `cursor` is the last id received, or null for the first page. The page is split into consecutive
   * subpages, each validated when it is read.
   */
  listPoints(
    projectId: string,
    cursor: string | null,
    signal?: AbortSignal,
  ): Promise<Iterable<PointPage>>;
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
      transport
        .requestJson(
          {
            method: 'GET',
            path: `/projects/${projectId}/points`,
            query: { cursor },
            timeoutMs: LIST_TIMEOUT_MS,
            signal,
          },
          unvalidatedPageSchema,
        )
        .then(validateSubpages),
  };
}
