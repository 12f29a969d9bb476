import NetInfo from '@react-native-community/netinfo';
import { EventEmitter } from 'eventemitter3';
import type { NetworkState } from '../network';
import type { AppState } from '../system';

export function createNetworkState(appState: AppState): NetworkState {
  const events = new EventEmitter<{ change: [isConnected: boolean] }>();
  let isConnected = true;

  // The default check polls a Google server. `configure` also removes existing listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    // The library also reports changes of signal strength and network type.
    if ((state.isConnected ?? true) === isConnected) return;
    isConnected = !isConnected;
    events.emit('change', isConnected);
  });
  // iOS delivers no network events to a suspended app.
  appState.subscribe(isForeground => {
    if (isForeground) void NetInfo.refresh();
  });

  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      events.on('change', listener);
      return () => events.off('change', listener);
    },
  };
}
