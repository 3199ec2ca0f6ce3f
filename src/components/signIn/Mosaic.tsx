import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mosaicImages } from '@/assets/mosaic';

const COLUMN_COUNT = 3;

export function Mosaic({ rowCount }: { rowCount: number }): ReactElement {
  const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
    mosaicImages.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
  );
  return (
    <View aria-hidden className="gap-2">
      {rows.map((images, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {images.map((source, columnIndex) => (
            <View
              key={columnIndex}
              className="aspect-square flex-1 overflow-hidden rounded-card bg-border"
            >
              <Image source={source} accessibilityLabel="" style={{ flex: 1 }} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
