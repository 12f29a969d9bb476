import Cloud from 'lucide-react-native/icons/cloud';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { ValueRow } from '../../components/ValueRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncNow } from '../../hooks/useSyncNow';
import { parseErrorCode } from '../../store/errorCodes';
import { useAppSelector } from '../../store/hooks';
import type { SyncStatus } from '../../sync/syncStatus';
import { FailedRecordList } from './FailedRecordList';
import { SettingsCard } from './SettingsCard';
import { SyncProgressBar } from './SyncProgressBar';

function SyncExplanation({
  isSyncing,
  isConnected,
  problem,
  pendingCount,
  failedCount,
}: SyncStatus): ReactElement | null {
  const { t } = useTranslation();
  if (isSyncing) return <SyncProgressBar />;
  if (isConnected && problem) return <Banner title={t(`errors.${parseErrorCode(problem)}`)} />;
  if (isConnected && failedCount > 0) return null;
  const onlineKey = pendingCount > 0 ? 'waiting' : 'upToDate';
  return (
    <AppText variant="caption" color="textSecondary">
      {t(`settings.sync.${isConnected ? onlineKey : 'offline'}`)}
    </AppText>
  );
}

export function SyncCard(): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatDateTime } = useFormatters();
  const status = useAppSelector(state => state.sync);
  const { pendingCount, failedCount, lastSyncedAt } = status;
  const [syncNow, isRequested] = useSyncNow();

  return (
    <SettingsCard icon={Cloud} title={t('settings.sync.title')}>
      <Column gap="sm">
        <ValueRow label={t('settings.sync.pendingCount')} value={formatCount(pendingCount)} />
        <ValueRow
          label={t('settings.sync.failedCount')}
          value={formatCount(failedCount)}
          valueColor={failedCount > 0 ? 'error' : undefined}
        />
        <ValueRow
          label={t('settings.sync.lastSync')}
          value={lastSyncedAt ? formatDateTime(Date.parse(lastSyncedAt)) : t('settings.sync.never')}
        />
      </Column>
      <Button
        variant="tonal"
        isCompact
        icon={RefreshCw}
        label={t('settings.sync.syncNow')}
        isLoading={isRequested}
        onPress={syncNow}
      />
      <SyncExplanation {...status} />
      {failedCount > 0 && <FailedRecordList />}
    </SettingsCard>
  );
}
