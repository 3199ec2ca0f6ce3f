import type { Schemas } from '@/api/client';

import type { FilterGroup, FilterOption } from './filters';
import type { YarnSupply } from './stashFit';

export const COMPANY_GROUP_KEY = 'company';
/** The server's limit for the `company` parameter. */
export const MAX_COMPANY_COUNT = 20;
export const MIN_SKEIN_COUNT = 1;
export const MAX_SKEIN_COUNT = 50;

/** Why a supply has no pattern ideas. */
export type IdeasBlocker = 'weightUnknown' | 'yardageUnknown' | 'noYardage';

export function findIdeasBlocker({ weight, availableYards }: YarnSupply): IdeasBlocker | null {
  if (weight === null) return 'weightUnknown';
  if (availableYards === null) return 'yardageUnknown';
  return availableYards > 0 ? null : 'noYardage';
}

export function getSkeinSupply(yarn: Schemas['YarnSummary'], skeinCount: number): YarnSupply {
  const { weight, yardsPerSkein } = yarn;
  return { weight, availableYards: yardsPerSkein === null ? null : yardsPerSkein * skeinCount };
}

/** Companies are searched on the server, so the group has no complete list of options. */
export function createCompanyGroup(companies: FilterOption[]): FilterGroup {
  return { key: COMPANY_GROUP_KEY, label: 'Company', featured: companies, options: [] };
}

/** Returns, for example, "75% Merino, 25% Nylon"; empty if there are no fibers. */
export function formatFibers(fibers: readonly Schemas['YarnFiber'][]): string {
  return fibers
    .map(({ name, percentage }) => (percentage === null ? name : `${percentage}%\u00a0${name}`))
    .join(', ');
}
