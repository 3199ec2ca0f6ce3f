import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { PdfFilesView } from '@/components/library/PdfFilesView';
import { PdfViewer } from '@/components/library/PdfViewer';
import { belongsToOrigin } from '@/domain/pdfs';
import { selectPdfToResume } from '@/domain/readingPositions';
import { useSavedPdfs } from '@/hooks/library/useSavedPdfs';
import type { RootScreenProps } from '@/navigation/types';
import { useReadingPositionStore } from '@/storage/readingPositionStore';

/** Resumes a saved PDF at once, with no request. Otherwise it leads to one. */
export function PatternPdfScreen({ route }: RootScreenProps<'PatternPdf'>): ReactElement {
  const origin = route.params;
  const pdfs = useSavedPdfs().filter((pdf) => belongsToOrigin(pdf, origin));
  const [fileId, setFileId] = useState(
    () =>
      selectPdfToResume(pdfs, useReadingPositionStore.getState().positions, origin.projectId)?.id,
  );
  const [isListRequested, setIsListRequested] = useState(false);
  const openPdf = pdfs.find(({ id }) => id === fileId);

  // The header's button, Android's back button and the iOS swipe all return to the document.
  usePreventRemove(isListRequested && openPdf !== undefined, () => setIsListRequested(false));

  function openFile(id: string): void {
    setFileId(id);
    setIsListRequested(false);
  }

  if (!openPdf || isListRequested) {
    return (
      <PdfFilesView origin={origin} opensAutomatically={fileId === undefined} onOpen={openFile} />
    );
  }
  return (
    <PdfViewer
      key={openPdf.id}
      pdf={openPdf}
      projectId={origin.projectId}
      onShowFiles={() => setIsListRequested(true)}
    />
  );
}
