import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../store/errorCodes';
import { EmptyState } from '../EmptyState';

interface ErrorStateProps {
  /** A thrown error, or the `error` of a query. */
  error: unknown;
  title?: string;
  onRetry?: () => unknown;
  children?: ReactNode;
}

export function ErrorState({ error, title, onRetry, children }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={title ?? t('common.loadFailed')}
      message={t(`errors.${getErrorCode(error)}`)}
      action={onRetry && { label: t('common.retry'), icon: RotateCw, onPress: onRetry }}>
      {children}
    </EmptyState>
  );
}
