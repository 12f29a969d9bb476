import { createRoot } from 'react-dom/client';
import { createApp } from '../../mobile/src/app/createApp';
import { createBrowserDeviceServices } from './device/createBrowserDeviceServices';
import './phone.css';

const { simulator } = window.parent;

if (simulator) {
  // The simulator outlives this document, so it must not keep this document's callbacks.
  simulator.detachApp();
  window.addEventListener('pagehide', () => simulator.detachApp());
  const { App } = createApp(createBrowserDeviceServices(simulator));
  createRoot(document.getElementById('root') as HTMLElement).render(<App />);
} else {
  location.replace('/');
}
