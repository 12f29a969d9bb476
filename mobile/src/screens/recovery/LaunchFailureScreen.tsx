import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';

interface LaunchFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function LaunchFailureScreen({ error, onRetry }: LaunchFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState title={t('recovery.launchFailed')} error={error} onRetry={onRetry}>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('recovery.keepInstalled')}
        </AppText>
      </ErrorState>
    </Screen>
  );
}
