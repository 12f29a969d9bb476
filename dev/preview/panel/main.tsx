import { createRoot } from 'react-dom/client';
import { PhoneFrame } from '../frame/PhoneFrame';
import { ENVIRONMENT_PATH, type PreviewEnvironment } from '../previewEnvironment';
import { loadSettings } from '../simulator/settings';
import { Simulator, TICK_INTERVAL_MS } from '../simulator/Simulator';
import { SimulatorContext } from '../simulator/simulatorHooks';
import { ControlPanel } from './ControlPanel';
import './panel.css';

const LOCK_NAME = 'ovoo-preview';
const LOCK_NOTICE_DELAY_MS = 500;

const root = createRoot(document.getElementById('root') as HTMLElement);

const noticeTimeoutId = setTimeout(() => {
  root.render(
    <main className="card notice">
      <h1>The preview is open in another tab</h1>
      <p>Only one tab can open the phone’s database. Close the other tab and this one starts.</p>
      <p>For a second phone, use a private window or another browser profile.</p>
    </main>,
  );
}, LOCK_NOTICE_DELAY_MS);

void navigator.locks.request(LOCK_NAME, async () => {
  clearTimeout(noticeTimeoutId);
  const environment = (await (await fetch(ENVIRONMENT_PATH)).json()) as PreviewEnvironment;
  const simulator = new Simulator(environment, loadSettings());
  window.simulator = simulator;
  setInterval(() => simulator.processTick(), TICK_INTERVAL_MS);
  root.render(
    <SimulatorContext value={simulator}>
      <PhoneFrame />
      <ControlPanel />
    </SimulatorContext>,
  );
  // Holds the lock until the page closes.
  await new Promise(() => undefined);
});
