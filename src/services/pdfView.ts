import type { Ref } from 'react';

export interface PdfViewHandle {
  goToPage(pageNumber: number): void;
}

/** A vertically scrolling, zoomable document that fills its parent. Page numbers start at 1. */
export interface PdfViewProps {
  /** From `Files.getUri`. */
  uri: string;
  /** Read once, on mount. */
  initialPageNumber: number;
  /** Whether the width of a page or a whole page fits the view before any zoom. */
  fit: 'width' | 'page';
  onLoad: (pageCount: number) => void;
  onPageChange: (pageNumber: number) => void;
  /** The file is missing, damaged or password-protected. */
  onError: (error: Error) => void;
  /** Receives the target of a tapped link. The view opens nothing itself. */
  onLinkPress?: (url: string) => void;
  ref?: Ref<PdfViewHandle>;
}
