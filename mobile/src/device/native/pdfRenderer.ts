import PdfThumbnail from 'react-native-pdf-thumbnail';
import type { PdfRenderer } from '../files';
import { convertPathToUri, convertUriToPath } from './fileUri';

/** The library writes a PNG, at up to 216 dpi, only with its patch in `patches/`. */
export const pdfRenderer: PdfRenderer = {
  async renderFirstPage(pdfPath) {
    const { uri } = await PdfThumbnail.generate(convertPathToUri(pdfPath), 0);
    return convertUriToPath(uri);
  },
};
