import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { captureError } from '../store/errorCodes';
import { useDeviceServices } from './useServices';

/** Returns a function that shows the cause of an error in a toast and reports an unexpected one. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const { crashReporter } = useDeviceServices();
  return error => showToast(t(`errors.${captureError(error, crashReporter).code}`), 'error');
}
