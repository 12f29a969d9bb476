import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { INITIAL_RECORDER_STATE, type RecorderState } from '../recording/recorderState';

export const recordingSlice = createSlice({
  name: 'recording',
  initialState: INITIAL_RECORDER_STATE,
  reducers: {
    setRecorderState: (_state, action: PayloadAction<RecorderState>) => action.payload,
  },
});

export const { setRecorderState } = recordingSlice.actions;
