import { useCallback, useSyncExternalStore } from 'react';
import { useDeviceServices } from './useServices';

export function useIsConnected(): boolean {
  const { network } = useDeviceServices();
  const subscribe = useCallback((listener: () => void) => network.subscribe(listener), [network]);
  return useSyncExternalStore(subscribe, () => network.isConnected());
}

export function useIsForeground(): boolean {
  const { appState } = useDeviceServices();
  const subscribe = useCallback((listener: () => void) => appState.subscribe(listener), [appState]);
  return useSyncExternalStore(subscribe, () => appState.isForeground());
}
