import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

import { AppText } from './AppText';
import { BottomActionBar } from './BottomActionBar';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';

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
        <View className="flex-row items-center gap-2 pb-1 pl-4 pr-1.5 pt-3">
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="flex-1"
          >
            {title}
          </AppText>
          <IconButton icon={XIcon} label="Close" onPress={onClose} />
        </View>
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
