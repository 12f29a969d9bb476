import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Column } from '../Stack';

interface LoadingStateProps {
  message?: string;
}

export function LoadingState({ message }: LoadingStateProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column isFlexible gap="lg" style={styles.container}>
      <ActivityIndicator
        aria-label={message ?? t('common.loading')}
        color={colors.primary}
        size="large"
      />
      {!!message && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xxl },
});
