import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Close from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING, TONE_COLORS, useToneStyles, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = CircleAlert,
  action,
  onDismiss,
  style,
  children,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const toneStyles = useToneStyles();
  const { color } = TONE_COLORS[tone];
  return (
    <Row style={[styles.banner, toneStyles[tone], style]}>
      <Icon icon={icon} color={color} size={20} />
      <Column isFlexible gap="sm">
        <Column accessible role="alert" aria-live="polite" gap="xs">
          <AppText variant="label" color={color}>
            {title}
          </AppText>
          {!!message && <AppText variant="caption">{message}</AppText>}
        </Column>
        {children}
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
            <Icon icon={ChevronRight} color={color} size={18} />
          </Touchable>
        )}
      </Column>
      {onDismiss && (
        <IconButton
          icon={Close}
          iconSize={20}
          variant="plain"
          label={t('common.close')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Row>
  );
}

// Negative margins let the 48 dp touch targets overlap the padding.
const styles = StyleSheet.create({
  banner: { alignItems: 'flex-start', padding: SPACING.md, borderRadius: RADII.md },
  action: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { margin: -SPACING.md },
});
