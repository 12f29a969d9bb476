import { authorize } from 'react-native-app-auth';
import type { AuthorizationBrowser } from '../authorization';

/**
 * The library has no error code for cancellation. Android has two fixed messages; iOS localizes
 * the text around the error domain and AppAuth's code -3.
 */
const CANCELLATION_MESSAGE_PATTERN =
  /User cancelled flow|Data intent is null|org\.openid\.appauth\.general\D*-3\b/;

export const authorizationBrowser: AuthorizationBrowser = {
  async requestAuthorization({ clientId, redirectUri, locale, ...serviceConfiguration }) {
    try {
      const { authorizationCode, codeVerifier } = await authorize({
        serviceConfiguration,
        clientId,
        redirectUrl: redirectUri,
        scopes: [],
        additionalParameters: { ui_locales: locale },
        usePKCE: true,
        useNonce: false,
        skipCodeExchange: true,
        // An ephemeral session shares no cookies with Safari, so iOS shows no consent prompt.
        iosPrefersEphemeralSession: true,
      });
      if (!codeVerifier) throw new Error('The authorization result has no codeVerifier');
      return { code: authorizationCode, codeVerifier };
    } catch (error) {
      if (error instanceof Error && CANCELLATION_MESSAGE_PATTERN.test(error.message)) return null;
      throw error;
    }
  },
};
