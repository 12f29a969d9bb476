import type {
  ImageResizer,
  PdfRenderer,
  ResizedImage,
  ResizeOptions,
} from '../../mobile/src/device';
import type { FakeFileSystem } from './FakeFileSystem';

const PDF_RENDER_SCALE = 2;

/** Its libraries load on first use, because most tests need neither. */
export class FakeRenderer implements ImageResizer, PdfRenderer {
  constructor(private readonly fileSystem: FakeFileSystem) {}

  async resizeImage(sourcePath: string, options: ResizeOptions): Promise<ResizedImage> {
    const sourceBytes = this.fileSystem.readBytes(sourcePath);
    const { default: sharp } = await import('sharp');
    const { data, info } = await sharp(sourceBytes)
      .autoOrient()
      .flatten({ background: 'white' })
      .resize(options.maxEdgePx, options.maxEdgePx, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: Math.round(options.quality * 100) })
      .toBuffer({ resolveWithObject: true });
    const path = this.fileSystem.createCacheFile(data, 'jpg');
    return { path, width: info.width, height: info.height };
  }

  /** Rejects an encrypted or malformed file. The PNG has the page's size but not its content. */
  async renderFirstPage(pdfPath: string): Promise<string> {
    const pdfBytes = this.fileSystem.readBytes(pdfPath);
    const { default: sharp } = await import('sharp');
    const { PDFDocument } = await import('@cantoo/pdf-lib');
    const page = (await PDFDocument.load(pdfBytes)).getPage(0);
    const width = Math.round(page.getWidth() * PDF_RENDER_SCALE);
    const height = Math.round(page.getHeight() * PDF_RENDER_SCALE);
    const image = sharp({ create: { width, height, channels: 3, background: 'white' } });
    return this.fileSystem.createCacheFile(await image.png().toBuffer(), 'png');
  }
}
