import type { Schemas } from '@/api/client';

import { removeDuplicates } from './collections';
import type { StashItem } from './stashAllocation';
import { doWeightsMatch } from './stashFit';
import { normalizeForSearch, splitSearchWords } from './textSearch';

type YarnWeight = Schemas['YarnWeight'];

export const STASH_SORTS = ['newest', 'name', 'colorway', 'mostYardage', 'leastYardage'] as const;

export type StashSort = (typeof STASH_SORTS)[number];

export type WeightFilter = 'all' | 'unknown' | YarnWeight;

interface SearchKeys {
  name: string;
  colorway: string | null;
  fullText: string;
}

/** Normalized text by entry id, computed once per stash so that a keystroke only compares strings. */
export type StashIndex = ReadonlyMap<number, SearchKeys>;

export interface StashTotals {
  entryCount: number;
  availableYards: number;
  /** The entries whose yardage is unknown, and therefore absent from `availableYards`. */
  unknownYardageCount: number;
  /** True if `availableYards` includes an entry whose allocations are not known. */
  isUpperBound: boolean;
}

type SortKey = string | number | null | undefined;

export function buildStashIndex(entries: readonly Schemas['StashEntry'][]): StashIndex {
  return new Map(
    entries.map(({ id, name, colorway, companyName, weight }) => [
      id,
      {
        name: normalizeForSearch(name),
        colorway: colorway && normalizeForSearch(colorway),
        fullText: normalizeForSearch([name, colorway, companyName, weight?.label].join(' ')),
      },
    ]),
  );
}

function getSortKey(item: StashItem, sort: StashSort, index: StashIndex): SortKey {
  switch (sort) {
    case 'name':
    case 'colorway':
      return index.get(item.id)?.[sort];
    case 'newest':
      return item.addedAt === null ? null : -Date.parse(item.addedAt);
    case 'mostYardage':
      return item.availableYards === null ? null : -item.availableYards;
    case 'leastYardage':
      return item.availableYards;
  }
}

/** An entry without the sorted value goes last in every order. */
export function sortStash(
  items: readonly StashItem[],
  sort: StashSort,
  index: StashIndex,
): StashItem[] {
  return items
    .map((item) => ({ item, key: getSortKey(item, sort, index) ?? null }))
    .sort(({ key: first }, { key: second }) => {
      if (first === second) return 0;
      if (first === null || second === null) return first === null ? 1 : -1;
      return first < second ? -1 : 1;
    })
    .map(({ item }) => item);
}

function matchesWeight({ weight }: StashItem, filter: WeightFilter): boolean {
  if (filter === 'all') return true;
  return filter === 'unknown' ? weight === null : doWeightsMatch(weight, filter);
}

/** Keeps the entries of `weightFilter` whose name, colorway, company or weight has every word. */
export function filterStash(
  items: readonly StashItem[],
  searchText: string,
  weightFilter: WeightFilter,
  index: StashIndex,
): StashItem[] {
  const words = splitSearchWords(searchText);
  return items.filter(
    (item) =>
      matchesWeight(item, weightFilter) &&
      words.every((word) => index.get(item.id)?.fullText.includes(word)),
  );
}

export function getWeightFilterLabel(filter: WeightFilter): string {
  if (filter === 'all') return 'All';
  return filter === 'unknown' ? 'No weight' : filter.label;
}

/** Returns the filters that match an entry, with the weights in the order of `weightValues`. */
export function listWeightFilters(
  entries: readonly Schemas['StashEntry'][],
  weightValues: readonly string[],
): WeightFilter[] {
  const getRank = ({ values }: YarnWeight): number => weightValues.indexOf(values[0] ?? '');
  const weights = removeDuplicates(
    entries.flatMap(({ weight }) => weight ?? []),
    ({ label }) => label,
  ).sort((first, second) => getRank(first) - getRank(second));
  const hasUnknownWeight = entries.some(({ weight }) => weight === null);
  return hasUnknownWeight ? ['all', ...weights, 'unknown'] : ['all', ...weights];
}

export function getStashTotals(items: readonly StashItem[]): StashTotals {
  return {
    entryCount: items.length,
    availableYards: items.reduce((sum, item) => sum + (item.availableYards ?? 0), 0),
    unknownYardageCount: items.filter((item) => item.availableYards === null).length,
    isUpperBound: items.some((item) => item.availableYards !== null && item.isAllocated === null),
  };
}

/** Returns the yardage that projects use, or null if there is none or it is unknown. */
export function getAllocatedYards({ totalYards, availableYards }: StashItem): number | null {
  if (totalYards === null || availableYards === null) return null;
  return totalYards > availableYards ? totalYards - availableYards : null;
}

export function listNewestThumbUrls(
  entries: readonly Schemas['StashEntry'][],
  maxCount: number,
): string[] {
  const urls = entries
    .map(({ thumbUrl, addedAt }) => ({ thumbUrl, addedTime: addedAt ? Date.parse(addedAt) : 0 }))
    .sort((first, second) => second.addedTime - first.addedTime)
    .flatMap(({ thumbUrl }) => thumbUrl ?? []);
  return Array.from(new Set(urls)).slice(0, maxCount);
}
