import { AppState as ReactNativeAppState } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { AppState, DeviceLocale, Timers } from '../system';

export const timers: Timers = {
  scheduleTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

export const locale: DeviceLocale = {
  getLanguageCode: () => getLocales()[0]?.languageCode ?? 'und',
};

export const appState: AppState = {
  // iOS reports `inactive` while a permission prompt covers the visible app.
  isForeground: () => ReactNativeAppState.currentState !== 'background',
  subscribe(listener) {
    let wasForeground = appState.isForeground();
    const subscription = ReactNativeAppState.addEventListener('change', status => {
      const isForeground = status !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
