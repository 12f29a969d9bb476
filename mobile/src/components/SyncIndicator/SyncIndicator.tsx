import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RecordSyncState } from '../../database/recordSyncState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUserServices } from '../../hooks/useServices';
import { parseErrorCode } from '../../store/errorCodes';
import { MIN_TOUCH_SIZE } from '../../theme';
import { useDialogs } from '../Dialog';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';

const RETRY_ICON_SIZE = 32;

interface SyncIndicatorProps {
  record: RecordSyncState & { id: string };
}

function RetryButton({ record }: SyncIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useUserServices();
  const { showConfirmation } = useDialogs();
  const [showErrorDialog] = useAsyncAction(async () => {
    const shouldRetry = await showConfirmation({
      title: t('common.syncState.error'),
      message: `${t(`errors.${parseErrorCode(record.syncErrorCode)}`)}\n\n${t('common.syncState.storedLocally')}`,
      confirmLabel: t('common.retry'),
      cancelLabel: t('common.close'),
    });
    if (shouldRetry) await sync.retryRecord(record.id);
  });
  return (
    <Touchable
      aria-label={t('common.syncState.showError')}
      onPress={showErrorDialog}
      style={styles.button}>
      <IconTile icon={RotateCw} tone="error" size={RETRY_ICON_SIZE} />
    </Touchable>
  );
}

/** In state `error` it is a button, so it must be a sibling of a row's touchable, not a child. */
export function SyncIndicator({ record }: SyncIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const { syncState } = record;
  if (syncState === 'error') return <RetryButton record={record} />;
  return (
    <View style={styles.container}>
      <Icon
        icon={syncState === 'synced' ? CloudCheck : CloudUpload}
        color={syncState === 'synced' ? 'primary' : 'warning'}
        label={t(`common.syncState.${syncState}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: (RETRY_ICON_SIZE - MIN_TOUCH_SIZE) / 2,
  },
  container: { width: MIN_TOUCH_SIZE, alignItems: 'center', pointerEvents: 'none' },
});
