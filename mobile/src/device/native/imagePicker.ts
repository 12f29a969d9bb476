import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { ImagePicker, ImageSource, PickedImage } from '../files';
import { convertUriToPath } from './fileUri';

function launchPicker(source: ImageSource, selectionLimit: number): Promise<ImagePickerResponse> {
  if (source === 'camera') return launchCamera({ mediaType: 'photo', saveToPhotos: false });
  return launchImageLibrary({
    mediaType: 'photo',
    selectionLimit,
    // This option adds the capture time. On iOS it would request access to the whole library.
    includeExtra: Platform.OS === 'android',
    // iOS transcodes HEIC to JPEG.
    assetRepresentationMode: 'compatible',
  });
}

function convertAsset({ uri, timestamp }: Asset): PickedImage {
  if (!uri) throw new Error('The image picker returned an asset without a uri');
  // The offset has no colon (+0800), which `Date.parse` is not required to accept.
  const takenAtMs = parseISO(timestamp ?? '').getTime();
  return { path: convertUriToPath(uri), takenAtMs: takenAtMs > 0 ? takenAtMs : null };
}

export const imagePicker: ImagePicker = {
  async pickImages(source, selectionLimit) {
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker(
      source,
      selectionLimit,
    );
    if (didCancel) return { status: 'cancelled' };
    if (errorCode === 'permission') return { status: 'permission_denied' };
    if (errorCode === 'camera_unavailable') return { status: 'camera_unavailable' };
    if (errorCode) throw new Error(`The image picker failed: ${errorMessage ?? errorCode}`);
    return { status: 'picked', images: (assets ?? []).map(convertAsset) };
  },
};
