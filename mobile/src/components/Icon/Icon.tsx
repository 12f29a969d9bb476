import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ICON_STROKE_WIDTH, useTheme, type ColorName } from '../../theme';

export interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  /** Without it, the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 22,
  label,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const glyph = (
    <Glyph aria-hidden color={colors[color]} size={size} strokeWidth={ICON_STROKE_WIDTH} />
  );
  return label === undefined ? (
    <View>{glyph}</View>
  ) : (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
}
