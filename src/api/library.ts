import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PdfOrigin } from '@/domain/pdfs';

import { useApi } from './accountScope';
import { getData, type Schemas } from './client';
import { PERMANENT_QUERY } from './queryClient';

/** The whole library, so that searching it is instant and works offline. */
export function useVolumes(): UseQueryResult<Schemas['Volume'][]> {
  const api = useApi();
  return useQuery({
    ...PERMANENT_QUERY,
    queryKey: ['library'],
    queryFn: async ({ signal }) => (await getData(api.GET('/library', { signal }))).items,
  });
}

/** Lists the volume's files, else the pattern's. It is disabled if `origin` has neither. */
export function usePdfListing({
  patternId,
  volumeId,
}: PdfOrigin): UseQueryResult<Schemas['PdfListing']> {
  const api = useApi();

  function getQueryFunction(): (() => Promise<Schemas['PdfListing']>) | typeof skipToken {
    if (volumeId !== undefined) {
      return () =>
        getData(api.GET('/library/{volumeId}/files', { params: { path: { volumeId } } }));
    }
    if (patternId === undefined) return skipToken;
    return () =>
      getData(api.GET('/patterns/{patternId}/files', { params: { path: { patternId } } }));
  }

  return useQuery({
    queryKey: ['pdfListing', { patternId, volumeId }],
    queryFn: getQueryFunction(),
    // A purchase on the website changes the access at any time.
    staleTime: 0,
    meta: { isSilent: true },
  });
}

/** Returns the URL of a file, and its route template for failure reports. */
export function getPdfEndpoint(
  apiUrl: string,
  { patternId, volumeId }: PdfOrigin,
  fileId: string,
): { url: string; route: string } {
  const query = `fileId=${encodeURIComponent(fileId)}`;
  return volumeId === undefined
    ? { url: `${apiUrl}/patterns/${patternId}/pdf?${query}`, route: '/patterns/{patternId}/pdf' }
    : { url: `${apiUrl}/library/${volumeId}/pdf?${query}`, route: '/library/{volumeId}/pdf' };
}
