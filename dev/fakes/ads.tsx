import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { AdProvider } from '@/services/ads';

const BANNER_HEIGHT = 50;

function FakeAdBanner(): ReactElement {
  return (
    <View className="items-center justify-center bg-border" style={{ height: BANNER_HEIGHT }}>
      <Text className="font-regular text-caption text-text-muted">Advertisement</Text>
    </View>
  );
}

export const fakeAds: AdProvider = { bannerHeight: BANNER_HEIGHT, AdBanner: FakeAdBanner };
