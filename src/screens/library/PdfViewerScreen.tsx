import { useEffect, type ReactElement } from 'react';

import { PdfViewer } from '@/components/library/PdfViewer';
import { useSavedPdfs } from '@/hooks/library/useSavedPdfs';
import type { RootScreenProps } from '@/navigation/types';

/** Shows one saved PDF, and closes when it is deleted. */
export function PdfViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PdfViewer'>): ReactElement | null {
  const pdf = useSavedPdfs().find(({ id }) => id === route.params.fileId);
  const isDeleted = pdf === undefined;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return pdf ? <PdfViewer key={pdf.id} pdf={pdf} projectId={pdf.projectId ?? undefined} /> : null;
}
