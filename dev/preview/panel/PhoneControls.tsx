import { retry } from 'es-toolkit';
import { clear as clearStoredFiles } from 'idb-keyval';
import type { ReactElement } from 'react';
import { TOKEN_STORAGE_KEY } from '../device/systemServices';
import type { Simulator } from '../simulator/Simulator';
import { useSimulator, useSystemState } from '../simulator/simulatorHooks';
import { Switch, useSettingControl } from './controls';

const ERASE_PROMPT = 'Erase the app’s data on this phone? Records that have not synced are lost.';

async function eraseAppData(simulator: Simulator): Promise<void> {
  simulator.system.updateState({ processId: null, notifications: {} });
  simulator.scheduledNotifications.clear();
  const rootDirectory = await navigator.storage.getDirectory();
  // The SQLite worker keeps its files locked for a moment after the app's iframe is removed.
  await retry(
    async () => {
      for await (const name of rootDirectory.keys()) {
        await rootDirectory.removeEntry(name, { recursive: true });
      }
    },
    { retries: 50, delay: 100 },
  );
  await clearStoredFiles();
  localStorage.removeItem(TOKEN_STORAGE_KEY);
  simulator.restartApp();
}

export function PhoneControls(): ReactElement {
  const simulator = useSimulator();
  const { foregroundScreen } = useSystemState();
  return (
    <>
      <Switch label="Offline" {...useSettingControl('isOffline')} />
      <Switch
        label="Background (screen locked)"
        value={foregroundScreen !== 'app'}
        onChange={isLocked =>
          simulator.system.updateState({ foregroundScreen: isLocked ? 'lockScreen' : 'app' })
        }
      />
      <div className="actions">
        <button onClick={() => simulator.restartApp()}>Restart app</button>
        <button onClick={() => confirm(ERASE_PROMPT) && void eraseAppData(simulator)}>
          Erase app data
        </button>
      </div>
    </>
  );
}
