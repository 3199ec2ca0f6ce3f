import type { Schemas } from '@/api/client';

/** What a stash entry's detail reported. The stash list does not report allocations. */
export interface AllocationRecord {
  totalYards: number | null;
  availableYards: number | null;
  isAllocated: boolean;
  /** Milliseconds since the Unix epoch. */
  checkedAt: number;
}

export type AllocationRecords = Readonly<Record<number, AllocationRecord>>;

export type StashItem = Schemas['StashEntry'] & {
  /** `totalYards` without the known allocations; null if unknown. */
  availableYards: number | null;
  /** Null until the entry's detail has been loaded. */
  isAllocated: boolean | null;
};

export function toAllocationRecord(
  { entry, availableYards, isAllocated }: Schemas['StashDetail'],
  checkedAt: number,
): AllocationRecord {
  return { totalYards: entry.totalYards, availableYards, isAllocated, checkedAt };
}

function getAvailableYards(totalYards: number | null, record?: AllocationRecord): number | null {
  if (record?.totalYards === totalYards) return record.availableYards;
  // The total changed after the check, so the remainder of an allocated entry is unknown.
  return record?.isAllocated ? null : totalYards;
}

export function applyAllocations(
  entries: readonly Schemas['StashEntry'][],
  records: AllocationRecords,
): StashItem[] {
  return entries.map((entry) => ({
    ...entry,
    availableYards: getAvailableYards(entry.totalYards, records[entry.id]),
    isAllocated: records[entry.id]?.isAllocated ?? null,
  }));
}
