import { createRoot } from 'react-dom/client';
import type { AuthorizationBrowser } from '../../../mobile/src/device';
import { createAuthorizationUrl } from '../../fakes/createAuthorizationUrl';
import { AUTHORIZATION_CHANNEL_NAME } from '../previewEnvironment';
import { SystemDialog } from './SystemDialog';

/**
 * Resolves to the redirect's parameters, or to null on cancellation. The hosted page's opener policy
 * makes an open popup report `closed`, so only the dialog's button can cancel.
 */
function waitForRedirect(url: string, state: string): Promise<URLSearchParams | null> {
  const channel = new BroadcastChannel(AUTHORIZATION_CHANNEL_NAME);
  const dialogRoot = createRoot(document.createElement('div'));
  const openPopup = (): unknown => window.open(url, '_blank', 'popup,width=420,height=760');

  return new Promise<URLSearchParams | null>(resolve => {
    channel.onmessage = (event: MessageEvent<string>) => {
      const parameters = new URLSearchParams(event.data);
      if (parameters.get('state') === state) resolve(parameters);
    };
    dialogRoot.render(
      <SystemDialog
        title="Sign-in window"
        languageCode="en"
        confirmLabel="Open again"
        cancelLabel="Cancel"
        onConfirm={openPopup}
        onCancel={() => resolve(null)}>
        Continue in the window that opened. The control panel lists the test logins.
      </SystemDialog>,
    );
    openPopup();
  }).finally(() => {
    channel.close();
    dialogRoot.unmount();
  });
}

export const authorizationBrowser: AuthorizationBrowser = {
  async requestAuthorization(request) {
    const { url, state, codeVerifier } = await createAuthorizationUrl(request);
    const parameters = await waitForRedirect(url, state);
    if (!parameters) return null;
    const code = parameters.get('code');
    if (!code) throw new Error(`Authorization failed with error=${parameters.get('error')}`);
    return { code, codeVerifier };
  },
};
