import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getOpenableTarget, type LinkTarget, parseLink } from '@/domain/links';

import { useAccount, useApi } from './accountScope';
import { type ApiClient, getData, type Schemas } from './client';

const LINK_STALE_TIME_MS = 24 * 60 * 60_000;

export type LinkDestination =
  | { kind: Exclude<Schemas['PermalinkKind'], 'project'>; id: number }
  | { kind: 'project'; id: number; ownerUsername: string }
  | Extract<LinkTarget, { kind: 'topic' }>
  | { kind: 'browser' };

async function expandShortLink(
  api: ApiClient,
  { code, username }: Extract<LinkTarget, { kind: 'short' }>,
  viewerUsername: string,
): Promise<LinkTarget | null> {
  const { url } = await getData(api.GET('/links/short', { params: { query: { code, username } } }));
  return getOpenableTarget(parseLink(url), viewerUsername);
}

async function resolveTarget(api: ApiClient, target: LinkTarget | null): Promise<LinkDestination> {
  // A short link that redirects to another short link is not followed.
  if (target === null || target.kind === 'short') return { kind: 'browser' };
  if (target.kind === 'topic') return target;
  const { id } = await getData(api.GET('/links/permalink', { params: { query: target } }));
  return target.kind === 'project'
    ? { kind: 'project', id, ownerUsername: target.username }
    : { kind: target.kind, id };
}

/** The result is stored, so a link that was opened before also opens offline. */
export function useLinkDestination(target: LinkTarget): UseQueryResult<LinkDestination> {
  const api = useApi();
  const { username } = useAccount();
  return useQuery({
    queryKey: ['link', target],
    queryFn: async () =>
      resolveTarget(
        api,
        target.kind === 'short' ? await expandShortLink(api, target, username) : target,
      ),
    staleTime: LINK_STALE_TIME_MS,
    meta: { isSilent: true },
  });
}
