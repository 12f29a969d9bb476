import type { DocumentItem } from '../media/DocumentService';
import { baseApi, createQueryFn } from './baseApi';

export const { useListDocumentsQuery, useGetDocumentQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listDocuments: build.query<DocumentItem[], string>({
      queryFn: createQueryFn(({ documents }, projectId) => documents.listDocuments(projectId)),
      providesTags: ['documents', 'syncOps'],
    }),
    getDocument: build.query<DocumentItem | null, string>({
      queryFn: createQueryFn(({ documents }, documentId) => documents.findDocument(documentId)),
      providesTags: ['documents'],
    }),
  }),
});
