import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import {
  BUTTON_CONTENT_COLORS,
  useButtonVariantStyles,
  type ButtonProps,
} from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../theme';

interface ActionTileProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'variant' | 'isDisabled'
> {
  icon: LucideIcon;
}

/** A button with its icon above its label, so three Mongolian labels fit in one row of 360 dp. */
export function ActionTile({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled,
}: ActionTileProps): ReactElement {
  const variantStyles = useButtonVariantStyles();
  const { fontScale } = useWindowDimensions();
  const color = BUTTON_CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, fontScale > 1.3 && styles.inline, variantStyles[variant]]}>
      <Icon icon={icon} color={color} size={24} />
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.4} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.sm,
    borderRadius: RADII.card,
  },
  // Large labels wrap onto a second row, so each row must be low.
  inline: { flexDirection: 'row', gap: SPACING.xs },
});
