import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { LoadingState } from '../../components/LoadingState';
import { Screen, ScreenHeader, ScreenScrollView } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { useGetProjectQuery } from '../../store/projectApi';
import { RouteDownloadNotice } from '../projectDetail/RouteDownloadNotice';
import { DayCard } from './DayCard';
import { DistanceChart } from './DistanceChart';
import { TotalsCard } from './TotalsCard';
import { useTourSummary } from './useTourSummary';

export function TourSummaryScreen({
  route,
  navigation,
}: RootScreenProps<'TourSummary'>): ReactElement {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { data: project } = useGetProjectQuery(projectId);
  const { status, days, totals, pins, reload } = useTourSummary(projectId);

  const selectDay = useCallback(
    (localDate: string) =>
      navigation.popTo('ProjectDetail', { projectId, localDate, screen: 'Route' }),
    [navigation, projectId],
  );

  function renderContent(): ReactElement {
    if (status === 'error') return <ErrorState error={{ code: 'unexpected' }} onRetry={reload} />;
    if (status === 'loading') return <LoadingState />;
    if (days.length === 0) {
      return (
        <EmptyState
          icon={ChartColumn}
          title={t('summary.empty.title')}
          message={t('summary.empty.message')}
        />
      );
    }
    return (
      <ScreenScrollView>
        <RouteDownloadNotice projectId={projectId} />
        <TotalsCard totals={totals} dayCount={days.length} pins={pins} />
        {totals && <DistanceChart days={days} onSelectDay={selectDay} />}
        <AppText role="heading" variant="heading">
          {t('summary.days')}
        </AppText>
        {days.map(day => (
          <DayCard key={day.localDate} {...day} onSelectDay={selectDay} />
        ))}
      </ScreenScrollView>
    );
  }

  const exportButton = days.length > 0 && (
    <IconButton
      icon={Share}
      label={t('summary.export.title')}
      onPress={() => navigation.navigate('Export', { projectId })}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('summary.title')} subtitle={project?.name} actions={exportButton} />
      }>
      {renderContent()}
    </Screen>
  );
}
