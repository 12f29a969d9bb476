import { type ReactElement, useState } from 'react';
import type { DatePickerProps } from '../../../mobile/src/device';
import { SystemDialog } from './SystemDialog';

export function DatePicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(props.value);
  return (
    <SystemDialog {...props} languageCode={props.locale} onConfirm={() => props.onConfirm(date)}>
      <input
        type="date"
        required
        aria-label={props.title}
        min={props.minimumDate}
        max="9999-12-31"
        value={date}
        onChange={event => setDate(event.target.value)}
      />
    </SystemDialog>
  );
}
