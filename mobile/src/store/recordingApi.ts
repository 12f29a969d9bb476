import { findProject } from '../database/projectRepository';
import { findActiveRecording } from '../database/recordingRepository';
import { baseApi, createQueryFn } from './baseApi';

/** SQLite applies no limit for a negative value. */
const NO_LIMIT = -1;

export const { useGetCurrentProjectIdQuery, useIsRecordingOnOtherDeviceQuery } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      /** The project that this phone records, else the newest paused one whose dates include `localDate`. */
      getCurrentProjectId: build.query<string | null, string>({
        queryFn: createQueryFn(async ({ database, projects }, localDate) => {
          const recording = await findActiveRecording(database);
          if (recording) return recording.projectId;
          const pausedProjects = await projects.listProjects({ status: 'paused', limit: NO_LIMIT });
          const project = pausedProjects.find(
            ({ startDate, endDate }) => startDate <= localDate && localDate <= endDate,
          );
          return project?.id ?? null;
        }),
        providesTags: ['projects'],
      }),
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
