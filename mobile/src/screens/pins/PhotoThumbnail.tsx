import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { createThemedStyles, RADII } from '../../theme';

interface PhotoThumbnailProps {
  /** Null until the photo is downloaded. */
  uri: string | null;
  size: number;
  /** The accessibility label. */
  label: string;
}

export function PhotoThumbnail({ uri, size, label }: PhotoThumbnailProps): ReactElement {
  const styles = useStyles();
  const dimensions = { width: size, height: size };
  return (
    <View style={[styles.frame, dimensions]}>
      {uri ? (
        <Image aria-label={label} source={{ uri }} fadeDuration={0} style={dimensions} />
      ) : (
        <Icon icon={CloudDownload} color="textSecondary" size={20} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.sm,
    backgroundColor: colors.divider,
  },
}));
