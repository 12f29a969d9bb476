import { findProject } from '../database/projectRepository';
import { findActiveRecording } from '../database/recordingRepository';
import { baseApi, createQueryFn } from './baseApi';

export const { useIsRecordingOnOtherDeviceQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    // One transaction reads both rows. The project query and the recorder state change at
    // different times, so comparing those would be true for a moment after each Pause.
    isRecordingOnOtherDevice: build.query<boolean, string>({
      queryFn: createQueryFn(({ database }, projectId) =>
        database.runTransaction(async transaction => {
          const project = await findProject(transaction, projectId);
          const recording = await findActiveRecording(transaction);
          return project?.status === 'recording' && recording?.projectId !== projectId;
        }),
      ),
      providesTags: ['projects'],
    }),
  }),
});
