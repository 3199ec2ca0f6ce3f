import { useState } from 'react';

import { useAccount } from '@/api/accountScope';
import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '@/domain/backupFile';
import { toCalendarDate } from '@/domain/dates';
import { useServices } from '@/services';
import { getAccountDirectory } from '@/storage/accountFiles';
import { createBackupText } from '@/storage/backup';

interface BackupExport {
  exportBackup: () => void;
  isExporting: boolean;
  error: string | null;
}

export function useBackupExport(): BackupExport {
  const account = useAccount();
  const { files, sharing } = useServices();
  const [isExporting, setIsExporting] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function shareBackup(): Promise<void> {
    const path = `${getAccountDirectory(account.userId)}/backup.json`;
    try {
      await files.writeText(path, createBackupText(account));
      if ((files.getSize(path) ?? 0) > MAX_BACKUP_BYTES) {
        setError(`This backup is over ${MAX_BACKUP_MEGABYTES} MB, which is too large to restore.`);
      }
      const title = `Woolwren backup ${toCalendarDate(new Date())} ${account.username}`;
      await sharing.shareFile({ path, kind: 'json', title });
    } finally {
      await files.deleteFile(path);
    }
  }

  function exportBackup(): void {
    setError(null);
    setIsExporting(true);
    shareBackup()
      .catch(() => setError('The backup couldn’t be saved. Check your free space and try again.'))
      .finally(() => setIsExporting(false));
  }

  return { exportBackup, isExporting, error };
}
