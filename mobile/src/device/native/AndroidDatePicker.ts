import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../views';
import { formatCalendarDate, parseCalendarDate } from './calendarDate';

/** Opens the system dialog once. The library's component reopens it whenever a callback changes. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(props.value),
      minimumDate: props.minimumDate ? parseCalendarDate(props.minimumDate) : undefined,
      // The dialog follows the system language; only its buttons can be translated.
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => props.onConfirm(formatCalendarDate(date)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}
