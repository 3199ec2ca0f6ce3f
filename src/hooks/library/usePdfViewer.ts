import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { showToast } from '@/components/common/showToast';
import { removePdfExtension, type SavedPdf } from '@/domain/pdfs';
import { getPositionKey, INITIAL_POSITION, type ReadingPosition } from '@/domain/readingPositions';
import { useServices } from '@/services';
import { updateReadingPosition, useReadingPositionStore } from '@/storage/readingPositionStore';

export interface PdfViewerState {
  position: ReadingPosition;
  /** Null until the document has loaded. */
  pageCount: number | null;
  hasFailed: boolean;
  updatePosition: (changes: Partial<ReadingPosition>) => void;
  handleLoad: (pageCount: number) => void;
  handlePageChange: (pageNumber: number) => void;
  handleError: () => void;
  share: () => void;
}

export function usePdfViewer(pdf: SavedPdf, projectId: number | undefined): PdfViewerState {
  const { keepAwake, sharing } = useServices();
  const key = getPositionKey(pdf.id, projectId);
  const position = useReadingPositionStore(({ positions }) => positions[key] ?? INITIAL_POSITION);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? keepAwake.acquire() : undefined), [isFocused, keepAwake]);

  function handleLoad(loadedPageCount: number): void {
    setPageCount(loadedPageCount);
    // A newer edition of the file can have fewer pages.
    updateReadingPosition(key, { pageNumber: Math.min(position.pageNumber, loadedPageCount) });
  }

  function handlePageChange(pageNumber: number): void {
    // A view that is still loading can report page 1, which must not replace the saved page.
    // Under the guide the view does not scroll, and only the toolbar turns pages.
    if (pageCount !== null && !position.isGuideVisible) updateReadingPosition(key, { pageNumber });
  }

  function share(): void {
    sharing
      .shareFile({ path: pdf.path, kind: 'pdf', title: removePdfExtension(pdf.fileName) })
      .catch(() => showToast({ message: 'The PDF couldn’t be shared.', tone: 'error' }));
  }

  return {
    position,
    pageCount,
    hasFailed,
    updatePosition: (changes) => updateReadingPosition(key, changes),
    handleLoad,
    handlePageChange,
    handleError: () => setHasFailed(true),
    share,
  };
}
