import type { Schemas } from '@/api/client';

import { formatCount } from './text';

type PatternSummary = Schemas['PatternSummary'];

const priceFormatsByCurrency = new Map<string, Intl.NumberFormat>();

/** Joins the non-empty `parts` with a middle dot. */
export function joinFacts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns, for example, "Knitting · Hat · DK". */
export function formatPatternFacts({ craft, category, weight }: PatternSummary): string {
  return joinFacts([craft, category, weight?.label]);
}

export function formatPrice({ isFree, price }: Pick<PatternSummary, 'isFree' | 'price'>): string {
  if (isFree) return 'Free';
  if (!price) return 'Paid';
  const { amount, currency } = price;
  const priceFormat =
    priceFormatsByCurrency.get(currency) ??
    new Intl.NumberFormat('en-US', { style: 'currency', currency });
  priceFormatsByCurrency.set(currency, priceFormat);
  return priceFormat.format(amount);
}

export function formatStitchGauge({ stitches, inches }: Schemas['Gauge']): string {
  return `${stitches}\u00a0sts = ${inches}\u00a0in`;
}

export function formatRowGauge({ rows, inches }: Schemas['Gauge']): string | null {
  return rows === null ? null : `${rows}\u00a0rows = ${inches}\u00a0in`;
}

export function formatRating(rating: number | null, voteCount: number): string | null {
  return rating === null ? null : `${rating.toFixed(1)} · ${formatCount(voteCount, 'vote')}`;
}

/** `difficulty` is the members' average, from 1 to 10. */
export function formatDifficulty(difficulty: number): string {
  const score = `${difficulty.toFixed(1)} of 10`;
  if (difficulty < 3.5) return `Easy · ${score}`;
  return difficulty < 6.5 ? `Medium · ${score}` : `Hard · ${score}`;
}

export function getNeedleHeading(needles: readonly Schemas['NeedleSize'][]): string {
  if (needles.every(({ isHook }) => !isHook)) return 'Needles';
  return needles.every(({ isHook }) => isHook) ? 'Hooks' : 'Needles and hooks';
}

/** Converts a pattern's craft label, such as "Machine Knitting", to a project's craft. */
export function toProjectCraft(craftLabel: string): Schemas['Craft'] {
  const craft = craftLabel.toLowerCase();
  return craft === 'knitting' || craft === 'crochet' ? craft : 'other';
}
