import type { PhotoItem } from '../../media/PhotoService';
import { useAppSelector } from '../../store/hooks';

export function useUploadState({
  id,
  uploadState,
}: PhotoItem): PhotoItem['uploadState'] | 'uploading' {
  const isTransferring = useAppSelector(state => state.sync.transfer?.recordId === id);
  // The transfer of an uploaded photo is a download.
  return isTransferring && uploadState !== 'done' ? 'uploading' : uploadState;
}
