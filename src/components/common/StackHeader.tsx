import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

import { AppText } from './AppText';
import { HeaderFrame, type HeaderSlots } from './HeaderFrame';
import { IconButton } from './IconButton';

interface StackHeaderProps extends HeaderSlots {
  title: string;
  subtitle?: string;
  /** Shows a "Close" cross instead of the "Back" chevron. */
  isModal?: boolean;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
}

export function StackHeader({
  title,
  subtitle,
  isModal = false,
  onBack,
  ...slots
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const heading = (
    <>
      <IconButton
        icon={isModal ? XIcon : ChevronLeftIcon}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View className="flex-1 px-2">
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </>
  );
  return <HeaderFrame heading={heading} {...slots} />;
}
