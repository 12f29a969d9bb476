import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { useFormatters } from '../../hooks/useFormatters';
import { useRouteSummary } from '../../hooks/useRouteSummary';
import { SPACING } from '../../theme';
import { selectRouteTotals } from '../../track/routeSummary';
import type { ProjectDayProps } from '../map/useProjectDay';
import { GapNote } from '../summary/GapNote';

export function RouteFigures({ projectDay }: ProjectDayProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatDistance, formatDuration } = useFormatters();
  const summary = useRouteSummary(projectDay.projectId).data;
  const {
    lengthM = 0,
    gapLengthM = 0,
    durationMs = 0,
  } = selectRouteTotals(summary, projectDay.localDate) ?? {};
  const figures = [
    { label: t('projectDetail.figures.length'), value: formatDistance(lengthM) },
    { label: t('projectDetail.figures.duration'), value: formatDuration(durationMs) },
    { label: t('projectDetail.figures.pinCount'), value: formatCount(projectDay.pins.length) },
  ].map(figure => (projectDay.isLoading ? { ...figure, value: '–' } : figure));
  return (
    <Column gap="xs" style={styles.container}>
      <Row isWrapping>
        {figures.map(({ label, value }) => (
          <Column
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={styles.figure}>
            <AppText variant="heading" maxFontSizeMultiplier={1.3} isNumeric>
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
      <GapNote gapLengthM={gapLengthM} color="warning" isCentered />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xs },
  figure: { flexGrow: 1, minWidth: 72, alignItems: 'center' },
});
