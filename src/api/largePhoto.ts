import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from './accountScope';
import { getData } from './client';

/** Returns the URL of a Ravelry photo's largest rendition, once it is known. */
export function useLargePhotoUrl(photoId: number | undefined): string | undefined {
  const api = useApi();
  const query = useQuery({
    queryKey: ['largePhoto', photoId],
    queryFn:
      photoId === undefined
        ? skipToken
        : ({ signal }) =>
            getData(api.GET('/photos/{photoId}/large', { params: { path: { photoId } }, signal })),
    staleTime: Infinity,
    meta: { persistence: 'none', isSilent: true },
  });
  return query.data?.url;
}
