import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner({
  message = 'Showing what’s on this phone',
}: {
  message?: string;
}): ReactElement {
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="min-h-8 flex-row flex-wrap content-center items-center justify-center gap-x-2 bg-warning-fill px-4 py-1"
    >
      <Icon icon={CloudOffIcon} size={16} color="warning" />
      <AppText
        variant="label"
        color="warning"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="font-bold"
      >
        Offline
      </AppText>
      <AppText
        variant="label"
        color="warning"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="shrink text-center font-regular"
      >
        {message}
      </AppText>
    </View>
  );
}
