import { DEFAULT_LOCALE } from '@ovoo/core';
import type { i18n as I18n } from 'i18next';
import { DEVICE_MIGRATIONS, DeviceSettings } from '../database/DeviceSettings';
import { openDatabase } from '../database/openDatabase';
import type { DeviceServices } from '../device';
import { createI18n, getLocale, selectInitialLocale } from '../i18n/createI18n';
import { Session } from '../session/Session';
import type { AppServices } from '../store/services';
import { filterCrashReports } from './filterCrashReports';
import { UserScopeManager } from './UserScopeManager';

const LOCALE_SETTING_KEY = 'locale';

export interface LaunchedApp extends AppServices {
  userScopes: UserScopeManager;
  dispose: () => Promise<void>;
}

/** Launches everything except React. Resolves when a stored session's user scope is running. */
export async function createAppServices(
  deviceServices: DeviceServices,
  i18n: I18n = createI18n(DEFAULT_LOCALE),
): Promise<LaunchedApp> {
  const device = filterCrashReports(deviceServices);
  const database = await openDatabase(device.sqlite, 'device.sqlite', DEVICE_MIGRATIONS);
  const settings = new DeviceSettings(database);
  const session = new Session({
    device,
    settings,
    t: i18n.t,
    getLocale: () => getLocale(i18n),
    waitUntilSettled: () => userScopes.waitUntilSettled(),
  });
  const userScopes: UserScopeManager = new UserScopeManager({ device, i18n, session });

  const app: LaunchedApp = {
    device,
    i18n,
    session,
    userScopes,
    async setLocale(locale) {
      await i18n.changeLanguage(locale);
      void userScopes.getUserScope()?.services.recorder.reconcile();
      if (device.network.isConnected()) void session.refreshProfile();
      await settings.setValue(LOCALE_SETTING_KEY, locale);
    },
    async signOut() {
      await session.signOut();
      await userScopes.waitUntilSettled();
    },
    async dispose() {
      session.dispose();
      await userScopes.dispose();
      await database.close();
    },
  };

  try {
    const storedLocale = await settings.getValue(LOCALE_SETTING_KEY);
    await i18n.changeLanguage(selectInitialLocale(storedLocale, device.locale.getLanguageCode()));
    await userScopes.start();
    return app;
  } catch (error) {
    await app.dispose();
    throw error;
  }
}
