import { useSyncExternalStore } from 'react';
import { useUserServices } from '../../hooks/useServices';
import type { LatestFix } from '../../recording/recorderState';
import { useAppSelector } from '../../store/hooks';

/** False for a project whose status is `recording` because another device records it. */
export function useIsRecordingOnDevice(projectId: string): boolean {
  return useAppSelector(state => state.recording.projectId === projectId);
}

/** Null unless this device records the project. The caller renders on each fix. */
export function useLatestFix(projectId: string): LatestFix | null {
  const { latestFix } = useUserServices().recorder;
  const isRecording = useIsRecordingOnDevice(projectId);
  return useSyncExternalStore(latestFix.subscribe, () =>
    isRecording ? latestFix.getSnapshot() : null,
  );
}
