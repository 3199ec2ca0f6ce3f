import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { getProgressPercent } from '@/domain/counters/counting';
import { formatProgress } from '@/domain/counters/labels';
import type { Counter } from '@/domain/counters/model';
import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

interface ProgressStripProps {
  counter: Counter;
  onPress: () => void;
}

/** The active counter's name, filled from the left to its progress. */
export function ProgressStrip({ counter, onPress }: ProgressStripProps): ReactElement {
  const percent = getProgressPercent(counter);
  const progress = formatProgress(counter);
  return (
    <Touchable
      aria-label={`Counters: ${counter.name}, ${progress}`}
      onPress={onPress}
      className="border-t border-border"
    >
      <View
        className="absolute inset-y-0 left-0 bg-primary-tint"
        style={{ width: `${percent}%` }}
      />
      <View className="min-h-11 flex-row items-center gap-1 px-4 py-1">
        {percent === 100 && <Icon icon={CircleCheckIcon} size={18} />}
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="shrink font-bold"
        >
          {counter.name}
        </AppText>
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="shrink-0 grow"
        >
          {`· ${progress}`}
        </AppText>
        <Icon icon={ChevronDownIcon} size={20} />
      </View>
    </Touchable>
  );
}
