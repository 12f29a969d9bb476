import type { DeletionRequestItem } from '../database/deletionRequestRepository';
import { baseApi, createQueryFn } from './baseApi';
import type { UserServices } from './services';

export type FailedRecord = Awaited<ReturnType<UserServices['sync']['listFailedRecords']>>[number];

export const { useListFailedRecordsQuery, useListDeletionRequestsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listFailedRecords: build.query<FailedRecord[], void>({
      queryFn: createQueryFn(({ sync }) => sync.listFailedRecords()),
      providesTags: ['syncOps', 'projects'],
    }),
    listDeletionRequests: build.query<DeletionRequestItem[], void>({
      queryFn: createQueryFn(({ deletionRequests }) => deletionRequests.listDeletionRequests()),
      providesTags: ['deletionRequests', 'syncOps'],
    }),
  }),
});
