import { MAX_PHOTO_COUNT } from '@ovoo/core';
import { useRoute } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/Dialog';
import { showToast } from '../../components/Toast';
import type { PinDraft } from '../../database/pinDraftRepository';
import type { ImageSource } from '../../device';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUserServices } from '../../hooks/useServices';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { PhotoItem } from '../../media/PhotoService';
import type { RootScreenProps } from '../../navigation/types';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useListPhotosQuery } from '../../store/pinApi';
import type { PinEditorSetup } from '../../store/pinEditorApi';
import { useDateSelection } from '../map/useDateSelection';
import { useDraftStorage } from './useDraftStorage';

interface PinEditorState {
  draft: PinDraft;
  photos: readonly PhotoItem[];
  isAddingPhotos: boolean;
  isSaving: boolean;
  /** Keeps its identity. */
  updateDraft: (changes: Partial<PinDraft>) => void;
  addPhotos: (source: ImageSource) => void;
  savePin: () => void;
  deletePin: () => void;
}

export function usePinEditor({ initialDraft, isRestored }: PinEditorSetup): PinEditorState {
  const { t } = useTranslation();
  const services = useUserServices();
  const navigation = useRootNavigation();
  const selectedDate = useRoute<RootScreenProps<'PinEditor'>['route']>().params.localDate;
  const selectDate = useDateSelection();
  const { showConfirmation } = useDialogs();
  const [draft, setDraft] = useState(initialDraft);
  const { pinId, removedPhotoIds } = draft;
  const { runOperation, closeDraft, discardDraft } = useDraftStorage(draft, draft !== initialDraft);
  const updateDraft = useCallback(
    (changes: Partial<PinDraft>) => setDraft(current => ({ ...current, ...changes })),
    [],
  );

  const { data: storedPhotos } = useListPhotosQuery(pinId);
  const photos = useMemo(
    () => storedPhotos?.filter(photo => !removedPhotoIds.includes(photo.id)) ?? [],
    [storedPhotos, removedPhotoIds],
  );

  const [addPhotos, isAddingPhotos] = useAsyncAction(async (source: ImageSource) => {
    const { problem } = await runOperation(() => services.photos.addPhotos(draft, source));
    if (!problem) return;
    const key = problem === 'permission_denied' ? (`${source}_denied` as const) : problem;
    showToast(t(`pins.photos.problem.${key}`, { maxCount: MAX_PHOTO_COUNT }), 'error');
  });

  const hasUnsavedChanges =
    isRestored ||
    isAddingPhotos ||
    !isEqual(draft, initialDraft) ||
    photos.some(photo => photo.uploadState === 'draft');
  const disableGuard = useUnsavedChangesGuard(hasUnsavedChanges, discardDraft);
  // A reverted edit or a cancelled camera leaves a stored draft, which the next launch would reopen.
  useEffect(() => {
    if (!hasUnsavedChanges)
      return navigation.addListener('beforeRemove', () => void discardDraft());
  }, [navigation, hasUnsavedChanges, discardDraft]);

  async function closeEditor(operation: () => Promise<unknown>, message: string): Promise<void> {
    await closeDraft(operation);
    disableGuard();
    navigation.goBack();
    showToast(message);
  }

  const [savePin, isSaving] = useAsyncAction(async () => {
    await closeEditor(() => services.pinDrafts.savePin(draft), t('pins.editor.saved'));
    // A pin that is added while recording has today's date, which another day's filter would hide.
    if (selectedDate && selectedDate !== draft.localDate) selectDate(draft.localDate);
  });

  const [deletePin] = useAsyncAction(async () => {
    const isConfirmed = await showConfirmation({
      title: t('pins.deletion.title'),
      message: t('pins.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      await closeEditor(() => services.pins.deletePin(pinId), t('pins.deletion.done'));
  });

  return { draft, photos, isAddingPhotos, isSaving, updateDraft, addPhotos, savePin, deletePin };
}
