import { MAX_PHOTO_COUNT } from '@ovoo/core';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Stack';
import type { ImageSource } from '../../device';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import type { PhotoItem } from '../../media/PhotoService';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { SPACING, useTheme } from '../../theme';
import { PhotoTile } from './PhotoTile';

const SOURCE_ICONS = [
  ['camera', Camera],
  ['gallery', Images],
] as const;

interface PhotoStripProps {
  photos: readonly PhotoItem[];
  isAdding: boolean;
  onAdd: (source: ImageSource) => void;
  onRemove: (photoId: string) => void;
  onNewPhotoLayout: () => void;
}

export function PhotoStrip({
  photos,
  isAdding,
  onAdd,
  onRemove,
  onNewPhotoLayout,
}: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  const shownPhotoIdRef = useRef<string>(null);
  const photoIds = photos.map(photo => photo.id);
  const [isRemovalGuarded, startRemovalGuard] = useDoubleTapGuard();

  // The next photo's remove button moves to the position of the removed one.
  function removePhoto(photoId: string): void {
    if (isRemovalGuarded) return;
    startRemovalGuard();
    onRemove(photoId);
  }

  function scrollToNewPhoto(): void {
    const lastPhoto = photos[photos.length - 1];
    if (lastPhoto?.uploadState !== 'draft' || lastPhoto.id === shownPhotoIdRef.current) return;
    shownPhotoIdRef.current = lastPhoto.id;
    scrollViewRef.current?.scrollToEnd();
    onNewPhotoLayout();
  }

  return (
    <Column gap="sm">
      <Row style={styles.labelRow}>
        <AppText variant="label" style={styles.flexible}>
          {t('pins.photos.label')}
        </AppText>
        {isAdding && (
          <ActivityIndicator aria-label={t('pins.photos.processing')} color={colors.primary} />
        )}
        <AppText
          variant="caption"
          color="textSecondary"
          isNumeric>{`${photos.length} / ${MAX_PHOTO_COUNT}`}</AppText>
      </Row>
      {photos.length > 0 && (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={scrollToNewPhoto}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              photoNumber={index + 1}
              onOpen={() =>
                navigation.navigate('PhotoViewer', {
                  pinId: photo.pinId,
                  photoIds,
                  initialIndex: index,
                })
              }
              onRemove={() => removePhoto(photo.id)}
            />
          ))}
        </ScrollView>
      )}
      <Row isWrapping>
        {SOURCE_ICONS.map(([source, icon]) => (
          <Button
            key={source}
            icon={icon}
            variant="surface"
            isCompact
            label={t(`pins.photos.${source}`)}
            isDisabled={isAdding}
            onPress={() => onAdd(source)}
            style={styles.flexible}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  labelRow: { paddingHorizontal: SPACING.xs },
  flexible: { flexGrow: 1 },
  strip: { marginHorizontal: -SPACING.lg },
  stripContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
