import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/client';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import type { RequiredYardage } from '@/domain/stashFit';
import { chooseSize } from '@/storage/patternSizeStore';

interface SizeChipsProps {
  pattern: Schemas['PatternSummary'];
  required: RequiredYardage | null;
}

/** The size selector; renders nothing for a pattern without a yardage per size. */
export function SizeChips({ pattern, required }: SizeChipsProps): ReactElement | null {
  if (required?.source !== 'size') return null;
  return (
    <View role="radiogroup" aria-label="Size">
      <ChipRow isWrapping>
        {pattern.sizes.map(({ label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={label === required.sizeLabel}
            onPress={() => chooseSize(pattern.id, label)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
