import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../../theme';
import { BUTTON_CONTENT_COLORS, useButtonVariantStyles, type ButtonVariant } from '../Button';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  iconSize,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const variantStyles = useButtonVariantStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.base, variantStyles[variant], style]}>
      <Icon icon={icon} color={BUTTON_CONTENT_COLORS[variant]} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
