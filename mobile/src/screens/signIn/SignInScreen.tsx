import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LanguageControl } from '../../components/LanguageControl';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { useIsConnected } from '../../hooks/useDeviceState';
import { useAppServices } from '../../hooks/useServices';
import type { SessionNotice } from '../../session/sessionState';
import { SPACING } from '../../theme';
import { SignInIllustration } from './SignInIllustration';

interface SignInScreenProps {
  isSigningIn: boolean;
  notice: SessionNotice | null;
}

export function SignInScreen({ isSigningIn, notice }: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const isConnected = useIsConnected();
  return (
    <Screen
      footer={
        <Button
          icon={LogIn}
          label={t('signIn.submit')}
          isLoading={isSigningIn}
          onPress={() => void session.signIn()}
        />
      }>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <SignInIllustration />
        <Column gap="xs">
          <AppText role="heading" variant="display" isCentered>
            {t('common.appName')}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t('signIn.purpose')}
          </AppText>
        </Column>
        {notice === 'session_expired' ? (
          <Banner title={t('session.notification.title')} message={t(`session.notice.${notice}`)} />
        ) : (
          notice && <Banner tone="error" title={t(`session.notice.${notice}`)} />
        )}
        <LanguageControl />
        <AppText variant="caption" color={isConnected ? 'textSecondary' : 'warning'} isCentered>
          {t(isConnected ? 'signIn.audience' : 'signIn.offline')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg, paddingBottom: 0 },
});
