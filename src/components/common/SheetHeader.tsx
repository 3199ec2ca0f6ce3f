import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactElement {
  return (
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
  );
}
