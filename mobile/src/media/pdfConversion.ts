import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';
import { isStorageFullError } from '../database/storageErrors';
import type { DeviceServices } from '../device';
import { RecordError } from '../records/RecordError';
import { encodeImage } from './imageEncoding';

export type ConversionDevice = Pick<DeviceServices, 'fileSystem' | 'imageResizer' | 'pdfRenderer'>;

const [, PAGE_LONG_EDGE_PT] = PageSizes.A4;

async function isEncryptedPdf(bytes: Uint8Array): Promise<boolean> {
  const pdf = await PDFDocument.load(bytes, {
    ignoreEncryption: true,
    updateMetadata: false,
  }).catch(() => null);
  return pdf?.isEncrypted ?? false;
}

/** Resolves to the path of a PNG of page one, in the cache directory. */
export async function convertPdfToImage(
  { fileSystem, pdfRenderer }: ConversionDevice,
  pdfPath: string,
): Promise<string> {
  try {
    return await pdfRenderer.renderFirstPage(pdfPath);
  } catch (error) {
    if (isStorageFullError(error)) throw error;
    // Encryption is checked only after a failure: a PDF with only an owner password renders.
    const isEncrypted = await isEncryptedPdf(await fileSystem.readBytes(pdfPath));
    throw new RecordError(
      isEncrypted ? 'pdf_password_protected' : 'pdf_unreadable',
      `PDF rendering failed: ${String(error)}`,
    );
  }
}

/** Resolves to a PDF with one upright page of the image's aspect ratio. */
export async function convertImageToPdf(
  { fileSystem, imageResizer }: ConversionDevice,
  imagePath: string,
  title: string,
): Promise<Uint8Array> {
  // pdf-lib ignores EXIF orientation and decodes PNG in JavaScript; a native re-encode avoids both.
  const { path: jpegPath } = await encodeImage(imageResizer, imagePath, 'page');
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  const image = await pdf.embedJpg(await fileSystem.readBytes(jpegPath));
  await fileSystem.deletePath(jpegPath);
  const size = image.scaleToFit(PAGE_LONG_EDGE_PT, PAGE_LONG_EDGE_PT);
  pdf.addPage([size.width, size.height]).drawImage(image, size);
  return pdf.save();
}
