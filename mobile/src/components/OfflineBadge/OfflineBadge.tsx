import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../hooks/useDeviceState';
import { Badge } from '../Badge';

export function OfflineBadge(): ReactElement | null {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  return isConnected ? null : <Badge icon={CloudOff} tone="warning" label={t('common.offline')} />;
}
