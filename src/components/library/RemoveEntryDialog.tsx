import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { getEntryName, type QueueEntry } from '@/domain/queue';
import { useRemoveQueueEntry } from '@/hooks/library/useRemoveQueueEntry';

interface RemoveEntryDialogProps {
  entry: QueueEntry;
  onClose: () => void;
}

export function RemoveEntryDialog({ entry, onClose }: RemoveEntryDialogProps): ReactElement {
  const removeEntry = useRemoveQueueEntry();
  const notesWarning = entry.notes ? ', along with its notes' : '';
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title="Remove from your queue?"
      message={`“${getEntryName(entry)}” will leave your queue on Ravelry too${notesWarning}.`}
      confirmLabel="Remove"
      onCancel={onClose}
      onConfirm={() => {
        removeEntry(entry.id);
        onClose();
      }}
    />
  );
}
