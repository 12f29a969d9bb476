import type { User } from '@ovoo/core';
import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { baseApi } from './baseApi';
import { recordingSlice } from './recordingSlice';
import type { UserServices } from './services';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

const rootReducer = combineSlices(sessionSlice, recordingSlice, syncSlice, baseApi);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

/** Each sign-in has its own store, so no cached query outlives a sign-out. */
export function createStore(services: UserServices, user: User): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { session: { user } },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // In a debug build, both checks traverse every cached row on each progress update.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}
