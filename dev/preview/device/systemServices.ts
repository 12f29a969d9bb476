import type { DeviceServices } from '../../../mobile/src/device';
import type { Simulator, SystemState } from '../simulator/Simulator';
import { getLocationAccess } from './location';

export const TOKEN_STORAGE_KEY = 'ovoo-preview-tokens';

type SystemServices = Pick<
  DeviceServices,
  'appState' | 'permissions' | 'foregroundService' | 'notifications' | 'tokenStorage'
>;

export function createSystemServices(simulator: Simulator): SystemServices {
  const { settings, system, scheduledNotifications } = simulator;
  const isForeground = (): boolean => system.getState().foregroundScreen === 'app';
  const updateSystem = (changes: Partial<SystemState>): Promise<void> =>
    Promise.resolve(system.updateState(changes));

  return {
    appState: { isForeground, subscribe: listener => simulator.watchValue(isForeground, listener) },
    permissions: {
      checkLocationAccess: () => Promise.resolve(getLocationAccess(simulator)),
      requestForegroundLocation: () =>
        Promise.resolve(getLocationAccess(simulator).isForegroundGranted),
      requestBackgroundLocation: () =>
        Promise.resolve(getLocationAccess(simulator).isBackgroundGranted),
      requestNotifications: () => Promise.resolve(settings.getState().areNotificationsAllowed),
      requestCamera: () => Promise.resolve(settings.getState().isCameraAllowed),
      openSettings: () => updateSystem({ foregroundScreen: 'settings' }),
    },
    foregroundService: {
      startService: recordingNotification => updateSystem({ recordingNotification }),
      updateNotification: recordingNotification => updateSystem({ recordingNotification }),
      stopService: () => updateSystem({ recordingNotification: null }),
      subscribeToPauseAction: listener =>
        simulator.addAppListener('pauseAction', () => void listener()),
    },
    notifications: {
      displayNotification: (id, content) =>
        Promise.resolve(simulator.displayNotification(id, content)),
      scheduleNotification: (id, content, timeMs) =>
        Promise.resolve(void scheduledNotifications.set(id, { ...content, timeMs })),
      cancelScheduledNotifications: () => Promise.resolve(scheduledNotifications.clear()),
      dismissDisplayedNotifications: () => updateSystem({ notifications: {} }),
    },
    tokenStorage: {
      readItem: () => Promise.resolve(localStorage.getItem(TOKEN_STORAGE_KEY)),
      writeItem: value => Promise.resolve(localStorage.setItem(TOKEN_STORAGE_KEY, value)),
      deleteItem: () => Promise.resolve(localStorage.removeItem(TOKEN_STORAGE_KEY)),
    },
  };
}
