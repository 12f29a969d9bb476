import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_RECORDER_STATE, type RecorderState } from '../recording/recorderState';

/** `stalled` is a recording that stores no points, whatever the cause. */
export type RecorderActivity = 'recording' | 'stalled' | 'paused';

export const recordingSlice = createSlice({
  name: 'recording',
  initialState: INITIAL_RECORDER_STATE,
  reducers: {
    setRecorderState: (_state, action: PayloadAction<RecorderState>) => action.payload,
  },
  selectors: {
    selectRecorderActivity: (state): RecorderActivity => {
      if (state.projectId === null) return 'paused';
      const isLocationOff = state.locationProblem?.projectId === state.projectId;
      return state.stall || isLocationOff || state.storageLevel === 'full'
        ? 'stalled'
        : 'recording';
    },
  },
});

export const { setRecorderState } = recordingSlice.actions;
export const { selectRecorderActivity } = recordingSlice.selectors;
