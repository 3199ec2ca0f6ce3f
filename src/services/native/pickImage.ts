import { launchImageLibraryAsync } from 'expo-image-picker';

import type { LocalImage } from '../imageEditor';

export async function pickImage(): Promise<LocalImage | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}
