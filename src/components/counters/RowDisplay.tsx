import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import type { Counter } from '@/domain/counters/model';
import type { CounterActions } from '@/hooks/counters/useCounterActions';

import { AdjustableCount } from './AdjustableCount';

const MAX_FONT_SIZE = 240;
const LINE_HEIGHT_EM = 1.2;
/** The width of a tabular digit in Figtree Bold, with a margin. */
const DIGIT_WIDTH_EM = 0.68;
/** One digit takes the size of two, so that the size is constant up to row 99. */
const MIN_DIGIT_COUNT = 2;

interface RowDisplayProps {
  counter: Counter;
  onAdjust: CounterActions['adjust'];
}

/** The row as large as the free space allows. Touches pass through to the tap zones. */
export function RowDisplay({ counter, onAdjust }: RowDisplayProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const text = String(counter.count.row);
  const widthEm = Math.max(MIN_DIGIT_COUNT, text.length) * DIGIT_WIDTH_EM;
  const fontSize = Math.floor(
    Math.min(MAX_FONT_SIZE, size.width / widthEm, size.height / LINE_HEIGHT_EM),
  );

  return (
    <View pointerEvents="none" className="min-h-16 flex-1 flex-row items-center gap-1 px-3">
      <Icon icon={MinusIcon} size={52} color="accent" />
      <AdjustableCount
        counter={counter}
        onAdjust={onAdjust}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        className="flex-1 self-stretch"
      >
        <View className="absolute inset-0 items-center justify-center">
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            className="font-bold text-text"
            style={{
              fontSize: Math.max(1, fontSize),
              fontVariant: ['tabular-nums'],
              includeFontPadding: false,
            }}
          >
            {text}
          </Text>
        </View>
      </AdjustableCount>
      <Icon icon={PlusIcon} size={52} color="accent" />
    </View>
  );
}
