import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, TONE_COLORS, useToneStyles, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  /** Shown before the label when there is no `icon`. */
  children?: ReactNode;
}

export function Badge({ label, tone, icon, children }: BadgeProps): ReactElement {
  const toneStyles = useToneStyles();
  const { color } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, toneStyles[tone]]}>
      {icon ? <Icon icon={icon} color={color} size={14} /> : children}
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingLeft: SPACING.sm,
    paddingRight: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
