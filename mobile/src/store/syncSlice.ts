import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_SYNC_STATUS, type SyncStatus } from '../sync/syncStatus';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: INITIAL_SYNC_STATUS,
  reducers: {
    setSyncStatus: (_state, action: PayloadAction<SyncStatus>) => action.payload,
  },
  selectors: {
    /** True during the user's first sync cycle on this phone. */
    selectIsRestoring: state => state.isSyncing && state.lastSyncedAt === null,
  },
});

export const { setSyncStatus } = syncSlice.actions;
export const { selectIsRestoring } = syncSlice.selectors;
