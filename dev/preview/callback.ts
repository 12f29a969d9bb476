import { AUTHORIZATION_CHANNEL_NAME } from './previewEnvironment';

// The hosted page's opener policy disconnects `window.opener`, so the response is broadcast.
new BroadcastChannel(AUTHORIZATION_CHANNEL_NAME).postMessage(location.search);
window.close();
