import type { DeletionRequestItem } from '../database/deletionRequestRepository';
import type { FailedRecord } from '../database/syncFailureRepository';
import { baseApi, createQueryFn } from './baseApi';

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
