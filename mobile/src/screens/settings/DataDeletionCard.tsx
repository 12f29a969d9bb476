import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useDialogs } from '../../components/Dialog';
import { showToast } from '../../components/Toast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUserServices } from '../../hooks/useServices';
import { useListDeletionRequestsQuery } from '../../store/settingsApi';
import { DeletionRequestRow } from './DeletionRequestRow';
import { SettingsCard } from './SettingsCard';
import { SettingsListRow } from './SettingsListRow';

export function DataDeletionCard(): ReactElement {
  const { t } = useTranslation();
  const { projects, deletionRequests } = useUserServices();
  const { showConfirmation } = useDialogs();
  const { data: requests } = useListDeletionRequestsQuery();

  const [confirmRequest] = useAsyncAction(async () => {
    // The request covers exactly the listed projects, even if a pull adds one meanwhile.
    const listedProjects = await projects.listProjectNames();
    const isConfirmed = await showConfirmation({
      title: t('settings.deletion.confirmTitle'),
      message:
        listedProjects.length > 0
          ? t('settings.deletion.confirmMessage', { count: listedProjects.length })
          : t('settings.deletion.confirmMessageWithoutProjects'),
      content: listedProjects.map(({ id, name }) => (
        <SettingsListRow key={id}>
          <AppText variant="label">{name}</AppText>
        </SettingsListRow>
      )),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletionRequests.requestDeletion(listedProjects.map(project => project.id));
    showToast(t('settings.deletion.requested'));
  });

  return (
    <SettingsCard icon={Trash} title={t('settings.deletion.title')}>
      <AppText variant="caption" color="textSecondary">
        {t('settings.deletion.description')}
      </AppText>
      <Button
        variant="danger"
        isCompact
        label={t('settings.deletion.action')}
        onPress={confirmRequest}
      />
      {requests?.map(request => (
        <DeletionRequestRow key={request.id} request={request} />
      ))}
    </SettingsCard>
  );
}
