import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { ValueRow } from '../../components/ValueRow';
import { useFormatters } from '../../hooks/useFormatters';
import { CategoryCounts } from './CategoryCounts';
import { GapNote } from './GapNote';
import type { TourDay } from './useTourSummary';

interface DayCardProps extends TourDay {
  onSelectDay: (localDate: string) => void;
}

export const DayCard = memo(function DayCard({
  localDate,
  totals,
  pins,
  onSelectDay,
}: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDistance, formatDuration, formatTime } = useFormatters();
  return (
    // Without an `aria-label`, a screen reader reads every figure in the card.
    <Touchable onPress={() => onSelectDay(localDate)}>
      <Card gap="md">
        <Row gap="xs">
          <Row isFlexible isWrapping style={styles.title}>
            <AppText variant="rowTitle">{formatDay(localDate)}</AppText>
            <AppText variant="rowTitle" color={totals ? 'primary' : 'textSecondary'} isNumeric>
              {totals ? formatDistance(totals.lengthM) : t('summary.noRoute')}
            </AppText>
          </Row>
          <Icon icon={ChevronRight} color="textSecondary" size={18} />
        </Row>
        {totals && (
          <Column gap="xs">
            <ValueRow
              label={t('summary.timeRange')}
              value={`${formatTime(totals.startTimeMs)} – ${formatTime(totals.endTimeMs)}`}
            />
            <ValueRow label={t('summary.movingTime')} value={formatDuration(totals.movingTimeMs)} />
            <GapNote gapLengthM={totals.gapLengthM} />
          </Column>
        )}
        <CategoryCounts pins={pins} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  title: { justifyContent: 'space-between' },
});
