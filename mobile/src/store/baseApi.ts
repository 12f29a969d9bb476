import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { ChangeTopic } from '../database/Database';
import { captureError, type SerializedAppError } from './errorCodes';
import type { UserServices } from './services';

const TAG_TYPES: ChangeTopic[] = [
  'projects',
  'pins',
  'photos',
  'documents',
  'deletionRequests',
  'syncOps',
  'pointQueue',
  'recordQueue',
  'fileDeletionQueue',
];

/**
 * Caches reads of the local database. Invalidation waits for every pending endpoint, so an endpoint
 * must never wait for the network or for the user.
 */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<SerializedAppError>(),
  tagTypes: TAG_TYPES,
  endpoints: () => ({}),
});

type QueryResult<Result> = { data: Result } | { error: SerializedAppError };

export function createQueryFn<Result, Argument>(
  readData: (services: UserServices, argument: Argument) => Promise<Result>,
): (argument: Argument, api: BaseQueryApi) => Promise<QueryResult<Result>> {
  return async (argument, { extra }) => {
    const services = extra as UserServices;
    try {
      return { data: await readData(services, argument) };
    } catch (error) {
      return { error: captureError(error, services.device.crashReporter) };
    }
  };
}
