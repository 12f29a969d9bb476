import type { User } from '@ovoo/core';
import { deleteTemporaryFiles } from '../media/sharedFiles';
import { baseApi } from '../store/baseApi';
import { type AppStore, createStore } from '../store/createStore';
import type { AppServices, UserServices } from '../store/services';
import { setUser } from '../store/sessionSlice';
import { connectStore } from './connectStore';
import { createUserServices } from './createUserServices';

/** Everything that belongs to one sign-in. Nothing in it outlives `dispose`. */
export interface UserScope {
  services: UserServices;
  store: AppStore;
  updateUser: (user: User) => void;
  dispose: () => Promise<void>;
}

/** `initialUser` must be the session's current user. */
export async function createUserScope(
  { device, i18n, session }: Pick<AppServices, 'device' | 'i18n' | 'session'>,
  initialUser: User,
): Promise<UserScope> {
  const reportError = (error: unknown): void => device.crashReporter.reportError(error);
  let user = initialUser;
  const { mediaStore, ...services } = await createUserServices({
    device,
    i18n,
    credentials: session.getCredentials(),
    getUser: () => user,
  });
  const { database, recorder, routeStore, sync } = services;
  const store = createStore(services, user);

  database.events.on('change', topics => {
    if (topics.has('projects')) void recorder.reconcile();
    if (topics.has('recordQueue')) sync.handleLocalEdit();
    if (topics.has('pointQueue')) sync.handleRecordingActivity();
    if (topics.has('syncOps') || topics.has('pointQueue')) void sync.refreshStoredStatus();
    if (topics.has('fileDeletionQueue')) mediaStore.deleteQueuedFiles().catch(reportError);
  });
  recorder.events.on('fix', () => sync.handleRecordingActivity());
  sync.events.on('serverReached', () => void session.refreshProfile());
  const disconnectStore = connectStore(store, services);

  async function dispose(): Promise<void> {
    disconnectStore();
    await Promise.all([recorder.dispose().catch(reportError), sync.dispose()]);
    routeStore.dispose();
    await database.close();
    store.dispatch(baseApi.util.resetApiState());
    device.crashReporter.setUserId(null);
  }

  device.crashReporter.setUserId(user.id);
  // None of these failures prevents the user from reading or syncing what is stored.
  await recorder.restore().catch(reportError);
  await deleteTemporaryFiles(device.fileSystem).catch(reportError);
  mediaStore.deleteQueuedFiles().catch(reportError);
  await sync.start();

  return {
    services,
    store,
    dispose,
    updateUser: updatedUser => {
      user = updatedUser;
      store.dispatch(setUser(updatedUser));
    },
  };
}
