import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '@/api/client';

export interface DetailPhotos {
  photos: { id?: number; url: string; thumbUrl?: string | null }[];
  openPhoto: (initialIndex: number) => void;
}

/** The row's image, which is already in the image cache, stands in until `recordPhotos` load. */
export function useDetailPhotos(
  row: { thumbUrl: string | null; photoUrl?: string | null } | undefined,
  recordPhotos: readonly Schemas['Photo'][] = [],
): DetailPhotos {
  const navigation = useNavigation();
  const [firstPhoto, ...otherPhotos] = recordPhotos;
  const photos = row?.thumbUrl
    ? [{ url: row.photoUrl ?? row.thumbUrl, ...firstPhoto, thumbUrl: row.thumbUrl }, ...otherPhotos]
    : [...recordPhotos];
  return {
    photos,
    openPhoto: (initialIndex) =>
      navigation.navigate('PhotoViewer', { photos, initialIndex, hasRavelryIds: true }),
  };
}
