import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import Config from 'react-native-config';
import { readConfiguration } from './configuration';
import { createNetworkState } from './networkState';
import { appState } from './system';

function changeAppState(status: AppStateStatus) {
  AppState.currentState = status;
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(status));
}

beforeEach(() => changeAppState('active'));

test('reads blank optional settings as null and removes trailing slashes from API_URL', () => {
  Object.assign(Config, { API_URL: 'https://ovoo.example/api/ ', MAPBOX_ACCESS_TOKEN: '' });
  expect(readConfiguration()).toEqual({
    apiUrl: 'https://ovoo.example/api',
    oauthRedirectUri: 'com.ovoo.recorder:/oauth/callback',
    appVersion: '1.2.3',
    mapboxAccessToken: null,
    sentryDsn: null,
  });
});

test('names API_URL when the build has no configuration', () => {
  delete Config.API_URL;
  expect(readConfiguration).toThrow('API_URL is not set');
});

test('an iOS permission prompt does not count as leaving the foreground', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  (['inactive', 'active', 'inactive', 'background', 'active'] as const).forEach(changeAppState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

describe('network state', () => {
  test('turns off the reachability requests before it subscribes', () => {
    createNetworkState(appState);
    const { configure, addEventListener } = jest.mocked(NetInfo);
    expect(configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
    expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
      addEventListener.mock.invocationCallOrder[0],
    );
  });

  test('counts an unknown state as connected and reports only changes', () => {
    const network = createNetworkState(appState);
    const listener = jest.fn();
    network.subscribe(listener);
    const [emitState] = (NetInfo.addEventListener as jest.Mock).mock.lastCall;
    for (const isConnected of [null, true, false, false, true, true]) {
      emitState({ isConnected, isInternetReachable: false });
      expect(network.isConnected()).toBe(isConnected !== false);
    }
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('refreshes the state when the app returns to the foreground', () => {
    createNetworkState(appState);
    changeAppState('background');
    changeAppState('active');
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});
