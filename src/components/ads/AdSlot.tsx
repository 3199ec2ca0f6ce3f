import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/services';
import { useShouldShowAds } from '@/storage/entitlementStore';

/**
 * The footer of a list screen. It reserves the banner's height before an ad loads, and renders
 * nothing for a subscriber or without an ad provider.
 */
export function AdSlot({
  isAboveTabBar = false,
}: {
  isAboveTabBar?: boolean;
}): ReactElement | null {
  const { ads } = useServices();
  const shouldShowAds = useShouldShowAds();
  const { bottom } = useSafeAreaInsets();
  if (!ads || !shouldShowAds) return null;
  return (
    <View className="bg-border" style={{ height: ads.bannerHeight + (isAboveTabBar ? 0 : bottom) }}>
      <ads.AdBanner />
    </View>
  );
}
