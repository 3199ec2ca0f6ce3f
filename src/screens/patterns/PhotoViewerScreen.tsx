import { type ReactElement, useState } from 'react';

import { useLargePhotoUrl } from '@/api/largePhoto';
import { PhotoViewer } from '@/components/common/PhotoViewer';
import type { RootScreenProps } from '@/navigation/types';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { photos, initialIndex, hasRavelryIds } = route.params;
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const largeUrl = useLargePhotoUrl(hasRavelryIds ? photos[currentIndex]?.id : undefined);
  return (
    <PhotoViewer
      photos={photos.map((photo, index) =>
        index === currentIndex && largeUrl ? { url: largeUrl, thumbUrl: photo.url } : photo,
      )}
      initialIndex={initialIndex}
      onIndexChange={setCurrentIndex}
      onClose={() => navigation.goBack()}
    />
  );
}
