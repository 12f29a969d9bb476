import axios from 'axios';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import type { FakeServerSwitches } from '../../fake-server/switches';
import { useSimulator } from '../simulator/simulatorHooks';
import { Select, Switch } from './controls';

const DELAYS_MS = [0, 600, 3_000, 120_000];

export function FakeServerControls(): ReactElement {
  const url = `${useSimulator().environment.apiUrl}/dev/switches`;
  const [switches, setSwitches] = useState<FakeServerSwitches>();
  const [errorMessage, setErrorMessage] = useState('');

  const updateSwitches = useCallback(
    (changes: Partial<FakeServerSwitches>) => {
      setErrorMessage('');
      setSwitches(currentSwitches => currentSwitches && { ...currentSwitches, ...changes });
      axios.patch<FakeServerSwitches>(url, changes).then(
        response => setSwitches(response.data),
        (error: Error) => setErrorMessage(`PATCH ${url} failed: ${error.message}`),
      );
    },
    [url],
  );
  useEffect(() => updateSwitches({}), [updateSwitches]);

  return (
    <>
      {switches && (
        <>
          <Select
            label="Response delay"
            value={switches.delayMs}
            options={DELAYS_MS.map(delayMs => [delayMs, `${delayMs / 1000} s`])}
            onChange={delayMs => updateSwitches({ delayMs })}
          />
          <Switch
            label="Server unreachable"
            value={switches.isOffline}
            onChange={isOffline => updateSwitches({ isOffline })}
          />
          <Switch
            label="Reject uploads"
            value={switches.isRejecting}
            onChange={isRejecting => updateSwitches({ isRejecting })}
          />
        </>
      )}
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}
