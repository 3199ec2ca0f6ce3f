export const LENGTH_UNITS = ['yards', 'meters'] as const;

export type LengthUnit = (typeof LENGTH_UNITS)[number];

const METERS_PER_YARD = 0.9144;
const UNIT_SYMBOLS: Record<LengthUnit, string> = { yards: 'yd', meters: 'm' };
const wholeNumberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });

export function convertYards(yards: number, unit: LengthUnit): number {
  return unit === 'meters' ? yards * METERS_PER_YARD : yards;
}

/** Returns, for example, "1,200 yd" or "1,097 m". */
export function formatLength(yards: number, unit: LengthUnit): string {
  return `${wholeNumberFormat.format(convertYards(yards, unit))} ${UNIT_SYMBOLS[unit]}`;
}

/** Returns, for example, "180–230 yd"; one figure if the bounds are equal or one is missing. */
export function formatLengthRange(
  minYards: number | null | undefined,
  maxYards: number | null | undefined,
  unit: LengthUnit,
): string | null {
  const lowerYards = minYards ?? maxYards ?? null;
  const upperYards = maxYards ?? minYards ?? null;
  if (lowerYards === null || upperYards === null) return null;
  if (lowerYards === upperYards) return formatLength(upperYards, unit);
  return `${wholeNumberFormat.format(convertYards(lowerYards, unit))}–${formatLength(upperYards, unit)}`;
}
