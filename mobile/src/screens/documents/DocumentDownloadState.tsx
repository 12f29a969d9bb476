import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useTransferFraction } from './useTransferFraction';

/** Shown in place of a document whose file is not on this phone. */
export function DocumentDownloadState({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation();
  const transferFraction = useTransferFraction(documentId);
  const [syncNow, isSyncRequested] = useSyncNow();

  if (transferFraction !== null) {
    return (
      <EmptyState
        icon={CloudDownload}
        title={t('documents.downloading')}
        message={t('documents.downloadHint')}>
        <ProgressBar label={t('documents.downloading')} fraction={transferFraction} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('errors.file_not_downloaded')}
      message={t('documents.downloadHint')}
      action={{
        variant: 'surface',
        label: t('documents.download'),
        isLoading: isSyncRequested,
        onPress: syncNow,
      }}
    />
  );
}
