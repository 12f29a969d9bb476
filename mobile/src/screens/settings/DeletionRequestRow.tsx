import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Stack';
import type { DeletionRequestItem } from '../../database/deletionRequestRepository';
import { useFormatters } from '../../hooks/useFormatters';
import { SettingsListRow } from './SettingsListRow';

const STATUS_APPEARANCES = {
  queued: { tone: 'warning', icon: CloudUpload },
  sent: { tone: 'neutral', icon: Send },
  done: { tone: 'primary', icon: Check },
} as const;

export function DeletionRequestRow({ request }: { request: DeletionRequestItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const status = request.syncState === 'synced' ? request.status : 'queued';
  return (
    <SettingsListRow>
      <Column isFlexible>
        <AppText variant="label">
          {t('settings.deletion.projectCount', { count: request.projectIds.length })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDateTime(Date.parse(request.requestedAt))}
        </AppText>
      </Column>
      <Badge label={t(`settings.deletion.status.${status}`)} {...STATUS_APPEARANCES[status]} />
    </SettingsListRow>
  );
}
