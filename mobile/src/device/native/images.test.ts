import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';
import { imageResizer } from './imageResizer';

test('returns decoded paths and capture times, without asking iOS for library access', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [
      { uri: 'file:///cache/IMG%201.jpg', timestamp: '2026-09-01T10:00:00.000+0800' },
      { uri: 'file:///cache/2.jpg' },
      // Android formats the EXIF placeholder 0000:00:00 00:00:00 like this.
      { uri: 'file:///cache/3.jpg', timestamp: '0002-11-30T00:00:00.000+0800' },
    ],
  });
  expect(await imagePicker.pickImages('gallery', 3)).toEqual({
    status: 'picked',
    images: [
      { path: '/cache/IMG 1.jpg', takenAtMs: Date.parse('2026-09-01T02:00:00Z') },
      { path: '/cache/2.jpg', takenAtMs: null },
      { path: '/cache/3.jpg', takenAtMs: null },
    ],
  });
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ mediaType: 'photo', selectionLimit: 3, includeExtra: false }),
  );
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permission_denied'],
  [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
] as const)('reports the picker response %j as %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);
  expect(await imagePicker.pickImages('camera', 1)).toEqual({ status });
});

test('rejects for another picker error, which the library resolves with', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'others', errorMessage: 'ENOSPC' });
  await expect(imagePicker.pickImages('camera', 1)).rejects.toThrow('ENOSPC');
});

test('resizes from a file URI at quality 80, without metadata or upscaling', async () => {
  const output = { path: '/cache/output.JPEG', width: 1920, height: 1440 };
  jest.mocked(NativeImageResizer.createResizedImage).mockResolvedValue({
    ...output,
    uri: 'file:///cache/output.JPEG',
    name: 'output.JPEG',
    size: 1,
  });
  expect(await imageResizer.resizeImage('/cache/1.jpg', { maxEdgePx: 1920, quality: 0.8 })).toEqual(
    output,
  );
  expect(NativeImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///cache/1.jpg',
    1920,
    1920,
    'JPEG',
    80,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});
