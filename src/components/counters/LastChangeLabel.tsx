import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { formatLastChange } from '@/domain/counters/labels';
import type { RowChange } from '@/domain/counters/model';
import { useCurrentTime } from '@/hooks/common/useCurrentTime';
import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

const REFRESH_INTERVAL_MS = 1000;

/** Answers "did I count that row?". Touches pass through to the tap zones. */
export function LastChangeLabel({ change }: { change: RowChange | null }): ReactElement {
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  return (
    <View pointerEvents="none" className="px-4">
      <AppText
        variant="secondary"
        color="text"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="text-center"
      >
        {change ? formatLastChange(change, now) : 'Tap the right side to count a row'}
      </AppText>
    </View>
  );
}
