import { useRef, useState } from 'react';
import { useErrorToast } from './useErrorToast';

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
