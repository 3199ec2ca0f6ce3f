import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services';

/** Reserves the banner's height before an ad loads. Renders nothing without an ad provider. */
export function AdSlot(): ReactElement | null {
  const { ads } = useServices();
  if (!ads) return null;
  return (
    <View style={{ height: ads.bannerHeight }}>
      <ads.AdBanner />
    </View>
  );
}
