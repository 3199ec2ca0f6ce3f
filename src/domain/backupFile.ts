import { z } from 'zod';

import { formatCount } from './text';

const BACKUP_FORMAT = 'woolwren-backup';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export type BackupErrorReason = 'damaged' | 'foreign' | 'newer' | 'oversized';

export class BackupError extends Error {
  constructor(readonly reason: BackupErrorReason) {
    super(`The backup file was rejected: ${reason}`);
    this.name = 'BackupError';
  }
}

const versionSchema = z.object({ version: z.int().positive() });

const backupSchema = z.object({
  createdAt: z.iso.datetime(),
  account: z.object({ userId: z.int(), username: z.string().max(100) }),
  stores: z.record(z.string(), z.unknown()),
});

export type Backup = z.infer<typeof backupSchema>;

/** `unreadable` holds quarantined values for manual recovery. A restore ignores it. */
export function formatBackup(backup: Backup, unreadable: Record<string, string>): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup, unreadable });
}

/** Returns the line that a restore's summary has for `count` items, or no line for 0. */
export function summarizeCount(count: number, singular: string): string[] {
  return count === 0 ? [] : [formatCount(count, singular)];
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    const isDamaged = text.trim() === '' || text.includes(BACKUP_FORMAT);
    throw new BackupError(isDamaged ? 'damaged' : 'foreign');
  }
}

/** Validates everything but the content of each store. Throws a BackupError. */
export function parseBackup(text: string): Backup {
  const value = parseJson(text);
  if (!z.object({ format: z.literal(BACKUP_FORMAT) }).safeParse(value).success) {
    throw new BackupError('foreign');
  }
  const version = versionSchema.safeParse(value).data?.version;
  if (version !== undefined && version > BACKUP_VERSION) throw new BackupError('newer');
  const backup = backupSchema.safeParse(value).data;
  if (version === undefined || !backup) throw new BackupError('damaged');
  return backup;
}
