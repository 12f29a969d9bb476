import { isKnownType, keepLocalCopy, pick } from '@react-native-documents/picker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import PdfThumbnail from 'react-native-pdf-thumbnail';
import Share from 'react-native-share';
import { documentPicker } from './documentPicker';
import { NativePdfView } from './NativePdfView';
import { pdfRenderer } from './pdfRenderer';
import { shareSheet } from './shareSheet';

describe('documentPicker', () => {
  const sourceUri = 'content://provider/42';
  const pickPdf = () => documentPicker.pickDocument(['application/pdf']);

  beforeEach(() => {
    (isKnownType as jest.Mock).mockReturnValue({ UTType: 'com.adobe.pdf' });
    (pick as jest.Mock).mockResolvedValue([{ uri: sourceUri, name: null }]);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([
        { status: 'success', sourceUri, localUri: 'file:///App%20Cache/document.tmp' },
      ]);
  });

  test.each([
    ['android', 'application/pdf'],
    ['ios', 'com.adobe.pdf'],
  ] as const)(
    'on %s, filters by %s and copies a file that has no name',
    async (platform, expectedType) => {
      jest.replaceProperty(Platform, 'OS', platform);
      expect(await pickPdf()).toEqual({ path: '/App Cache/document.tmp', fileName: null });
      expect(pick).toHaveBeenCalledWith({ mode: 'import', type: [expectedType] });
    },
  );

  test('resolves to null on cancellation', async () => {
    jest.mocked(pick).mockRejectedValue(Object.assign(new Error(), { code: 'OPERATION_CANCELED' }));
    expect(await pickPdf()).toBeNull();
  });

  test('rejects for a failed copy, which the library resolves with', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'ENOSPC' }]);
    await expect(pickPdf()).rejects.toThrow('ENOSPC');
  });
});

test('renders page index 0 from a file URI, which iOS requires', async () => {
  jest
    .mocked(PdfThumbnail.generate)
    .mockResolvedValue({ uri: 'file:///cache/a%20b.png', width: 1785, height: 2526 });
  expect(await pdfRenderer.renderFirstPage('/records/1.pdf')).toBe('/cache/a b.png');
  expect(PdfThumbnail.generate).toHaveBeenCalledWith('file:///records/1.pdf', 0);
});

test('shares a file whose name has URI delimiters, and does not fail on cancellation', async () => {
  await shareSheet.shareFile('/cache/Tour #2 50%.pdf', 'application/pdf');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/Tour%20%232%2050%25.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('the PDF view fits the page width, and reports pages and the cause of a failure', () => {
  const [onPageChange, onError] = [jest.fn(), jest.fn()];
  render(
    <NativePdfView
      path="/50%/1.pdf"
      accessibilityLabel="확정서"
      scale={1}
      onPageChange={onPageChange}
      onError={onError}
    />,
  );
  const { props } = screen.UNSAFE_getByType(Pdf);
  expect(props).toMatchObject({
    source: { uri: 'file:///50%25/1.pdf' },
    fitPolicy: 0,
    trustAllCerts: false,
  });

  props.onLoadComplete(3, '/50%/1.pdf');
  props.onPageChanged(2, 3);
  props.onError(new Error('Password required or incorrect password.'));
  props.onError(new Error('Load pdf failed. path=/password.pdf'));
  expect(onPageChange.mock.calls).toEqual([
    [1, 3],
    [2, 3],
  ]);
  expect(onError.mock.calls).toEqual([['password_required'], ['unreadable']]);
});
