import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useUserServices } from '../../hooks/useServices';
import { useRootNavigation } from '../../navigation/useRootNavigation';

/** On mount, reopens the editor that was open when the process or the activity was destroyed. */
export function usePinDraftRestoration(): void {
  const { t } = useTranslation();
  const { pinDrafts } = useUserServices();
  const navigation = useRootNavigation();
  const showError = useErrorToast();

  const restoreDraft = useEffectEvent(async () => {
    const draft = await pinDrafts.findLatestDraft().catch(showError);
    if (!draft) return;
    const { projectId, pinId } = draft;
    navigation.navigate('ProjectDetail', { projectId });
    navigation.navigate('PinEditor', { projectId, pinId });
    showToast(t('pins.editor.draftRestored'));
  });

  useEffect(() => {
    void restoreDraft();
  }, []);
}
