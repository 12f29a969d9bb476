import { useCallback, useSyncExternalStore } from 'react';
import type { SessionState } from '../session/sessionState';
import { useAppServices } from './useServices';

export function useSessionState(): SessionState {
  const { session } = useAppServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      session.events.on('change', listener);
      return () => session.events.off('change', listener);
    },
    [session],
  );
  return useSyncExternalStore(subscribe, () => session.getState());
}
