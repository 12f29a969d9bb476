import Calendar from 'lucide-react-native/icons/calendar';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormField } from '../../components/FormField';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useDeviceServices } from '../../hooks/useServices';
import { createThemedStyles, RADII, SPACING } from '../../theme';

interface DateFieldProps {
  label: string;
  value: string;
  onChange: (date: string) => void;
  minimumDate?: string;
  error?: string;
  isDisabled: boolean;
}

export function DateField({
  label,
  value,
  onChange,
  minimumDate,
  error,
  isDisabled,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, locale } = useFormatters();
  const { DatePicker } = useDeviceServices();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(date: string): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <FormField label={label} error={error} isFocused={isPickerOpen}>
      <Touchable
        aria-label={`${label}, ${formatDate(value)}`}
        disabled={isDisabled}
        onPress={openPicker}
        style={[styles.input, isDisabled && styles.locked]}>
        <AppText color={isDisabled ? 'textSecondary' : 'textPrimary'}>{formatDate(value)}</AppText>
        <Icon icon={isDisabled ? Lock : Calendar} color="textSecondary" size={20} />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={value}
          minimumDate={minimumDate}
          locale={locale}
          confirmLabel={t('common.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FormField>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.md,
  },
  // A locked date is still information, so it keeps its contrast.
  locked: { opacity: 1, backgroundColor: colors.background },
}));
