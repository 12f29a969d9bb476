import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useTheme, type ColorName, type TextVariant } from '../../theme';
import { joinHangulSyllables } from './joinHangulSyllables';

/** Like the platforms' own type scales, large text grows less, so a long word still fits a line. */
const MAX_FONT_SIZE_MULTIPLIERS: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses tabular numerals, so a changing figure keeps its width. */
  isNumeric?: boolean;
}

/** Android has no counterpart of `lineBreakStrategyIOS`. Screen readers get the original text. */
function getLineBreakProps({ children }: TextProps): TextProps {
  return Platform.OS === 'android' && typeof children === 'string'
    ? { 'aria-label': children, children: joinHangulSyllables(children) }
    : { lineBreakStrategyIOS: 'hangul-word' };
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  isNumeric,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIERS[variant]}
      {...textProps}
      {...getLineBreakProps(textProps)}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        styles.base,
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // `flexShrink` makes text wrap inside a row.
  base: { flexShrink: 1, includeFontPadding: false },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
