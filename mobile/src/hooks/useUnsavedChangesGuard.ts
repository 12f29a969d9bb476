import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../components/Dialog';
import { useAsyncAction } from './useAsyncAction';

/**
 * Asks before any navigation removes a screen with unsaved changes. Returns a function that
 * disables the guard; call it after a successful save, before navigating.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => unknown,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showConfirmation } = useDialogs();
  const isDisabledRef = useRef(false);

  const [confirmDiscard] = useAsyncAction(async (action: NavigationAction) => {
    const shouldDiscard = await showConfirmation({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
    if (!shouldDiscard) return;
    await onDiscard?.();
    navigation.dispatch(action);
  });

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else confirmDiscard(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
