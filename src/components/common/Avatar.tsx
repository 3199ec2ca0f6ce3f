import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  uri?: string | null;
  size?: number;
}

/** A decorative member picture over the name's initial, which shows if the picture is absent. */
export function Avatar({ name, uri, size = 34 }: AvatarProps): ReactElement {
  const [initial = '?'] = Array.from(name.trim());
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-primary-tint"
      style={{ width: size, height: size }}
    >
      <AppText
        variant="bodyStrong"
        color="on-tint"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
