import type { Locale } from '@ovoo/core';

/** One item in the platform keystore. */
export interface TokenStorage {
  /** Resolves to null when no item exists. Rejects when the keystore is unavailable. */
  readItem(): Promise<string | null>;
  writeItem(value: string): Promise<void>;
  deleteItem(): Promise<void>;
}

export interface AuthorizationRequest {
  authorizationEndpoint: string;
  tokenEndpoint: string;
  clientId: string;
  redirectUri: string;
  locale: Locale;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
}

export interface AuthorizationBrowser {
  /** Opens the hosted page with `state` and an S256 challenge. Resolves to null on cancellation. */
  requestAuthorization(request: AuthorizationRequest): Promise<AuthorizationGrant | null>;
}
