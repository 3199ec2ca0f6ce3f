import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { formatCurrentRow, formatRepeatPosition } from '@/domain/counters/labels';
import { listDueOccurrences } from '@/domain/counters/reminders';
import { useCounterActions } from '@/hooks/counters/useCounterActions';
import { useKeepScreenOn } from '@/hooks/counters/useKeepScreenOn';
import { useActiveCounter } from '@/storage/counterStore';
import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

import { AdjustableCount } from './AdjustableCount';

interface CounterBarProps {
  projectId: number;
  /** The distance between the bar and its reminders, which leaves room for a floating toolbar. */
  reminderOffset?: number;
}

/**
 * The project's active counter as a screen footer; it applies the bottom safe-area inset.
 * Reminders overlay the content above it, so that the content never resizes between rows.
 */
export function CounterBar({ projectId, reminderOffset = 8 }: CounterBarProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const counter = useActiveCounter(projectId);
  const actions = useCounterActions(projectId);
  useKeepScreenOn();

  const { name, count, repeats } = counter;
  const reminderTexts = listDueOccurrences(counter).map(({ reminder }) => reminder.text);
  const repeatTexts = repeats.map((repeat) => formatRepeatPosition(repeat, count));

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: bottom }}>
      {reminderTexts.length > 0 && (
        <View
          pointerEvents="none"
          className="absolute inset-x-0 bottom-full items-center px-4"
          style={{ paddingBottom: reminderOffset }}
        >
          <View className="max-w-full flex-row items-center gap-2 rounded-card bg-primary px-4 py-2">
            <Icon icon={BellRingIcon} size={18} color="on-primary" />
            <AppText
              variant="label"
              color="on-primary"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              className="shrink"
            >
              {reminderTexts.join(' · ')}
            </AppText>
          </View>
        </View>
      )}
      <View className="w-full max-w-content flex-row items-center gap-3 self-center px-4 py-2">
        <IconButton
          icon={MinusIcon}
          label="Remove a row"
          variant="tinted"
          onPress={actions.decrement}
          className="h-[52px] w-[52px]"
        />
        <AdjustableCount
          counter={counter}
          onAdjust={actions.adjust}
          className="flex-1 items-center"
        >
          <AppText
            variant="figure"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {formatCurrentRow(counter)}
          </AppText>
          <AppText
            variant="caption"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {[name, ...repeatTexts].join(' · ')}
          </AppText>
        </AdjustableCount>
        <IconButton
          icon={PlusIcon}
          label="Add a row"
          color="on-primary"
          iconSize={28}
          onPress={actions.increment}
          className="h-[52px] w-24 bg-primary"
        />
      </View>
    </View>
  );
}
