import { MAX_MEMO_LENGTH, pinFieldsSchema } from '@ovoo/core';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type ScrollView, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenHeader, ScreenScrollView } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { useFormatters } from '../../hooks/useFormatters';
import type { PinEditorSetup } from '../../store/pinEditorApi';
import { useGetProjectQuery } from '../../store/projectApi';
import { SPACING } from '../../theme';
import { CategoryField } from './CategoryField';
import { PhotoStrip } from './PhotoStrip';
import { PositionField } from './PositionField';
import { ResumePrompt } from './ResumePrompt';
import { usePinEditor } from './usePinEditor';

export function PinEditor(setup: PinEditorSetup): ReactElement {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const editor = usePinEditor(setup);
  const { draft, updateDraft } = editor;
  const { data: project } = useGetProjectQuery(draft.projectId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const memoInputRef = useRef<TextInput>(null);
  const memoOffsetRef = useRef(0);

  function scrollToMemo(): void {
    scrollViewRef.current?.scrollTo({ y: memoOffsetRef.current - SPACING.sm });
  }

  function submitPin(): void {
    setIsSubmitted(true);
    Keyboard.dismiss();
    const [issue] = pinFieldsSchema.safeParse({ ...draft, ...draft.position }).error?.issues ?? [];
    if (!issue) editor.savePin();
    else if (issue.path[0] === 'memo') scrollToMemo();
    else scrollViewRef.current?.scrollTo({ y: 0 });
  }

  function takePhoto(): void {
    scrollViewRef.current?.scrollToEnd();
    editor.addPhotos('camera');
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(draft.isNew ? 'pins.editor.newTitle' : 'pins.editor.editTitle')}
          subtitle={`${formatMonthDay(draft.localDate)} · ${project?.name ?? ''}`}
          actions={
            !draft.isNew && (
              <IconButton
                icon={Trash}
                label={t('pins.deletion.action')}
                onPress={editor.deletePin}
              />
            )
          }
        />
      }
      footer={
        <Row>
          <IconButton
            icon={Camera}
            iconSize={24}
            label={t('pins.photos.take')}
            onPress={takePhoto}
            style={styles.camera}
          />
          <Button
            label={t('common.save')}
            isLoading={editor.isSaving}
            onPress={submitPin}
            style={styles.save}
          />
        </Row>
      }>
      <ScreenScrollView
        ref={scrollViewRef}
        // The keyboard shrinks the scroll view after the memo has received the focus.
        onLayout={() => memoInputRef.current?.isFocused() && scrollToMemo()}>
        <PositionField
          projectId={draft.projectId}
          position={draft.position}
          categoryId={draft.categoryId}
          mapCenter={setup.mapCenter}
          routeDate={setup.routeDate}
          isSubmitted={isSubmitted}
          onChange={updateDraft}
        />
        {!setup.initialDraft.position && project && <ResumePrompt project={project} />}
        <CategoryField
          categoryId={draft.categoryId}
          isSubmitted={isSubmitted}
          onChange={updateDraft}
        />
        <View onLayout={event => (memoOffsetRef.current = event.nativeEvent.layout.y)}>
          <TextField
            ref={memoInputRef}
            multiline
            label={t('pins.memo.label')}
            placeholder={t('pins.memo.placeholder')}
            maxLength={MAX_MEMO_LENGTH}
            value={draft.memo}
            readOnly={editor.isSaving}
            onChangeText={memo => updateDraft({ memo })}
          />
        </View>
        <PhotoStrip
          photos={editor.photos}
          isAdding={editor.isAddingPhotos}
          onAdd={editor.addPhotos}
          onNewPhotoLayout={() => scrollViewRef.current?.scrollToEnd()}
          onRemove={photoId =>
            updateDraft({ removedPhotoIds: [...draft.removedPhotoIds, photoId] })
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { width: 72, alignSelf: 'stretch' },
  save: { flex: 1 },
});
