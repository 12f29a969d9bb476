import { useSyncExternalStore } from 'react';
import { useIsRecordingOnDevice } from '../../hooks/useIsRecordingOnDevice';
import { useUserServices } from '../../hooks/useServices';
import type { LatestFix } from '../../recording/recorderState';

/** Null unless this device records the project. The caller renders on each fix. */
export function useLatestFix(projectId: string): LatestFix | null {
  const { latestFix } = useUserServices().recorder;
  const isRecording = useIsRecordingOnDevice(projectId);
  return useSyncExternalStore(latestFix.subscribe, () =>
    isRecording ? latestFix.getSnapshot() : null,
  );
}
