import {
  BackupError,
  formatBackup,
  MAX_BACKUP_BYTES,
  parseBackup,
  type Backup,
} from '@/domain/backupFile';
import type { PickedDocument } from '@/services/pickers';

import { getQuarantinedValues } from './createStore';
import { exportStores, summarizeStores } from './storeBackup';
import { StoreDataError } from './versionedState';

export interface InspectedBackup extends Backup {
  summary: string[];
}

/** `account` must be the active account. */
export function createBackupText({ userId, username }: Backup['account']): string {
  return formatBackup(
    { createdAt: new Date().toISOString(), account: { userId, username }, stores: exportStores() },
    getQuarantinedValues(userId),
  );
}

/** Validates the whole file and changes nothing. Throws a BackupError if it cannot be restored. */
export async function inspectBackup(
  file: Pick<PickedDocument, 'sizeBytes' | 'readText'>,
): Promise<InspectedBackup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('oversized');
  const backup = parseBackup(await file.readText());
  try {
    return { ...backup, summary: summarizeStores(backup.stores) };
  } catch (error) {
    if (!(error instanceof StoreDataError)) throw error;
    throw new BackupError(error.reason === 'newer_version' ? 'newer' : 'damaged');
  }
}
