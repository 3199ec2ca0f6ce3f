import { useRef, type ReactElement } from 'react';

import type { PdfViewerState } from '@/hooks/library/usePdfViewer';
import { useOpenLink } from '@/hooks/links/useOpenLink';
import { useServices } from '@/services';
import type { PdfViewHandle } from '@/services/pdfView';

import { GuidedPage } from './GuidedPage';
import { PdfToolbar, TOOLBAR_HEIGHT } from './PdfToolbar';

interface PdfDocumentProps {
  path: string;
  viewer: PdfViewerState;
  /** Space under the toolbar, for the home indicator. */
  bottomInset: number;
}

/** The scrolling document, or its current page with the row guide, under the toolbar. */
export function PdfDocument({ path, viewer, bottomInset }: PdfDocumentProps): ReactElement {
  const { PdfView, files } = useServices();
  const viewRef = useRef<PdfViewHandle>(null);
  const openLink = useOpenLink();
  const { position, pageCount, updatePosition } = viewer;

  function goToPage(pageNumber: number): void {
    updatePosition({ pageNumber });
    viewRef.current?.goToPage(pageNumber);
  }

  const pdfView = (
    <PdfView
      ref={viewRef}
      uri={files.getUri(path)}
      initialPageNumber={position.pageNumber}
      fit={position.isGuideVisible ? 'page' : 'width'}
      onLoad={viewer.handleLoad}
      onPageChange={viewer.handlePageChange}
      onError={viewer.handleError}
      onLinkPress={openLink}
    />
  );

  return (
    <>
      {position.isGuideVisible ? (
        <GuidedPage
          guideOffset={position.guideOffset}
          bottomClearance={TOOLBAR_HEIGHT + bottomInset}
          onMoveGuide={(guideOffset) => updatePosition({ guideOffset })}
        >
          {pdfView}
        </GuidedPage>
      ) : (
        pdfView
      )}
      {pageCount !== null && (
        <PdfToolbar
          position={position}
          pageCount={pageCount}
          bottomInset={bottomInset}
          onChange={updatePosition}
          onGoToPage={goToPage}
        />
      )}
    </>
  );
}
