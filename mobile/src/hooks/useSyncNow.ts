import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { parseErrorCode } from '../store/errorCodes';
import { useAsyncAction } from './useAsyncAction';
import { useAppServices, useUserServices } from './useServices';

/** Runs a sync cycle on request and shows the cause if the cycle does not complete. */
export function useSyncNow(): [syncNow: () => void, isRunning: boolean] {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { sync } = useUserServices();
  return useAsyncAction(async () => {
    await sync.syncNow();
    const { problem } = sync.getStatus();
    // A sign-out aborts the cycle, and the sign-in screen gives that cause.
    if (!problem || session.getState().status !== 'signed_in') return;
    showToast(t(`errors.${parseErrorCode(problem)}`), 'error');
  });
}
