import { OAUTH_REDIRECT_URI } from '@ovoo/core';
import { trimEnd } from 'es-toolkit';
import Config from 'react-native-config';
import { getVersion } from 'react-native-device-info';
import type { Configuration } from '../system';

export interface NativeConfiguration extends Configuration {
  mapboxAccessToken: string | null;
  sentryDsn: string | null;
}

/** Reads the values that the native build copied from `mobile/.env`. */
export function readConfiguration(): NativeConfiguration {
  const apiUrl = Config.API_URL?.trim();
  if (!apiUrl) throw new Error('API_URL is not set: add it to mobile/.env and rebuild the app');
  return {
    apiUrl: trimEnd(apiUrl, '/'),
    oauthRedirectUri: OAUTH_REDIRECT_URI,
    appVersion: getVersion(),
    mapboxAccessToken: Config.MAPBOX_ACCESS_TOKEN?.trim() || null,
    sentryDsn: Config.SENTRY_DSN?.trim() || null,
  };
}
