import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Close from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconProps } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { PhotoItem } from '../../media/PhotoService';
import { createThemedStyles, RADII, SPACING, useTheme } from '../../theme';
import { PhotoThumbnail } from './PhotoThumbnail';
import { useUploadState } from './useUploadState';

/** Keeps a tile's center outside its remove button. */
const PHOTO_TILE_SIZE = 100;

const UPLOAD_ICONS = {
  pending: { icon: CloudUpload, color: 'warning' },
  done: { icon: CloudCheck, color: 'primary' },
  failed: { icon: CloudAlert, color: 'error' },
} satisfies Record<string, IconProps>;

interface PhotoTileProps {
  photo: PhotoItem;
  /** Starts at 1. */
  photoNumber: number;
  onOpen: () => void;
  onRemove: () => void;
}

export function PhotoTile({ photo, photoNumber, onOpen, onRemove }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const uploadState = useUploadState(photo);
  return (
    <View>
      <Touchable
        aria-label={t('pins.photos.open', {
          photoNumber,
          uploadState: t(`pins.photos.uploadState.${uploadState}`),
        })}
        onPress={onOpen}>
        <PhotoThumbnail
          uri={photo.thumbnailUri}
          size={PHOTO_TILE_SIZE}
          label={t('pins.photos.photo', { photoNumber })}
        />
        {uploadState !== 'draft' && (
          <View style={[styles.badge, styles.uploadState]}>
            {uploadState === 'uploading' ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon {...UPLOAD_ICONS[uploadState]} size={18} />
            )}
          </View>
        )}
      </Touchable>
      <Touchable
        aria-label={t('pins.photos.remove', { photoNumber })}
        onPress={onRemove}
        style={styles.remove}>
        <View style={styles.badge}>
          <Icon icon={Close} size={16} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  uploadState: { position: 'absolute', left: SPACING.xs, bottom: SPACING.xs },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: SPACING.xs },
}));
