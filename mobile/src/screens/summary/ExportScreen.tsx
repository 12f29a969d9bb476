import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen, ScreenHeader, ScreenScrollView } from '../../components/Screen';
import { Column } from '../../components/Stack';
import type { ExportFormat } from '../../export/ExportService';
import type { RootScreenProps } from '../../navigation/types';
import { useGetProjectQuery } from '../../store/projectApi';
import { SPACING } from '../../theme';
import { DayChips } from '../map/DayChips';
import { useProjectDay } from '../map/useProjectDay';
import { RouteDownloadNotice } from '../projectDetail/RouteDownloadNotice';
import { useRouteDownloadFraction } from '../projectDetail/useRouteDownloadFraction';
import { ExportControls } from './ExportControls';
import { ExportFormatOptions } from './ExportFormatOptions';

export function ExportScreen({ route, navigation }: RootScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const projectDay = useProjectDay(route.params);
  const { projectId, localDate, isLoading, availableDates } = projectDay;
  const { data: project } = useGetProjectQuery(projectId);
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('gpx');
  const hasPins = projectDay.pins.length > 0;
  // A file of a partly downloaded route would look complete to its recipient.
  const isRouteIncomplete = useRouteDownloadFraction(projectId) !== null;
  const header = <ScreenHeader title={t('summary.export.title')} subtitle={project?.name} />;

  function getUnavailableReason(format: ExportFormat): string | null {
    if (format === 'pins_csv') return hasPins ? null : t('summary.export.noPins');
    return isRouteIncomplete ? t('summary.export.routeIncomplete') : null;
  }

  if (isLoading || availableDates.length === 0) {
    return (
      <Screen header={header}>
        {isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon={Share}
            title={t('summary.empty.title')}
            message={t('summary.export.emptyMessage')}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <ExportControls
          request={{ projectId, localDate, format: selectedFormat }}
          isDisabled={getUnavailableReason(selectedFormat) !== null}
        />
      }>
      <ScreenScrollView>
        <RouteDownloadNotice projectId={projectId} />
        <Column gap="xs">
          <AppText variant="label" style={styles.label}>
            {t('summary.export.range')}
          </AppText>
          <DayChips
            projectDay={projectDay}
            onSelect={date => navigation.setParams({ localDate: date })}
            style={styles.dayChips}
          />
        </Column>
        <Column gap="sm">
          <AppText variant="label" style={styles.label}>
            {t('summary.export.format')}
          </AppText>
          <ExportFormatOptions
            selectedFormat={selectedFormat}
            getUnavailableReason={getUnavailableReason}
            onSelect={setSelectedFormat}
          />
          <AppText variant="caption" color="textSecondary" style={styles.label}>
            {t('summary.export.offlineHint')}
          </AppText>
        </Column>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs },
  dayChips: { marginHorizontal: -SPACING.lg },
});
