import { useAppSelector } from '../../store/hooks';

/** Returns null while the document's file is not being transferred. */
export function useTransferFraction(documentId: string): number | null {
  return useAppSelector(({ sync: { transfer } }) =>
    transfer?.recordId === documentId ? transfer.transferredBytes / transfer.totalBytes : null,
  );
}
