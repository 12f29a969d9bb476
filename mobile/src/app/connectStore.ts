import type { ChangeTopic } from '../database/Database';
import type { Unsubscribe } from '../device';
import { baseApi } from '../store/baseApi';
import type { AppStore } from '../store/createStore';
import { setRecorderState } from '../store/recordingSlice';
import type { UserServices } from '../store/services';
import { setSyncStatus } from '../store/syncSlice';

/** Forwards service state to the store. In the background it waits, so that nothing renders. */
export function connectStore(
  store: AppStore,
  { database, device, recorder, sync }: UserServices,
): Unsubscribe {
  const changedTopics = new Set<ChangeTopic>();

  function flushChanges(): void {
    if (!device.appState.isForeground()) return;
    if (store.getState().recording !== recorder.getState())
      store.dispatch(setRecorderState(recorder.getState()));
    if (store.getState().sync !== sync.getStatus()) store.dispatch(setSyncStatus(sync.getStatus()));
    // Points never enter Redux: `RouteStore` observes them.
    changedTopics.delete('track');
    const tags = [...changedTopics];
    changedTopics.clear();
    if (tags.length > 0) store.dispatch(baseApi.util.invalidateTags(tags));
  }

  function handleDatabaseChange(topics: ReadonlySet<ChangeTopic>): void {
    topics.forEach(topic => changedTopics.add(topic));
    flushChanges();
  }

  database.events.on('change', handleDatabaseChange);
  recorder.events.on('stateChange', flushChanges);
  sync.events.on('statusChange', flushChanges);
  const unsubscribeFromAppState = device.appState.subscribe(flushChanges);
  flushChanges();

  return () => {
    database.events.off('change', handleDatabaseChange);
    recorder.events.off('stateChange', flushChanges);
    sync.events.off('statusChange', flushChanges);
    unsubscribeFromAppState();
  };
}
