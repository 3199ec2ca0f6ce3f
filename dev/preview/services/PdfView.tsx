// Registers the worker on the main thread, where Metro can bundle it.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import type { PdfViewProps } from '@/services/pdfView';

const CANVAS_WIDTH = 1200;
const ZOOMED_WIDTH = '200%';

async function renderPages(uri: string, fit: PdfViewProps['fit']): Promise<HTMLCanvasElement[]> {
  const data = await (await fetch(uri)).arrayBuffer();
  const pdf = await getDocument({ data, useSystemFonts: true }).promise;
  const canvases: HTMLCanvasElement[] = [];

  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const scale = CANVAS_WIDTH / page.getViewport({ scale: 1 }).width;
    const viewport = page.getViewport({ scale });
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: viewport.width, height: viewport.height });
    Object.assign(canvas, { role: 'img', ariaLabel: `PDF page ${pageNumber}` });
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
    if (fit === 'page') canvas.style.cssText += '; height: 100cqh; object-fit: contain';
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

/** A double click zooms, as a double tap does on the phone. */
export function PdfView({ uri, fit, ref, ...props }: PdfViewProps): ReactElement {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const pagesRef = useRef<HTMLDivElement>(null);
  const pageNumberRef = useRef(props.initialPageNumber);
  const [isZoomed, setIsZoomed] = useState(false);

  function listPages(): HTMLCanvasElement[] {
    return Array.from(pagesRef.current?.querySelectorAll('canvas') ?? []);
  }

  function goToPage(pageNumber: number): void {
    scrollerRef.current?.scrollTo({ top: listPages()[pageNumber - 1]?.offsetTop });
  }

  function reportVisiblePage(scroller: HTMLDivElement): void {
    const pageNumber = listPages().filter(
      (page) => page.offsetTop - page.offsetHeight / 2 <= scroller.scrollTop,
    ).length;
    if (pageNumber === 0 || pageNumber === pageNumberRef.current) return;
    pageNumberRef.current = pageNumber;
    props.onPageChange(pageNumber);
  }

  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    pagesRef.current?.replaceChildren(...canvases);
    goToPage(pageNumberRef.current);
    props.onLoad(canvases.length);
  });
  const reportError = useEffectEvent((error: Error) => props.onError(error));

  useEffect(() => {
    let isCurrent = true;
    renderPages(uri, fit).then(
      (canvases) => isCurrent && showPages(canvases),
      (error: Error) => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, fit]);

  useImperativeHandle(ref, () => ({ goToPage }));

  return (
    <div
      ref={scrollerRef}
      role="document"
      aria-label="PDF"
      tabIndex={0}
      style={{
        flex: '1 1 0',
        minHeight: 0,
        overflow: 'auto',
        position: 'relative',
        containerType: 'size',
      }}
      onScroll={(event) => reportVisiblePage(event.currentTarget)}
      onDoubleClick={() => setIsZoomed(!isZoomed)}
    >
      <div ref={pagesRef} style={{ width: isZoomed ? ZOOMED_WIDTH : '100%' }} />
      {/* Lets the last page scroll far enough to become the current one. */}
      <div style={{ height: '50%' }} />
    </div>
  );
}
