import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PdfViewProps } from '../../../mobile/src/device';
import type { BrowserFileSystem } from './BrowserFileSystem';
// The viewer reads a global that pdf.js defines, so `pdfRenderer` must be imported first.
import { loadPdf } from './pdfRenderer';
import { EventBus, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import 'pdfjs-dist/legacy/web/pdf_viewer.css';

const DISABLED_LAYER_MODE = 0;

export function PdfView({
  fileSystem,
  path,
  accessibilityLabel,
  scale,
  onPageChange,
  onError,
}: PdfViewProps & { fileSystem: BrowserFileSystem }): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedViewer, setLoadedViewer] = useState<{ viewer: PDFViewer; fitScale: number }>();
  const reportPage = useEffectEvent(onPageChange);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!containerRef.current) return;
    const unmountController = new AbortController();
    const eventBus = new EventBus();
    const options = {
      container: containerRef.current,
      eventBus,
      removePageBorders: true,
      textLayerMode: DISABLED_LAYER_MODE,
      abortSignal: unmountController.signal,
    };
    const viewer = new PDFViewer(options);
    eventBus.on('pagechanging', () => reportPage(viewer.currentPageNumber, viewer.pagesCount));
    eventBus.on('pagesinit', () => {
      viewer.currentScaleValue = 'page-width';
      setLoadedViewer({ viewer, fitScale: viewer.currentScale });
      reportPage(1, viewer.pagesCount);
    });

    const loadingTask = fileSystem.readBytes(path).then(loadPdf);
    loadingTask
      .then(async ({ promise }) => viewer.setDocument(await promise))
      .catch((error: Error) => {
        if (unmountController.signal.aborted) return;
        reportError(error.name === 'PasswordException' ? 'password_required' : 'unreadable');
      });
    return () => {
      unmountController.abort();
      // A failure to read the file was reported above.
      loadingTask.then(task => task.destroy()).catch(() => undefined);
    };
  }, [fileSystem, path]);

  useEffect(() => {
    if (loadedViewer) loadedViewer.viewer.currentScale = loadedViewer.fitScale * scale;
  }, [loadedViewer, scale]);

  return (
    <div
      ref={containerRef}
      role="document"
      aria-label={accessibilityLabel}
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflow: 'auto' }}>
      <div className="pdfViewer" />
    </div>
  );
}
