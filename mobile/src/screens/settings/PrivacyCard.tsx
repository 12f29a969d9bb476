import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { SPACING } from '../../theme';
import { SettingsCard } from './SettingsCard';

const STATEMENTS = [
  { key: 'visible', icon: Eye },
  { key: 'hidden', icon: EyeOff },
  { key: 'location', icon: LocateFixed },
] as const;

export function PrivacyCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsCard icon={ShieldCheck} title={t('settings.privacy.title')}>
      {STATEMENTS.map(({ key, icon }) => (
        <Row key={key} style={styles.statement}>
          <Icon icon={icon} color="textSecondary" size={18} />
          <AppText variant="caption" color="textSecondary">
            {t(`settings.privacy.${key}`)}
          </AppText>
        </Row>
      ))}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  // Aligns each icon and text with the card's icon and title.
  statement: { alignItems: 'flex-start', gap: SPACING.sm + SPACING.md, paddingLeft: SPACING.sm },
});
