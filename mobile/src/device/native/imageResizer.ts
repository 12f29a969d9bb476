import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../files';
import { convertPathToUri } from './fileUri';

const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage(sourcePath, { maxEdgePx, quality }) {
    const { path, width, height } = await NativeImageResizer.createResizedImage(
      // Android applies the EXIF orientation only to a URI that has a scheme.
      convertPathToUri(sourcePath),
      maxEdgePx,
      maxEdgePx,
      'JPEG',
      Math.round(quality * 100),
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { path, width, height };
  },
};
