import type { Schemas } from '@/api/client';

import { getPatternFit, getRequiredYardage } from './stashFit';

export type QueueEntry = Schemas['QueueEntry'];

/** Why the stash covers no size of a pattern. */
export type Shortfall =
  | { reason: 'unknownYardage' | 'unknownWeight' | 'noMatchingYarn' }
  | { reason: 'notEnoughYarn'; missingYards: number };

export function getEntryName({ name }: QueueEntry): string {
  return name || 'Untitled project';
}

/** `position` starts at 1. */
export function moveEntry(
  entries: readonly QueueEntry[],
  entryId: number,
  position: number,
): QueueEntry[] {
  const otherEntries = entries.filter(({ id }) => id !== entryId);
  return [
    ...otherEntries.slice(0, position - 1),
    ...entries.filter(({ id }) => id === entryId),
    ...otherEntries.slice(position - 1),
  ];
}

/** Returns null if `stashYards` covers a size. The missing yardage is that of the largest size. */
export function getShortfall(
  pattern: Schemas['PatternSummary'],
  stashYards: number | null,
): Shortfall | null {
  const required = getRequiredYardage(pattern);
  if (required === null) return { reason: 'unknownYardage' };
  if (pattern.weight === null) return { reason: 'unknownWeight' };
  if (stashYards === null) return { reason: 'noMatchingYarn' };
  if (getPatternFit(pattern, stashYards).status !== 'none') return null;
  return { reason: 'notEnoughYarn', missingYards: Math.ceil(required.yards - stashYards) };
}
