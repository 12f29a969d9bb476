import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

const props = {
  title: 'Эхлэх өдөр',
  value: '2026-09-02',
  minimumDate: '2026-09-01',
  locale: 'mn' as const,
  confirmLabel: 'Сонгох',
  cancelLabel: 'Болих',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};
const expectedDates = { value: new Date(2026, 8, 2, 12), minimumDate: new Date(2026, 8, 1, 12) };

test('Android opens one dialog with translated buttons and closes it on unmount', () => {
  render(<AndroidDatePicker {...props} />);
  screen.rerender(<AndroidDatePicker {...props} onCancel={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  const [options] = (DateTimePickerAndroid.open as jest.Mock).mock.lastCall;
  expect(options).toMatchObject({
    ...expectedDates,
    positiveButton: { label: 'Сонгох' },
    negativeButton: { label: 'Болих' },
  });

  options.onValueChange({}, new Date(2026, 8, 3, 0, 30));
  expect(props.onConfirm).toHaveBeenCalledWith('2026-09-03');
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

test("iOS shows the calendar in the app's language and reports a date only on confirmation", () => {
  render(<IosDatePicker {...props} />);
  const calendar = screen.UNSAFE_getByType(DateTimePicker);
  expect(calendar.props).toMatchObject({ ...expectedDates, locale: 'mn' });

  fireEvent(calendar, 'valueChange', {}, new Date(2026, 8, 3, 23, 30));
  expect(props.onConfirm).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Сонгох'));
  expect(props.onConfirm).toHaveBeenCalledWith('2026-09-03');
});
