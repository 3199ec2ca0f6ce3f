import { useMemo } from 'react';

import { formatLength, formatLengthRange, type LengthUnit } from '@/domain/length';
import { useSettingsStore } from '@/storage/settingsStore';

export interface LengthFormat {
  unit: LengthUnit;
  format: (yards: number) => string;
  formatRange: (minYards?: number | null, maxYards?: number | null) => string | null;
}

/** Formats lengths given in yards in the unit that the member chose. */
export function useLengthFormat(): LengthFormat {
  const unit = useSettingsStore((settings) => settings.lengthUnit);
  return useMemo(
    () => ({
      unit,
      format: (yards) => formatLength(yards, unit),
      formatRange: (minYards, maxYards) => formatLengthRange(minYards, maxYards, unit),
    }),
    [unit],
  );
}
