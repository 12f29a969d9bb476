import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Modal, ScrollView, Text, TouchableOpacity, View } from 'react-native';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from '../../theme';
import type { DatePickerProps } from '../views';
import { formatCalendarDate, parseCalendarDate } from './calendarDate';

/** iOS has no date dialog, so this component presents the inline calendar in one. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [selectedDate, setSelectedDate] = useState(props.value);
  const actions = [
    { label: props.cancelLabel, onPress: props.onCancel },
    { label: props.confirmLabel, onPress: () => props.onConfirm(selectedDate) },
  ];
  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <ScrollView bounces={false} contentContainerStyle={styles.backdrop}>
        <View style={styles.dialog}>
          <Text role="heading" style={styles.title}>
            {props.title}
          </Text>
          <DateTimePicker
            mode="date"
            display="inline"
            locale={props.locale}
            accentColor={colors.primary}
            value={parseCalendarDate(selectedDate)}
            minimumDate={props.minimumDate ? parseCalendarDate(props.minimumDate) : undefined}
            onValueChange={(_event, date) => setSelectedDate(formatCalendarDate(date))}
          />
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <TouchableOpacity key={label} role="button" onPress={onPress} style={styles.action}>
                <Text style={styles.actionLabel}>{label}</Text>
              </TouchableOpacity>
            ))}
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: { padding: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.surface },
  title: { ...TYPOGRAPHY.heading, padding: SPACING.sm, color: colors.textPrimary },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  actionLabel: { ...TYPOGRAPHY.label, color: colors.primary },
}));
