import type { Schemas } from '@/api/client';

import { joinFacts } from './patternText';
import type { StashItem } from './stashAllocation';
import { countSkeins, type RequiredYardage, type StashMatch } from './stashFit';
import { formatCount } from './text';

type FormatLength = (yards: number) => string;

/** Says where the required yardage comes from. */
export function describeYardageSource(
  required: RequiredYardage | null,
  hasMultipleYarns: boolean,
): string {
  if (required === null) return 'The designer doesn’t give a yardage. Check the notes below.';
  const sources = {
    size: 'From the designer’s notes.',
    rangeMaximum: 'The top of the pattern’s range, as it has no figure per size.',
    singleFigure: 'The only figure that the pattern gives.',
  };
  const total = hasMultipleYarns ? ' This is the total of all its yarns and colors.' : '';
  return sources[required.source] + total;
}

/** Gives a skein count only if `yarn` is to supply all of `requiredYards`. */
export function describeSuggestedYarn(
  { yardsPerSkein, companyName }: Schemas['SuggestedYarn'],
  requiredYards: number | null,
  hasMultipleYarns: boolean,
  formatLength: FormatLength,
): string {
  if (!yardsPerSkein) return joinFacts(['Suggested', companyName]);
  const skeinLength = formatLength(yardsPerSkein);
  if (requiredYards === null || hasMultipleYarns) return `Suggested · ${skeinLength} per skein`;
  const skeinCount = formatCount(countSkeins(requiredYards, yardsPerSkein), 'skein');
  return `Suggested · ${skeinCount} of ${skeinLength}`;
}

export function describeStashMatch(
  { supply, fit }: StashMatch<StashItem>,
  formatLength: FormatLength,
): string {
  const { colorway, availableYards, totalYards, isAllocated } = supply;
  if (availableYards === null) {
    return joinFacts([colorway, isAllocated ? 'in use by a project' : 'yardage not recorded']);
  }
  const allocatedYards = (totalYards ?? 0) - availableYards;
  return joinFacts([
    colorway,
    formatLength(availableYards) + (allocatedYards > 0 ? ' left' : ''),
    allocatedYards > 0 && `${formatLength(allocatedYards)} in projects`,
    fit.status === 'fits' && fit.spareYards > 0 && `${formatLength(fit.spareYards)} to spare`,
  ]);
}
