import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from '@/styles/mergeClassNames';
import { useTheme } from '@/styles/theme';

interface ModalFrameProps {
  isVisible: boolean;
  /** The accessible name of the dialog. */
  label: string;
  onClose: () => void;
  /** Positions the content within the area above the keyboard. */
  className: string;
  children: ReactNode;
}

/** A themed modal with a scrim that closes it, shared by dialogs and sheets. */
export function ModalFrame({
  isVisible,
  label,
  onClose,
  className,
  children,
}: ModalFrameProps): ReactElement {
  const { variables } = useTheme();
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View className="flex-1" style={variables} onAccessibilityEscape={onClose}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={{ flex: 1 }}>
          <View
            className={mergeClassNames('flex-1 items-center', className)}
            pointerEvents="box-none"
            style={{ marginTop: top }}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
