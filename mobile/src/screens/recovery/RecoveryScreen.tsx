import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Replaces the React tree after a render error. The recorder runs outside that tree. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ icon: RotateCw, label: t('recovery.reload'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
