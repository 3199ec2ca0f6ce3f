import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { ModalFrame } from './ModalFrame';

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called by the scrim, the Android back button and the screen reader's escape gesture. */
  onClose: () => void;
  /** Buttons, each with `className="grow"`. */
  actions: ReactNode;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  onClose,
  actions,
  children,
}: DialogProps): ReactElement {
  return (
    <ModalFrame
      isVisible={isVisible}
      label={title}
      onClose={onClose}
      className="justify-center p-5"
    >
      <View className="w-full max-w-[400px] shrink rounded-sheet border border-border bg-surface">
        <ScrollView
          className="grow-0"
          contentContainerClassName="gap-4 px-5 pt-6"
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          <View className="gap-2">
            <AppText role="heading" variant="heading" className="text-center">
              {title}
            </AppText>
            {message ? (
              <AppText color="text-muted" className="text-center">
                {message}
              </AppText>
            ) : null}
          </View>
          {children}
        </ScrollView>
        <View className="flex-row flex-wrap gap-2 p-5">{actions}</View>
      </View>
    </ModalFrame>
  );
}
