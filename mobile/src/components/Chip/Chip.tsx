import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

interface ChipProps extends Pick<ViewProps, 'onLayout' | 'style'> {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** `button` is for a chip that opens an option sheet. */
  role?: 'radio' | 'button';
}

export function Chip({
  label,
  isSelected,
  icon,
  trailingIcon,
  role = 'radio',
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      style={[styles.touchTarget, style]}>
      <Row style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={18} />}
        <AppText variant="label" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={18} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { justifyContent: 'center' },
  pill: {
    minHeight: 40,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
