import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { useAccount } from '@/api/accountScope';
import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { useDeleteData } from '@/hooks/settings/useDeleteData';

import { PendingPhotosNotice } from './PendingPhotosNotice';

function describeFailure(error: Error): string {
  return hasErrorCode(error, 'network_error')
    ? 'Needs connection. Your data is still on this phone.'
    : `${getErrorMessage(error)} Your data is still on this phone.`;
}

export function DeleteDataButton(): ReactElement {
  const { username } = useAccount();
  const { submit, isPending, error, reset } = useDeleteData();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function closeDialog(): void {
    // A request that has been sent cannot be cancelled.
    if (isPending) return;
    setIsDialogVisible(false);
    reset();
  }

  return (
    <>
      <Button
        label="Delete my data"
        variant="danger"
        icon={TrashIcon}
        onPress={() => setIsDialogVisible(true)}
        className="grow"
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Delete your data?"
        message={`This erases what Woolwren holds for ${username} and signs you out. It can’t be undone.`}
        confirmLabel={error ? 'Retry' : 'Delete'}
        isDestructive
        isLoading={isPending}
        onConfirm={() => submit()}
        onCancel={closeDialog}
      >
        <PendingPhotosNotice consequence="Unsent photos are erased too." />
        {error && <Notice tone="danger" message={describeFailure(error)} />}
      </ConfirmDialog>
    </>
  );
}
