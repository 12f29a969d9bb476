import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenHeader } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useUserServices } from '../../hooks/useServices';
import type { PhotoItem } from '../../media/PhotoService';
import type { RootScreenProps } from '../../navigation/types';
import { useListPhotosQuery } from '../../store/pinApi';
import { useUploadState } from './useUploadState';

function PhotoCaption({ photo }: { photo: PhotoItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const uploadState = useUploadState(photo);
  return (
    <AppText
      variant="caption"
      maxFontSizeMultiplier={1.4}
      color={uploadState === 'failed' ? 'error' : 'textSecondary'}>
      {`${formatDateTime(Date.parse(photo.takenAt))} · ${t(`pins.photos.uploadState.${uploadState}`)}`}
    </AppText>
  );
}

export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const services = useUserServices();
  const { pinId, photoIds, initialIndex } = route.params;
  const query = useListPhotosQuery(pinId);
  const photos = query.data?.filter(({ id }) => photoIds.includes(id)) ?? [];
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [{ width, height }, handleLayout] = useLayoutSize();
  const [sharePhoto, isSharing] = useAsyncAction((item: PhotoItem) =>
    services.photos.sharePhoto(item),
  );
  const photo = photos[index];

  function renderPhoto(item: PhotoItem, itemIndex: number): ReactElement {
    return item.uri ? (
      <Image
        accessible
        aria-label={t('pins.photos.photo', { photoNumber: itemIndex + 1 })}
        source={{ uri: item.uri }}
        resizeMethod="scale"
        style={fitContainer(item.width / item.height, { width, height })}
      />
    ) : (
      <View style={{ width, height }}>
        <EmptyState icon={CloudDownload} title={t('errors.file_not_downloaded')} />
      </View>
    );
  }

  if (!photo) {
    return (
      <Screen header={<ScreenHeader title={t('pins.photos.label')} />}>
        <QueryFallback query={{ ...query, data: query.data && null }} />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('pins.photos.viewerTitle', {
            photoNumber: index + 1,
            photoCount: photos.length,
          })}
          subtitle={<PhotoCaption photo={photo} />}
        />
      }
      footer={
        <Row>
          <IconButton
            icon={ChevronLeft}
            label={t('pins.photos.previous')}
            isDisabled={index === 0}
            onPress={() => galleryRef.current?.setIndex(index - 1)}
          />
          <Button
            icon={Share}
            label={t('common.share')}
            isDisabled={!photo.uri}
            isLoading={isSharing}
            onPress={() => sharePhoto(photo)}
            style={styles.share}
          />
          <IconButton
            icon={ChevronRight}
            label={t('pins.photos.next')}
            isDisabled={index === photos.length - 1}
            onPress={() => galleryRef.current?.setIndex(index + 1)}
          />
        </Row>
      }>
      <View onLayout={handleLayout} style={styles.gallery}>
        <Gallery
          ref={galleryRef}
          data={photos}
          keyExtractor={({ id }) => id}
          renderItem={renderPhoto}
          initialIndex={initialIndex}
          onIndexChange={setIndex}
          tapOnEdgeToItem={false}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, overflow: 'hidden' },
  share: { flex: 1 },
});
