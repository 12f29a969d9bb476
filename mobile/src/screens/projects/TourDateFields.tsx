import type { ProjectFields } from '@ovoo/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Stack';
import { SPACING } from '../../theme';
import { DateField } from './DateField';

interface TourDateFieldsProps {
  isLocked: boolean;
}

export function TourDateFields({ isLocked }: TourDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: start } = useController<ProjectFields, 'startDate'>({ name: 'startDate' });
  const { field: end } = useController<ProjectFields, 'endDate'>({ name: 'endDate' });
  const dayCount = differenceInCalendarDays(parseISO(end.value), parseISO(start.value)) + 1;

  function changeStartDate(startDate: string): void {
    if (end.value < startDate) end.onChange(startDate);
    start.onChange(startDate);
  }

  return (
    <Column gap="sm">
      <Column gap="lg">
        <DateField
          label={t('projects.form.startDate')}
          value={start.value}
          onChange={changeStartDate}
          isDisabled={isLocked}
        />
        <DateField
          label={t('projects.form.endDate')}
          value={end.value}
          onChange={end.onChange}
          minimumDate={start.value}
          error={dayCount < 1 ? t('projects.form.endBeforeStart') : undefined}
          isDisabled={isLocked}
        />
      </Column>
      {dayCount >= 1 && (
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {isLocked
            ? t('projects.form.datesLocked')
            : t('projects.form.dayCount', { count: dayCount })}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs },
});
