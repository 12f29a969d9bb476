import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, type SelectProps } from '../../components/ChipRow';
import { useFormatters } from '../../hooks/useFormatters';
import type { ProjectDay } from './useProjectDay';

interface DayChipsProps extends Pick<SelectProps<string | null>, 'onSelect' | 'style'> {
  projectDay: ProjectDay;
}

export function DayChips({ projectDay, ...chipRowProps }: DayChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const { availableDates, localDate } = projectDay;
  if (availableDates.length === 0) return null;
  return (
    <ChipRow
      {...chipRowProps}
      label={t('map.dayFilter')}
      options={[
        { value: null, label: t('common.all') },
        ...availableDates.map(date => ({ value: date, label: formatMonthDay(date) })),
      ]}
      selectedValue={localDate}
    />
  );
}
