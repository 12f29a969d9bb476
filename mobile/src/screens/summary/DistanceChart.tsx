import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, SPACING } from '../../theme';
import type { TourDay } from './useTourSummary';

interface DistanceChartProps {
  days: readonly TourDay[];
  onSelectDay: (localDate: string) => void;
}

interface DistanceBarProps extends Pick<DistanceChartProps, 'onSelectDay'> {
  localDate: string;
  lengthM: number;
  widthPercent: number;
}

const DistanceBar = memo(function DistanceBar({
  localDate,
  lengthM,
  widthPercent,
  onSelectDay,
}: DistanceBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDistance } = useFormatters();
  const styles = useStyles();
  const day = formatDay(localDate);
  const distance = formatDistance(lengthM);
  return (
    <Touchable
      aria-label={t('summary.showOnMap', { day, distance })}
      onPress={() => onSelectDay(localDate)}
      style={styles.row}>
      <Row style={styles.labels}>
        <AppText variant="caption" color="textSecondary">
          {day}
        </AppText>
        <AppText variant="captionStrong" isNumeric>
          {distance}
        </AppText>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${widthPercent}%` }]} />
      </View>
    </Touchable>
  );
});

/** The bars are horizontal, so each is a full touch target for any number of days. */
export function DistanceChart({ days, onSelectDay }: DistanceChartProps): ReactElement {
  const { t } = useTranslation();
  const bars = days.map(({ localDate, totals }) => ({ localDate, lengthM: totals?.lengthM ?? 0 }));
  const maxLengthM = Math.max(1, ...bars.map(bar => bar.lengthM));
  return (
    <Card gap="sm">
      <Column>
        <AppText role="heading" variant="rowTitle">
          {t('summary.chart')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('summary.chartHint')}
        </AppText>
      </Column>
      <Column>
        {bars.map(bar => (
          <DistanceBar
            key={bar.localDate}
            {...bar}
            widthPercent={Math.round((100 * bar.lengthM) / maxLengthM)}
            onSelectDay={onSelectDay}
          />
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { justifyContent: 'center', gap: SPACING.xs, paddingVertical: 6 },
  labels: { justifyContent: 'space-between' },
  track: { borderRadius: SPACING.xs, backgroundColor: colors.surfaceVariant },
  bar: { height: 14, borderRadius: SPACING.xs, backgroundColor: colors.routeLine },
}));
