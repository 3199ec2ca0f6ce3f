import type { PdfOrigin } from '@/domain/pdfs';
import { DownloadsScreen } from '@/screens/library/DownloadsScreen';
import { PatternPdfScreen } from '@/screens/library/PatternPdfScreen';
import { PdfViewerScreen } from '@/screens/library/PdfViewerScreen';

import type { AppArea } from '../types';

export type LibraryParamList = {
  PatternPdf: PdfOrigin;
  PdfViewer: { fileId: string };
  Downloads: undefined;
};

export const libraryArea: AppArea = {
  screens: {
    PatternPdf: { component: PatternPdfScreen },
    PdfViewer: { component: PdfViewerScreen },
    Downloads: { component: DownloadsScreen },
  },
};
