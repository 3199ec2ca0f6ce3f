import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Handles dismissal without a button; defaults to `onCancel`. Set it if `onCancel` discards data. */
  onClose?: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  onClose = onCancel,
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      onClose={onClose}
      actions={
        <>
          <Button
            label={cancelLabel}
            variant={isDestructive ? 'surface' : 'secondary'}
            onPress={onCancel}
            className="min-w-[45%] grow"
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
            isLoading={isLoading}
            disabled={isConfirmDisabled}
            className="min-w-[45%] grow"
          />
        </>
      }
      {...dialogProps}
    />
  );
}
