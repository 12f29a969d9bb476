import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Stack';
import { ValueRow } from '../../components/ValueRow';
import { useFormatters } from '../../hooks/useFormatters';
import { CategoryCounts } from './CategoryCounts';
import { GapNote } from './GapNote';
import type { TourDay } from './useTourSummary';

interface TotalsCardProps extends Pick<TourDay, 'totals' | 'pins'> {
  dayCount: number;
}

export function TotalsCard({ totals, dayCount, pins }: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatDateTime, formatDistance, formatDuration } = useFormatters();
  return (
    <Card gap="md">
      <Column>
        <AppText variant="label" color="textSecondary">
          {t('summary.totalDistance')}
        </AppText>
        <AppText variant="display" color="primary" isNumeric>
          {formatDistance(totals?.lengthM ?? 0)}
        </AppText>
        <GapNote gapLengthM={totals?.gapLengthM} />
      </Column>
      <Column gap="sm">
        {totals && (
          <>
            <ValueRow label={t('summary.startTime')} value={formatDateTime(totals.startTimeMs)} />
            <ValueRow label={t('summary.endTime')} value={formatDateTime(totals.endTimeMs)} />
            <ValueRow label={t('summary.movingTime')} value={formatDuration(totals.movingTimeMs)} />
          </>
        )}
        <ValueRow
          label={t('summary.dayCount')}
          value={t('summary.dayCountValue', { count: dayCount })}
        />
        <ValueRow label={t('summary.pins')} value={formatCount(pins.length)} />
      </Column>
      <CategoryCounts pins={pins} />
    </Card>
  );
}
