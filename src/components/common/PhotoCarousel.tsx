import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { Badge } from './Badge';
import { Photo } from './Photo';
import { type PagedPhoto, PhotoPager } from './PhotoPager';
import { Touchable } from './Touchable';

interface PhotoCarouselProps {
  photos: readonly PagedPhoto[];
  /** What the photos show, for their accessible names. */
  label: string;
  width: number;
  height: number;
  onPhotoPress: (index: number) => void;
  className?: string;
}

export function PhotoCarousel({
  photos,
  label,
  width,
  height,
  onPhotoPress,
  className,
}: PhotoCarouselProps): ReactElement {
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const currentIndex = Math.min(scrolledIndex, photos.length - 1);
  if (photos.length === 0)
    return <Photo uri={null} className={className} style={{ width, height }} />;

  return (
    <View className={mergeClassNames('overflow-hidden', className)} style={{ width, height }}>
      <PhotoPager
        key={width}
        photos={photos}
        pageWidth={width}
        initialIndex={currentIndex}
        onIndexChange={setScrolledIndex}
        renderPage={(photo, index) => (
          <Touchable
            aria-label={`Photo ${index + 1} of ${photos.length}, ${label}`}
            onPress={() => onPhotoPress(index)}
            className="active:opacity-90"
          >
            <Photo
              uri={photo.url}
              previewUri={photo.thumbUrl}
              className="rounded-none"
              style={{ width, height }}
            />
          </Touchable>
        )}
      />
      {photos.length > 1 && (
        <View aria-hidden className="pointer-events-none absolute bottom-3.5 right-4">
          <Badge label={`${currentIndex + 1} / ${photos.length}`} className="bg-surface" />
        </View>
      )}
    </View>
  );
}
