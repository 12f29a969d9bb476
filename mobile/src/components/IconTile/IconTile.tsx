import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON_STROKE_WIDTH, TONE_COLORS, useTheme, type Tone } from '../../theme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** Overrides `tone`. */
  palette?: { color: string; container: string };
  size?: number;
}

/** A decorative icon on a tinted rounded square. */
export function IconTile({
  icon: Glyph,
  tone = 'primary',
  palette,
  size = 44,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const color = palette?.color ?? colors[TONE_COLORS[tone].color];
  const backgroundColor = palette?.container ?? colors[TONE_COLORS[tone].container];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.32, backgroundColor },
      ]}>
      <Glyph color={color} size={Math.max(16, size / 2)} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
