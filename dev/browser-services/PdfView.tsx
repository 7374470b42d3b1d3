import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import type { PdfViewProps } from '@/shared/services';

const RENDER_SCALE = 2;
const PAGE_MARGIN = 12;
const PAGE_STYLE: CSSProperties = { display: 'block', margin: PAGE_MARGIN };
const SCROLLER_STYLE: CSSProperties = { position: 'absolute', inset: 0, overflow: 'auto', direction: 'ltr' };

async function renderPages(uri: string): Promise<string[]> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = new URL(
    'pdfjs-dist/legacy/build/pdf.worker.mjs',
    import.meta.url,
  ).href;
  const pdf = await pdfjs.getDocument(uri).promise;
  const pageUris = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    await page.render({ canvas, viewport }).promise;
    pageUris.push(canvas.toDataURL());
  }
  await pdf.destroy();
  return pageUris;
}

/** Draws every page with pdf.js. */
export function PdfView({ uri, initialPageNumber, zoom, onPageChange, onError }: PdfViewProps): ReactElement {
  const [pageUris, setPageUris] = useState<string[]>([]);
  const scroller = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => void renderPages(uri).then(setPageUris, () => reportError()), [uri]);

  function reportVisiblePage(): void {
    if (scroller.current) {
      const { scrollTop, clientHeight, scrollHeight } = scroller.current;
      const progress = scrollTop / Math.max(1, scrollHeight - clientHeight);
      onPageChange(Math.round(progress * (pageUris.length - 1)) + 1, pageUris.length);
    }
  }

  function handlePageLoad(image: HTMLImageElement, pageNumber: number): void {
    if (pageNumber === initialPageNumber) {
      scroller.current?.scrollTo({ top: image.offsetTop - PAGE_MARGIN });
    }
    reportVisiblePage();
  }

  return (
    <div
      ref={scroller}
      role="document"
      aria-label="PDF"
      tabIndex={0}
      style={SCROLLER_STYLE}
      onScroll={reportVisiblePage}
    >
      {pageUris.map((pageUri, index) => (
        <img
          key={index}
          alt=""
          src={pageUri}
          style={{ ...PAGE_STYLE, width: `calc(${zoom * 100}% - ${2 * PAGE_MARGIN}px)` }}
          onLoad={event => handlePageLoad(event.currentTarget, index + 1)}
        />
      ))}
    </div>
  );
}
