import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ProgressBar } from '../../components/ProgressBar';
import { useAppSelector } from '../../store/hooks';
import { useRouteDownloadFraction } from './useRouteDownloadFraction';

/** Explains why the map and the figures show less than the whole route. */
export function RouteDownloadNotice({ projectId }: { projectId: string }): ReactElement | null {
  const { t } = useTranslation();
  const fraction = useRouteDownloadFraction(projectId);
  const isSyncing = useAppSelector(state => state.sync.isSyncing);
  if (fraction === null) return null;
  const title = t(`projectDetail.download.${isSyncing ? 'progress' : 'incomplete'}`, {
    percent: Math.floor(fraction * 100),
  });
  return (
    <Banner
      tone={isSyncing ? 'primary' : 'warning'}
      icon={CloudDownload}
      title={title}
      message={isSyncing ? undefined : t('projectDetail.download.advice')}>
      {isSyncing && <ProgressBar label={title} fraction={fraction} />}
    </Banner>
  );
}
