import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';

interface FormFieldProps {
  label: string;
  error?: string;
  isFocused?: boolean;
  /** Shown at the end of the label's line, where the keyboard does not cover it. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row accessible role="alert" aria-live="polite" gap="xs">
      <Icon icon={CircleAlert} color="error" size={16} />
      <AppText variant="captionStrong" color="error">
        {message}
      </AppText>
    </Row>
  );
}

/** The label, outline and error message around an input. */
export function FormField({
  label,
  error,
  isFocused,
  accessory,
  children,
}: FormFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Row style={styles.labelRow}>
        <AppText variant="label">{label}</AppText>
        {accessory}
      </Row>
      <View style={[styles.outline, isFocused && styles.focused, !!error && styles.invalid]}>
        {children}
      </View>
      {!!error && <FieldError message={error} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  labelRow: { justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
  outline: {
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.md,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
