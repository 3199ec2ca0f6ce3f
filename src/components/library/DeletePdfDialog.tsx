import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import type { SavedPdf } from '@/domain/pdfs';
import { useDeletePdf } from '@/hooks/library/useDeletePdf';

interface DeletePdfDialogProps {
  pdf: SavedPdf;
  onClose: () => void;
}

export function DeletePdfDialog({ pdf, onClose }: DeletePdfDialogProps): ReactElement {
  const deletePdf = useDeletePdf();
  const consequence =
    pdf.projectId === null
      ? 'You can download it again, and your place in it is kept.'
      : 'You attached it yourself, so you’ll need the original to add it again.';
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title="Delete this PDF?"
      message={`“${pdf.title}” will be deleted from Woolwren on this phone. ${consequence}`}
      confirmLabel="Delete"
      onCancel={onClose}
      onConfirm={() => {
        void deletePdf(pdf);
        onClose();
      }}
    />
  );
}
