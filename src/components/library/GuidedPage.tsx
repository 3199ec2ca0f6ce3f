import { useState, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@/domain/crop';
import { usePageFrame } from '@/hooks/library/usePageFrame';

import { RowGuide } from './RowGuide';

/** Sharp at chart zoom, and within the 120 tiles of 256 pixels that Android's renderer keeps. */
const RENDER_SIDE_PIXELS = 2560;

interface GuidedPageProps {
  guideOffset: number;
  /** The height of what floats over the bottom edge. The page can scroll clear of it. */
  bottomClearance: number;
  onMoveGuide: (guideOffset: number) => void;
  /** A `PdfView` that fits a whole page. */
  children: ReactNode;
}

function PageViewport({
  viewport,
  guideOffset,
  onMoveGuide,
  children,
}: Omit<GuidedPageProps, 'bottomClearance'> & { viewport: Size }): ReactElement {
  const { frame, gesture } = usePageFrame(viewport, guideOffset);
  const renderSide = RENDER_SIDE_PIXELS / PixelRatio.get();

  const frameStyle = useAnimatedStyle(() => {
    const { x, y, side } = frame.get();
    // A view scales about its center.
    const shift = (side - renderSide) / 2;
    return {
      transform: [
        { translateX: x + shift },
        { translateY: y + shift },
        { scale: side / renderSide },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1">
        <Animated.View
          pointerEvents="none"
          style={[{ position: 'absolute', width: renderSide, height: renderSide }, frameStyle]}
        >
          {children}
        </Animated.View>
        <RowGuide frame={frame} offset={guideOffset} onMove={onMoveGuide} />
      </View>
    </GestureDetector>
  );
}

/**
 * One page with the row guide fixed to it. react-native-pdf neither reports nor restores its scroll
 * offset, so the document is held still in a square frame and this component pans and zooms it.
 */
export function GuidedPage({ bottomClearance, ...props }: GuidedPageProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="guided-page"
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && size.width > 0 && (
        <PageViewport
          key={size.width}
          viewport={{ width: size.width, height: size.height - bottomClearance }}
          {...props}
        />
      )}
    </View>
  );
}
