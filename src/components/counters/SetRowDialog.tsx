import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { rowFormSchema } from '@/domain/counters/forms';

import { NumberField } from './NumberField';

interface SetRowDialogProps {
  currentRow: number;
  onSubmit: (row: number) => void;
  onClose: () => void;
}

/** Visible while mounted. */
export function SetRowDialog({ currentRow, onSubmit, onClose }: SetRowDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rowFormSchema),
    defaultValues: { row: String(currentRow) },
  });
  const submitRow = handleSubmit(({ row }) => {
    onClose();
    onSubmit(row);
  });
  return (
    <ConfirmDialog
      isVisible
      title="Go to a row"
      confirmLabel="Set row"
      onConfirm={submitRow}
      onCancel={onClose}
    >
      <NumberField control={control} name="row" label="Row" autoFocus onSubmitEditing={submitRow} />
    </ConfirmDialog>
  );
}
