import { useAppSelector } from '../store/hooks';

/** False for a project whose status is `recording` because another device records it. */
export function useIsRecordingOnDevice(projectId: string): boolean {
  return useAppSelector(state => state.recording.projectId === projectId);
}
