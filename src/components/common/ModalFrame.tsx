import { type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from '@/styles/mergeClassNames';
import { useTheme } from '@/styles/theme';

import { ModalSuspensionContext } from './modalSuspension';

const ENTRANCE_OFFSET = 24;
const ENTRANCE_DURATION_MS = 160;

interface ModalFrameProps {
  isVisible: boolean;
  /** The accessible name of the dialog. */
  label: string;
  onClose: () => void;
  /** Positions the content within the area above the keyboard. */
  className: string;
  children: ReactNode;
}

/**
 * A themed modal with a scrim that closes it, shared by dialogs and sheets.
 *
 * It has no native transition: while one modal animates out, iOS refuses to present another, such
 * as the dialog or picker that a menu option opens.
 */
export function ModalFrame({
  isVisible,
  label,
  onClose,
  className,
  children,
}: ModalFrameProps): ReactElement {
  const { variables } = useTheme();
  const { top } = useSafeAreaInsets();
  const isSuspended = useContext(ModalSuspensionContext);
  return (
    <Modal
      visible={isVisible && !isSuspended}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType="none"
      onRequestClose={onClose}
    >
      <View className="flex-1" style={variables} onAccessibilityEscape={onClose}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim outline-none"
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
          <EntranceTransition>
            <View
              pointerEvents="box-none"
              className={mergeClassNames('flex-1 items-center', className)}
              style={{ marginTop: top }}
            >
              {children}
            </View>
          </EntranceTransition>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

/** Slides its content up on mount, unless the system reduces motion. */
function EntranceTransition({ children }: { children: ReactNode }): ReactElement {
  const offset = useSharedValue(useReducedMotion() ? 0 : ENTRANCE_OFFSET);
  const style = useAnimatedStyle(() => ({ flex: 1, transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: ENTRANCE_DURATION_MS }));
  }, [offset]);

  return (
    <Animated.View pointerEvents="box-none" style={style}>
      {children}
    </Animated.View>
  );
}
