import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { captureError } from '../store/errorCodes';
import { useDeviceServices } from './useServices';

/** Returns a function that shows the cause of an error in a toast and reports an unexpected one. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const { crashReporter } = useDeviceServices();
  return error => showToast(t(`errors.${captureError(error, crashReporter).code}`), 'error');
}

/** Wraps `action` as an event handler that ignores a call while one runs and shows any failure. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): [runAction: (...parameters: Parameters) => void, isRunning: boolean] {
  const showError = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runExclusively(parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [(...parameters) => void runExclusively(parameters), isRunning];
}
