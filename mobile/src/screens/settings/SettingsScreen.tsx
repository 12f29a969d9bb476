import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { LanguageControl } from '../../components/LanguageControl';
import { OfflineBadge } from '../../components/OfflineBadge';
import { Screen, ScreenHeader, ScreenScrollView } from '../../components/Screen';
import { useDeviceServices } from '../../hooks/useServices';
import { AccountCard } from './AccountCard';
import { DataDeletionCard } from './DataDeletionCard';
import { PrivacyCard } from './PrivacyCard';
import { SettingsCard } from './SettingsCard';
import { SignOutButton } from './SignOutButton';
import { SyncCard } from './SyncCard';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { configuration } = useDeviceServices();
  return (
    <Screen
      header={
        <ScreenHeader
          variant="large"
          title={t('common.tabs.settings')}
          actions={<OfflineBadge />}
        />
      }>
      <ScreenScrollView>
        <AccountCard />
        <SettingsCard icon={Languages} title={t('common.language.label')}>
          <LanguageControl />
        </SettingsCard>
        <SyncCard />
        <PrivacyCard />
        <DataDeletionCard />
        <SignOutButton />
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('settings.version', { version: configuration.appVersion })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
