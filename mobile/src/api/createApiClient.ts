import { ApiTransport, type ApiClientOptions } from './ApiTransport';
import { createDeletionRequestsApi, type DeletionRequestsApi } from './deletionRequestsApi';
import { createDocumentsApi, type DocumentsApi } from './documentsApi';
import { createMediaApi, type MediaApi } from './mediaApi';
import { createPinsApi, type PinsApi } from './pinsApi';
import { createPointsApi, type PointsApi } from './pointsApi';
import { createProjectsApi, type ProjectsApi } from './projectsApi';
import { createUsersApi, type UsersApi } from './usersApi';

/** A method rejects with `NetworkError`, `HttpError` or the error of an unreadable keystore. */
export type ApiClient = UsersApi &
  ProjectsApi &
  PointsApi &
  PinsApi &
  MediaApi &
  DocumentsApi &
  DeletionRequestsApi;

export function createApiClient(options: ApiClientOptions): ApiClient {
  const transport = new ApiTransport(options);
  return {
    ...createUsersApi(transport),
    ...createProjectsApi(transport),
    ...createPointsApi(transport),
    ...createPinsApi(transport),
    ...createMediaApi(transport),
    ...createDocumentsApi(transport),
    ...createDeletionRequestsApi(transport),
  };
}
