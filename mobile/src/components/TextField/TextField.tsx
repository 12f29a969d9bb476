import { countCodePoints, removeUnstorableCharacters } from '@ovoo/core';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, SPACING, TYPOGRAPHY, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { FormField } from '../FormField';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** In code points. Longer text shows an error and is not truncated, so a paste loses nothing. */
  maxLength: number;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  maxLength,
  error,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCodePoints(inputProps.value);
  const isTooLong = length > maxLength;
  return (
    <FormField
      label={label}
      isFocused={isFocused}
      error={isTooLong ? t('common.tooLong', { maxLength: formatCount(maxLength) }) : error}
      accessory={
        <AppText
          variant="caption"
          color={isTooLong ? 'error' : 'textSecondary'}
          isNumeric
          maxFontSizeMultiplier={1.4}
          style={styles.counter}>
          {`${formatCount(length)} / ${formatCount(maxLength)}`}
        </AppText>
      }>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        {...inputProps}
        onChangeText={text => onChangeText(removeUnstorableCharacters(text))}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
    </FormField>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  counter: { flexShrink: 0 },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    color: colors.textPrimary,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.rowTitle.fontSize,
    // `FormField` draws the focus indicator.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Three lines when empty, so the pin editor's photo buttons are in view on most phones.
  multiline: { minHeight: 84, maxHeight: 220, textAlignVertical: 'top' },
}));
