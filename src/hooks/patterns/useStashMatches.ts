import { useMemo } from 'react';

import type { Schemas } from '@/api/client';
import { type Stash, useStash } from '@/api/stash';
import type { StashItem } from '@/domain/stashAllocation';
import {
  getRequiredYardage,
  rankStashMatches,
  type RequiredYardage,
  type StashMatch,
} from '@/domain/stashFit';
import { useChosenSize } from '@/storage/patternSizeStore';

interface StashMatches {
  query: Stash['query'];
  required: RequiredYardage | null;
  /** Best first; undefined until the stash has loaded. */
  matches: StashMatch<StashItem>[] | undefined;
}

/** Compares the stash entries of the pattern's weight with the yardage of the chosen size. */
export function useStashMatches(pattern: Schemas['PatternSummary']): StashMatches {
  const { query, items } = useStash();
  const required = getRequiredYardage(pattern, useChosenSize(pattern.id));
  const requiredYards = required?.yards ?? null;
  const matches = useMemo(
    () => items && rankStashMatches(items, pattern.weight, requiredYards),
    [items, pattern.weight, requiredYards],
  );
  return { query, required, matches };
}
