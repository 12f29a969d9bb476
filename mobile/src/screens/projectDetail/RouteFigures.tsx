import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { useFormatters } from '../../hooks/useFormatters';
import { useRouteSummary } from '../../hooks/useRouteSummary';
import { SPACING } from '../../theme';
import { selectRouteTotals } from '../../track/routeSummary';
import type { ProjectTabProps } from './projectTabProps';

const MIN_REPORTED_GAP_LENGTH_M = 100;

export function RouteFigures({ projectDay }: Pick<ProjectTabProps, 'projectDay'>): ReactElement {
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
  ];
  return (
    <Column gap="xs" style={styles.container}>
      <Row isWrapping>
        {figures.map(({ label, value }) => (
          <Column key={label} accessible style={styles.figure}>
            <AppText variant="heading" isNumeric>
              {projectDay.isLoading ? '–' : value}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
      {gapLengthM >= MIN_REPORTED_GAP_LENGTH_M && (
        <AppText variant="caption" color="warning" isCentered isNumeric>
          {t('projectDetail.figures.gapLength', { length: formatDistance(gapLengthM) })}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xs },
  figure: { flexGrow: 1, alignItems: 'center' },
});
