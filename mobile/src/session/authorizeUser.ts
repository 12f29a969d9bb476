import type { Locale, User } from '@ovoo/core';
import {
  createApiClient,
  hasErrorCode,
  HttpError,
  NetworkError,
  type OAuthApi,
  type TokenPair,
} from '../api';
import { isStorageFullError } from '../database/storageErrors';
import type { DeviceServices } from '../device';
import type { SessionNotice } from './sessionState';

export type AuthorizationDevice = Pick<
  DeviceServices,
  'authorizationBrowser' | 'configuration' | 'fileTransfer' | 'httpAdapter' | 'timers'
>;

/** Does not wait for the response. A session that is not revoked expires on the server. */
export function revokeInBackground(oauthApi: OAuthApi, tokens: TokenPair): void {
  oauthApi.revokeToken(tokens.refreshToken).catch(() => undefined);
}

/** Runs the authorization code flow. Resolves to null when the user closes the hosted page. */
export async function authorizeUser(
  device: AuthorizationDevice,
  oauthApi: OAuthApi,
  locale: Locale,
): Promise<{ user: User; tokens: TokenPair } | null> {
  const request = oauthApi.createAuthorizationRequest(locale);
  const grant = await device.authorizationBrowser.requestAuthorization(request);
  if (!grant) return null;
  const tokens = await oauthApi.exchangeCode(grant);
  const getAccessToken = (): Promise<string> => Promise.resolve(tokens.accessToken);
  const api = createApiClient({ ...device, getAccessToken, refreshAccessToken: getAccessToken });
  try {
    return { user: await api.getCurrentUser(), tokens };
  } catch (error) {
    revokeInBackground(oauthApi, tokens);
    throw error;
  }
}

export function getSignInNotice(error: unknown): SessionNotice {
  if (hasErrorCode(error, 'account_not_approved')) return 'not_approved';
  if (error instanceof NetworkError || (error instanceof HttpError && error.status >= 500)) {
    return 'connection_failed';
  }
  return isStorageFullError(error) ? 'storage_full' : 'sign_in_failed';
}
