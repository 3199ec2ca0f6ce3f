import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { TextField } from '@/components/common/TextField';
import { parsePageNumber } from '@/domain/pdfs';

interface GoToPageDialogProps {
  pageCount: number;
  onGoToPage: (pageNumber: number) => void;
  onClose: () => void;
}

export function GoToPageDialog({
  pageCount,
  onGoToPage,
  onClose,
}: GoToPageDialogProps): ReactElement {
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const pageNumber = parsePageNumber(text, pageCount);

  function submit(): void {
    setIsSubmitted(true);
    if (pageNumber === null) return;
    onGoToPage(pageNumber);
    onClose();
  }

  return (
    <ConfirmDialog
      isVisible
      title="Go to page"
      confirmLabel="Go"
      onConfirm={submit}
      onCancel={onClose}
    >
      <TextField
        label="Page number"
        placeholder={`1–${pageCount}`}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoFocus
        error={
          isSubmitted && pageNumber === null ? `Enter a page from 1 to ${pageCount}.` : undefined
        }
      />
    </ConfirmDialog>
  );
}
