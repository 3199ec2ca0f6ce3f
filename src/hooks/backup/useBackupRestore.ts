import { useState } from 'react';

import { BackupError, MAX_BACKUP_MEGABYTES, type BackupErrorReason } from '@/domain/backupFile';
import { useServices } from '@/services';
import { inspectBackup, type InspectedBackup } from '@/storage/backup';
import { mergeStores } from '@/storage/storeBackup';

const REJECTION_MESSAGES: Record<BackupErrorReason, string> = {
  damaged: 'This backup is damaged or incomplete. Try another copy.',
  foreign: 'This file isn’t a Woolwren backup.',
  newer: 'This backup is from a newer version of Woolwren. Update the app and try again.',
  oversized: `This file is over ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`,
};

export type RestoreState =
  | { status: 'idle' | 'reading' | 'restored' }
  | { status: 'confirming'; backup: InspectedBackup }
  | { status: 'failed'; message: string };

interface BackupRestore {
  state: RestoreState;
  pickBackup: () => void;
  restoreBackup: (backup: InspectedBackup) => void;
  cancelRestore: () => void;
}

export function useBackupRestore(): BackupRestore {
  const { pickers } = useServices();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });

  function showFailure(cause: string): void {
    setState({ status: 'failed', message: `${cause} Nothing was changed.` });
  }

  async function pickBackup(): Promise<void> {
    setState({ status: 'reading' });
    try {
      const file = await pickers.pickDocument('json');
      if (file) setState({ status: 'confirming', backup: await inspectBackup(file) });
      else setState({ status: 'idle' });
    } catch (error) {
      const isRejected = error instanceof BackupError;
      showFailure(isRejected ? REJECTION_MESSAGES[error.reason] : 'The file couldn’t be read.');
    }
  }

  function restoreBackup(backup: InspectedBackup): void {
    try {
      mergeStores(backup.stores);
      setState({ status: 'restored' });
    } catch {
      showFailure('The backup couldn’t be restored. Check your free space and try again.');
    }
  }

  return {
    state,
    pickBackup: () => void pickBackup(),
    restoreBackup,
    cancelRestore: () => setState({ status: 'idle' }),
  };
}
