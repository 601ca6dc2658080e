import type { PagePosition, PdfViewAdapter, PdfViewProps } from '@primed/app/src/device/pdfView';
import {
  createElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
  type UIEvent,
} from 'react';
import type * as PdfJs from 'unpdf/pdfjs';

// Served from public/, because Metro cannot bundle the module's use of import.meta.
const MODULE_URL = '/pdfjs/pdfjs.mjs';
const RENDER_SCALE = 1.25;

async function loadPages(uri: string, password?: string): Promise<PdfJs.PDFPageProxy[]> {
  const { getDocument }: typeof PdfJs = await import(/* @metro-ignore */ MODULE_URL);
  const data = await (await fetch(uri)).arrayBuffer();
  const pdf = await getDocument({ data, password, useSystemFonts: true }).promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

function BrowserPdfView(props: PdfViewProps): ReactNode {
  const { uri, password, initialPageNumber, backgroundColor, onPageChange, onFailure } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const initialScrollTopRef = useRef(0);
  const [pages, setPages] = useState<PdfJs.PDFPageProxy[]>([]);
  const reportPosition = useEffectEvent((position: PagePosition) => onPageChange(position));
  const reportError = useEffectEvent((error: Error) =>
    onFailure(error.name === 'PasswordException' ? 'password_required' : 'corrupt'),
  );

  useEffect(() => void loadPages(uri, password).then(setPages, reportError), [uri, password]);
  useEffect(() => {
    const container = containerRef.current;
    if (!container || pages.length === 0) return;
    const pageNumber = Math.min(initialPageNumber, pages.length);
    container.scrollTo({ top: container.querySelectorAll('canvas')[pageNumber - 1]?.offsetTop });
    initialScrollTopRef.current = container.scrollTop;
    reportPosition({ pageNumber, pageCount: pages.length });
  }, [pages, initialPageNumber]);

  function handleScroll({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { scrollTop, scrollHeight, clientHeight } = currentTarget;
    if (scrollTop === initialScrollTopRef.current) return;
    const pageIndex = Math.round((scrollTop / (scrollHeight - clientHeight)) * (pages.length - 1));
    onPageChange({ pageNumber: pageIndex + 1, pageCount: pages.length });
  }

  return createElement(
    'div',
    {
      ref: containerRef,
      style: { position: 'absolute', inset: 0, overflowY: 'auto', backgroundColor },
      onScroll: handleScroll,
    },
    pages.map((page) => createElement(PageCanvas, { key: page.pageNumber, page })),
  );
}

/** Draws `page` when it first scrolls into view. */
function PageCanvas({ page }: { page: PdfJs.PDFPageProxy }): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [viewport] = useState(() => page.getViewport({ scale: RENDER_SCALE }));

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const observer = new IntersectionObserver((entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      observer.disconnect();
      page.render({ canvas, viewport });
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page, viewport]);

  return createElement('canvas', {
    ref: canvasRef,
    width: viewport.width,
    height: viewport.height,
    style: { display: 'block', width: '100%', marginBottom: 8 },
  });
}

export const browserPdfView: PdfViewAdapter = { PdfView: BrowserPdfView };
