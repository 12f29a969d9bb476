import { type ComponentType, type ReactElement, useSyncExternalStore } from 'react';
import type { DeviceServices } from '../device';
import { createI18n, selectInitialLocale } from '../i18n/createI18n';
import { type AppPhase, AppRoot } from '../navigation/AppRoot';
import { SnapshotStore } from '../track/SnapshotStore';
import { createAppServices, type LaunchedApp } from './createAppServices';
import { filterCrashReports } from './filterCrashReports';

export interface Application {
  App: ComponentType;
  /** Resolves to null if the launch failed. */
  waitForLaunch: () => Promise<LaunchedApp | null>;
  dispose: () => Promise<void>;
}

/** Starts the services at once. They run whether or not `App` is mounted. */
export function createApp(deviceServices: DeviceServices): Application {
  const device = filterCrashReports(deviceServices);
  const i18n = createI18n(selectInitialLocale(null, device.locale.getLanguageCode()));
  const phaseStore = new SnapshotStore<AppPhase>(device.appState, { status: 'launching' });
  let launch = launchServices();

  async function dispose(): Promise<void> {
    await (await launch)?.dispose();
  }

  function handleFailure(error: unknown): null {
    device.crashReporter.reportError(error);
    const retry = (): void => {
      phaseStore.setSnapshot({ status: 'launching' });
      launch = dispose().then(launchServices, handleFailure);
    };
    phaseStore.setSnapshot({ status: 'failed', error, retry });
    return null;
  }

  function launchServices(): Promise<LaunchedApp | null> {
    return createAppServices(deviceServices, i18n).then(services => {
      const publishUserScope = (): void =>
        phaseStore.setSnapshot({
          status: 'ready',
          services,
          userScope: services.userScopes.getUserScope(),
        });
      services.userScopes.events.on('change', publishUserScope).on('failure', handleFailure);
      publishUserScope();
      return services;
    }, handleFailure);
  }

  function App(): ReactElement {
    const phase = useSyncExternalStore(phaseStore.subscribe, phaseStore.getSnapshot);
    return <AppRoot device={device} i18n={i18n} phase={phase} />;
  }

  return { App, dispose, waitForLaunch: () => launch };
}
