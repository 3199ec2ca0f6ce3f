import { useAccount } from '@/api/accountScope';
import { getPatternQueryKey } from '@/api/patterns';
import { showToast } from '@/components/common/showToast';
import type { SavedPdf } from '@/domain/pdfs';
import { useServices } from '@/services';
import { deletePdf, usePdfStore } from '@/storage/pdfStore';
import { unpinQuery } from '@/storage/pinnedQueries';

/** Returns a function that deletes a PDF. Its reading positions stay, for a later download. */
export function useDeletePdf(): (pdf: SavedPdf) => Promise<void> {
  const { files } = useServices();
  const { userId } = useAccount();

  return async (pdf) => {
    try {
      await deletePdf(files, userId, pdf);
    } catch {
      showToast({ message: 'The PDF couldn’t be deleted. Please try again.', tone: 'error' });
      return;
    }
    const remainingIds = usePdfStore.getState().pdfs.flatMap(({ patternIds }) => patternIds);
    for (const patternId of pdf.patternIds) {
      if (!remainingIds.includes(patternId)) unpinQuery(getPatternQueryKey(patternId));
    }
  };
}
