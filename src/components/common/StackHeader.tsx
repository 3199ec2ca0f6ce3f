import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a "Close" cross instead of the "Back" chevron. */
  isModal?: boolean;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  actions?: ReactNode;
  /** A full-width strip under the title. */
  banner?: ReactNode;
  /** Search field, segments and chips, inside the page margins. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  isModal = false,
  onBack,
  actions,
  banner,
  children,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View className="border-b border-border bg-surface" style={{ paddingTop: top }}>
      <View className="min-h-14 w-full max-w-content flex-row items-center self-center px-1.5">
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
        {actions}
      </View>
      {banner}
      {children ? (
        <View className="w-full max-w-content gap-1.5 self-center px-4 pb-2 pt-1">{children}</View>
      ) : null}
    </View>
  );
}
