import { userSchema, type Locale, type User } from '@ovoo/core';
import type { ApiTransport } from './ApiTransport';

export interface UsersApi {
  getCurrentUser(signal?: AbortSignal): Promise<User>;
  updateLocale(locale: Locale, signal?: AbortSignal): Promise<User>;
}

export function createUsersApi(transport: ApiTransport): UsersApi {
  return {
    getCurrentUser: signal =>
      transport.requestJson({ method: 'GET', path: '/me', signal }, userSchema),
    updateLocale: (locale, signal) =>
      transport.requestJson({ method: 'PATCH', path: '/me', body: { locale }, signal }, userSchema),
  };
}
