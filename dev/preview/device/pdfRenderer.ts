import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentLoadingTask,
  PDFWorker,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import type { PdfRenderer } from '../../../mobile/src/device';
import { PDF_ASSETS_PATH } from '../previewEnvironment';
import type { BrowserFileSystem } from './BrowserFileSystem';

const RENDER_SCALE = 3;
const MAX_RENDER_EDGE_PX = 4_096;

GlobalWorkerOptions.workerSrc = workerUrl;
// Started at launch, so a PDF also opens after the browser itself goes offline.
const worker = new PDFWorker();

export function loadPdf(data: Uint8Array): PDFDocumentLoadingTask {
  return getDocument({
    data,
    worker,
    cMapUrl: `${PDF_ASSETS_PATH}/cmaps/`,
    iccUrl: `${PDF_ASSETS_PATH}/iccs/`,
    standardFontDataUrl: `${PDF_ASSETS_PATH}/standard_fonts/`,
    wasmUrl: `${PDF_ASSETS_PATH}/wasm/`,
  });
}

export function createPdfRenderer(fileSystem: BrowserFileSystem): PdfRenderer {
  return {
    async renderFirstPage(pdfPath) {
      const loadingTask = loadPdf(await fileSystem.readBytes(pdfPath));
      try {
        const page = await (await loadingTask.promise).getPage(1);
        const { width, height } = page.getViewport({ scale: 1 });
        const scale = Math.min(RENDER_SCALE, MAX_RENDER_EDGE_PX / Math.max(width, height));
        const viewport = page.getViewport({ scale });
        const canvas = document.createElement('canvas');
        canvas.width = viewport.width;
        canvas.height = viewport.height;
        await page.render({ canvas, viewport }).promise;
        const blob = await new Promise<Blob | null>(resolve => canvas.toBlob(resolve));
        if (!blob) throw new Error(`Cannot encode a ${canvas.width}x${canvas.height} PNG`);
        return fileSystem.createTemporaryFile(blob);
      } finally {
        await loadingTask.destroy();
      }
    },
  };
}
