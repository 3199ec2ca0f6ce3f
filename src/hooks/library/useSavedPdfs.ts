import { useMemo } from 'react';

import { getTotalSize, type SavedPdf } from '@/domain/pdfs';
import { useServices } from '@/services';
import { usePdfStore } from '@/storage/pdfStore';

export interface PdfUsage {
  count: number;
  totalBytes: number;
}

/** Omits a record whose file is gone, such as after the phone was restored from a cloud backup. */
export function useSavedPdfs(): SavedPdf[] {
  const { files } = useServices();
  const pdfs = usePdfStore((state) => state.pdfs);
  return useMemo(() => pdfs.filter(({ path }) => files.exists(path)), [pdfs, files]);
}

export function usePdfUsage(): PdfUsage {
  const pdfs = useSavedPdfs();
  return { count: pdfs.length, totalBytes: getTotalSize(pdfs) };
}
