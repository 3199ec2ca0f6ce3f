import GripHorizontalIcon from 'lucide-react-native/icons/grip-horizontal';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/common/Icon';
import { toViewportY, type PageFrame } from '@/domain/pageFrame';
import { GUIDE_STEP, stepGuideOffset } from '@/domain/readingPositions';
import { useThemeColors } from '@/styles/theme';

/** The touch target. The visible band is centered in it. */
const GUIDE_HEIGHT = 44;
/** A drag that first passes this distance sideways pans the page instead of moving the guide. */
const DRAG_THRESHOLD = 5;
const BAND_HEIGHT_IN_STEPS = 1.25;

interface RowGuideProps {
  frame: SharedValue<PageFrame>;
  /** As `ReadingPosition.guideOffset`. */
  offset: number;
  onMove: (offset: number) => void;
}

/** A translucent band over one row. It follows the page as that is panned and zoomed. */
export function RowGuide({ frame, offset, onMove }: RowGuideProps): ReactElement {
  const { primary } = useThemeColors();
  const visibleOffset = useSharedValue(offset);
  useEffect(() => visibleOffset.set(offset), [offset, visibleOffset]);

  const pan = Gesture.Pan()
    .withTestId('row-guide')
    .maxPointers(1)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationY }) =>
      visibleOffset.set(clamp(offset + translationY / frame.get().side, 0, 1)),
    )
    .onEnd(() => scheduleOnRN(onMove, visibleOffset.get()));

  const guideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: toViewportY(frame.get(), visibleOffset.get()) - GUIDE_HEIGHT / 2 }],
  }));
  const bandStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: (frame.get().side * GUIDE_STEP * BAND_HEIGHT_IN_STEPS) / GUIDE_HEIGHT }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        style={[{ position: 'absolute', top: 0, left: 0, right: 0 }, guideStyle]}
        accessible
        role="slider"
        aria-label="Row guide"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(offset * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(stepGuideOffset(offset, nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      >
        <Animated.View
          style={[{ height: GUIDE_HEIGHT, backgroundColor: primary, opacity: 0.35 }, bandStyle]}
        />
        <View className="absolute inset-y-[7px] right-0 w-6 items-center justify-center rounded-l-photo bg-primary">
          <Icon icon={GripHorizontalIcon} size={16} color="on-primary" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}
