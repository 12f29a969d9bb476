export type { ApiClientOptions, TransferFile } from './ApiTransport';
export type { Credentials } from './authentication';
export { createApiClient, type ApiClient } from './createApiClient';
export { hasErrorCode, HttpError, NetworkError, throwNetworkError } from './errors';
export { createOAuthApi, type OAuthApi, type TokenPair } from './oauthApi';
export { parseJson } from './responses';
