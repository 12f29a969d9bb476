import { useCallback, useSyncExternalStore } from 'react';
import { useDeviceServices } from './useServices';

/** A change in the background renders the caller only on return to the foreground. */
export function useIsConnected(): boolean {
  const { network, appState } = useDeviceServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [network, appState].map(source =>
        source.subscribe(() => {
          if (appState.isForeground()) listener();
        }),
      );
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [network, appState],
  );
  return useSyncExternalStore(subscribe, () => network.isConnected());
}

export function useIsForeground(): boolean {
  const { appState } = useDeviceServices();
  const subscribe = useCallback((listener: () => void) => appState.subscribe(listener), [appState]);
  return useSyncExternalStore(subscribe, () => appState.isForeground());
}
