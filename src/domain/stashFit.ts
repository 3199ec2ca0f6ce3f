import type { Schemas } from '@/api/client';

type YarnWeight = Schemas['YarnWeight'];

export type PatternYardage = Pick<Schemas['PatternSummary'], 'minYards' | 'maxYards' | 'sizes'>;

export interface YarnSupply {
  weight: YarnWeight | null;
  /** The yardage not known to be allocated to a project; null if unknown. */
  availableYards: number | null;
}

/** The greatest yardage of a single supply, by weight filter value. Supplies are never summed. */
export type YardageLimits = Readonly<Record<string, number>>;

export type RequiredYardage =
  | { source: 'size'; yards: number; sizeLabel: string }
  | { source: 'rangeMaximum' | 'singleFigure'; yards: number };

export type SupplyFit =
  | { status: 'fits'; spareYards: number }
  | { status: 'short'; missingYards: number }
  | { status: 'unknown' };

export type PatternFit =
  { status: 'allSizes' | 'smallerSizes' | 'none' } | { status: 'upToSize'; sizeLabel: string };

export interface StashMatch<Supply> {
  supply: Supply;
  fit: SupplyFit;
}

const FIT_RANKS: Record<SupplyFit['status'], number> = { fits: 0, short: 1, unknown: 2 };

export function doWeightsMatch(first: YarnWeight | null, second: YarnWeight | null): boolean {
  if (!first || !second) return false;
  return first.values.some((value) => second.values.includes(value));
}

/** If `sizeLabel` is not one of the pattern's sizes, the size with the greatest yardage applies. */
export function getRequiredYardage(
  { sizes, minYards, maxYards }: PatternYardage,
  sizeLabel?: string,
): RequiredYardage | null {
  if (sizes.length > 0) {
    const size =
      sizes.find(({ label }) => label === sizeLabel) ??
      sizes.reduce((largest, next) => (next.yards >= largest.yards ? next : largest));
    return { source: 'size', yards: size.yards, sizeLabel: size.label };
  }
  const yards = maxYards ?? minYards;
  if (yards === null) return null;
  const isRange = minYards !== null && minYards < yards;
  return { source: isRange ? 'rangeMaximum' : 'singleFigure', yards };
}

export function getSupplyFit(
  availableYards: number | null,
  requiredYards: number | null,
): SupplyFit {
  if (availableYards === null || requiredYards === null) return { status: 'unknown' };
  return availableYards >= requiredYards
    ? { status: 'fits', spareYards: availableYards - requiredYards }
    : { status: 'short', missingYards: requiredYards - availableYards };
}

function getYardageDistance(fit: SupplyFit): number {
  if (fit.status === 'unknown') return 0;
  return fit.status === 'fits' ? fit.spareYards : fit.missingYards;
}

/** Returns the supplies of `weight`: fitting, then short, then unknown, each closest first. */
export function rankStashMatches<Supply extends YarnSupply>(
  supplies: readonly Supply[],
  weight: YarnWeight | null,
  requiredYards: number | null,
): StashMatch<Supply>[] {
  return supplies
    .filter((supply) => doWeightsMatch(supply.weight, weight))
    .map((supply) => ({ supply, fit: getSupplyFit(supply.availableYards, requiredYards) }))
    .sort(
      (first, second) =>
        FIT_RANKS[first.fit.status] - FIT_RANKS[second.fit.status] ||
        getYardageDistance(first.fit) - getYardageDistance(second.fit),
    );
}

/** Returns the supply with the greatest available yardage for each weight filter value. */
export function findLongestSupplies<Supply extends YarnSupply>(
  supplies: readonly Supply[],
): Map<string, Supply> {
  const suppliesByWeight = new Map<string, Supply>();
  for (const supply of supplies) {
    for (const weightValue of supply.weight?.values ?? []) {
      const longestYards = suppliesByWeight.get(weightValue)?.availableYards ?? 0;
      if ((supply.availableYards ?? 0) > longestYards) suppliesByWeight.set(weightValue, supply);
    }
  }
  return suppliesByWeight;
}

export function getYardageLimits(supplies: readonly YarnSupply[]): YardageLimits {
  return Object.fromEntries(
    Array.from(findLongestSupplies(supplies), ([weightValue, { availableYards }]) => [
      weightValue,
      availableYards ?? 0,
    ]),
  );
}

/** Returns the greatest limit among the values of `weight`, or null if there is none. */
export function getYardageLimit(limits: YardageLimits, weight: YarnWeight | null): number | null {
  const yardages = (weight?.values ?? []).flatMap((weightValue) => limits[weightValue] ?? []);
  return yardages.length > 0 ? Math.max(...yardages) : null;
}

/** Returns which sizes of `pattern` can be made from `availableYards` of its weight. */
export function getPatternFit(pattern: PatternYardage, availableYards: number | null): PatternFit {
  const required = getRequiredYardage(pattern);
  if (availableYards === null || required === null) return { status: 'none' };
  if (availableYards >= required.yards) return { status: 'allSizes' };

  const { sizes, minYards } = pattern;
  const firstShortIndex = sizes.findIndex(({ yards }) => yards > availableYards);
  const largestFittingSize = sizes[firstShortIndex - 1];
  if (largestFittingSize) return { status: 'upToSize', sizeLabel: largestFittingSize.label };

  const isMinimumCovered = sizes.length === 0 && minYards !== null && availableYards >= minYards;
  return { status: isMinimumCovered ? 'smallerSizes' : 'none' };
}

export function getPatternFitLabel(fit: PatternFit): string | null {
  switch (fit.status) {
    case 'allSizes':
      return 'In your stash';
    case 'upToSize':
      return `Fits up to ${fit.sizeLabel}`;
    case 'smallerSizes':
      return 'Fits smaller sizes';
    case 'none':
      return null;
  }
}

export function countSkeins(requiredYards: number, yardsPerSkein: number): number {
  return Math.ceil(requiredYards / yardsPerSkein);
}
