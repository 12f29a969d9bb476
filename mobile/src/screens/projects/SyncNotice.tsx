import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import { SyncProgressBar } from '../settings/SyncProgressBar';

/** Explains why the list can be incomplete: approval was withdrawn, or the first pull is unfinished. */
export function SyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { problem, lastSyncedAt, isSyncing, isConnected } = useAppSelector(state => state.sync);

  if (problem === 'account_not_approved') {
    return (
      <Banner
        tone="error"
        title={t('errors.account_not_approved')}
        message={t('common.syncState.storedLocally')}
        style={styles.banner}
      />
    );
  }
  if (lastSyncedAt !== null) return null;
  if (isSyncing) {
    return (
      <Banner
        tone="primary"
        icon={CloudDownload}
        title={t('projects.restore.running')}
        style={styles.banner}>
        <SyncProgressBar />
      </Banner>
    );
  }
  if (isConnected && problem === null) return null;
  return (
    <Banner
      icon={CloudDownload}
      title={t('projects.restore.incomplete')}
      message={t(
        problem === 'storage_full' ? 'errors.storage_full' : 'projects.restore.incompleteHint',
      )}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
