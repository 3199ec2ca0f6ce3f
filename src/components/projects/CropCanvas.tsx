import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { CropModel } from '@/hooks/projects/useCropEditor';
import { useCropGesture } from '@/hooks/projects/useCropGesture';
import type { LocalImage } from '@/services/imageEditor';

/** The photo's layout size in points. It sets the decoded resolution; transforms do the rest. */
const IMAGE_LAYOUT_EDGE = 900;

/** Four panels that extend from the frame's edges to beyond any viewport. */
const SCRIM_CLASS_NAMES = [
  '-inset-x-[1500px] bottom-full h-[1500px]',
  '-inset-x-[1500px] top-full h-[1500px]',
  'inset-y-0 right-full w-[1500px]',
  'inset-y-0 left-full w-[1500px]',
];

const HANDLE_CLASS_NAMES = [
  '-left-[3px] -top-[3px] border-l-[3px] border-t-[3px]',
  '-right-[3px] -top-[3px] border-r-[3px] border-t-[3px]',
  '-bottom-[3px] -left-[3px] border-b-[3px] border-l-[3px]',
  '-bottom-[3px] -right-[3px] border-b-[3px] border-r-[3px]',
  '-top-[3px] left-1/2 -ml-3 border-t-[3px]',
  '-bottom-[3px] left-1/2 -ml-3 border-b-[3px]',
  '-left-[3px] top-1/2 -mt-3 border-l-[3px]',
  '-right-[3px] top-1/2 -mt-3 border-r-[3px]',
];

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });

export function CropCanvas({
  source,
  model,
}: {
  source: LocalImage;
  model: CropModel;
}): ReactElement {
  const { gesture, isTouching } = useCropGesture(model);
  const { display } = model;
  const layoutScale = IMAGE_LAYOUT_EDGE / Math.max(source.width, source.height);
  const imageSize = { width: source.width * layoutScale, height: source.height * layoutScale };

  const imageStyle = useAnimatedStyle(() => {
    const { imageCenterX, imageCenterY, imageScale, degrees } = display.get();
    return {
      transform: [
        { translateX: imageCenterX - imageSize.width / 2 },
        { translateY: imageCenterY - imageSize.height / 2 },
        { scale: imageScale / layoutScale },
        { rotate: `${degrees}deg` },
      ],
    };
  });
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = display.get();
    return { left: x, top: y, width, height };
  });
  const gridStyle = useAnimatedStyle(() => ({ opacity: withTiming(isTouching.get() ? 0.8 : 0.3) }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Photo to crop"
        collapsable={false}
        className="absolute inset-0 overflow-hidden"
      >
        <Animated.View style={[styles.layer, imageSize, imageStyle]}>
          <Image
            source={{ uri: source.uri }}
            cachePolicy="none"
            contentFit="fill"
            accessibilityLabel=""
            style={imageSize}
          />
        </Animated.View>
        <Animated.View testID="crop-frame" style={[styles.layer, frameStyle]}>
          {SCRIM_CLASS_NAMES.map((className) => (
            <View key={className} className={`absolute bg-scrim ${className}`} />
          ))}
          <Animated.View style={[StyleSheet.absoluteFill, gridStyle]}>
            <View className="absolute inset-y-0 left-1/3 w-1/3 border-x border-on-media" />
            <View className="absolute inset-x-0 top-1/3 h-1/3 border-y border-on-media" />
          </Animated.View>
          <View className="absolute inset-0 border border-on-media" />
          {HANDLE_CLASS_NAMES.map((className) => (
            <View key={className} className={`absolute h-6 w-6 border-on-media ${className}`} />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
