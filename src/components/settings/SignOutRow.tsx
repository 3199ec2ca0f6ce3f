import LogOutIcon from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';

import { useAccount } from '@/api/accountScope';
import { useSessionManager } from '@/api/sessionContext';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';

import { PendingPhotosNotice } from './PendingPhotosNotice';

export function SignOutRow(): ReactElement {
  const { username } = useAccount();
  const { signOut } = useSessionManager();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <ListRow
        title="Sign out"
        subtitle={`Signed in as ${username}`}
        trailing={<Icon icon={LogOutIcon} size={20} />}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title="Sign out?"
        message="Your favorites, counters and downloads stay on this phone for when you sign in again."
        confirmLabel="Sign out"
        onConfirm={signOut}
        onCancel={() => setIsDialogVisible(false)}
      >
        <PendingPhotosNotice consequence="Sign in again on this phone to finish uploading." />
      </ConfirmDialog>
    </>
  );
}
