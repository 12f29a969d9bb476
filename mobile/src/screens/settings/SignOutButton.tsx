import { compact } from 'es-toolkit';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useDialogs } from '../../components/Dialog';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const services = useAppServices();
  const { showConfirmation } = useDialogs();
  const pendingCount = useAppSelector(state => state.sync.pendingCount);
  const isRecording = useAppSelector(state => state.recording.projectId !== null);

  const [confirmSignOut] = useAsyncAction(async () => {
    const isConfirmed = await showConfirmation({
      title: t('settings.signOut.title'),
      message: compact([
        pendingCount > 0
          ? t('settings.signOut.pending', { count: pendingCount })
          : t('settings.signOut.nonePending'),
        isRecording && t('settings.signOut.recording'),
        t('settings.signOut.needsConnection'),
      ]).join('\n\n'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) await services.signOut();
  });

  return (
    <Button
      variant="surface"
      icon={LogOut}
      label={t('settings.signOut.action')}
      onPress={confirmSignOut}
    />
  );
}
