import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomActionBar } from './BottomActionBar';
import { ModalFrame } from './ModalFrame';
import { SheetHeader } from './SheetHeader';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Buttons pinned under the scrolling content. */
  actions?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  actions,
  children,
}: BottomSheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ModalFrame isVisible={isVisible} label={title} onClose={onClose} className="justify-end pt-6">
      <View className="w-full max-w-[560px] shrink overflow-hidden rounded-t-sheet bg-surface">
        <SheetHeader title={title} onClose={onClose} />
        <ScrollView
          className="grow-0"
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          <View className="gap-3 p-4 pt-1" style={{ marginBottom: actions ? 0 : bottom }}>
            {children}
          </View>
        </ScrollView>
        {actions ? <BottomActionBar>{actions}</BottomActionBar> : null}
      </View>
    </ModalFrame>
  );
}
