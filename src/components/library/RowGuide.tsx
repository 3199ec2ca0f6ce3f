import GripHorizontalIcon from 'lucide-react-native/icons/grip-horizontal';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/common/Icon';

/** The touch target. The visible band is centered in it. */
export const GUIDE_HEIGHT = 44;

interface RowGuideProps {
  top: number;
  maxTop: number;
  onMove: (top: number) => void;
  onStep: (direction: -1 | 1) => void;
}

/** A translucent band that stays where it is dragged while the document scrolls under it. */
export function RowGuide({ top, maxTop, onMove, onStep }: RowGuideProps): ReactElement {
  const visibleTop = useSharedValue(top);
  useEffect(() => visibleTop.set(top), [top, visibleTop]);

  const pan = Gesture.Pan()
    .withTestId('row-guide')
    .minDistance(1)
    .onUpdate(({ translationY }) => visibleTop.set(clamp(top + translationY, 0, maxTop)))
    .onEnd(() => scheduleOnRN(onMove, visibleTop.get()));
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: visibleTop.get() }] }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        style={[{ position: 'absolute', top: 0, left: 0, right: 0 }, animatedStyle]}
        accessible
        role="slider"
        aria-label="Row guide"
        aria-valuemin={0}
        aria-valuemax={Math.round(maxTop)}
        aria-valuenow={Math.round(top)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
      >
        <View className="items-end justify-center" style={{ height: GUIDE_HEIGHT }}>
          <View className="absolute inset-x-0 h-5 bg-primary opacity-[0.35]" />
          <View className="h-[30px] w-7 items-center justify-center rounded-l-photo bg-primary">
            <Icon icon={GripHorizontalIcon} size={16} color="on-primary" />
          </View>
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
