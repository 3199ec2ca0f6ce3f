import { createHash, randomBytes } from 'node:crypto';

import createClient from 'openapi-fetch';

import type { components, paths } from '@/api/schema.gen';

import type { IsolatedStack } from './isolatedStack';

export type Session = components['schemas']['Session'];

async function getRedirectUrl(url: string | URL, init?: RequestInit): Promise<URL> {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  const location = response.headers.get('Location');
  if (!location) throw new Error(`${url} returned ${response.status} instead of a redirect.`);
  return new URL(location);
}

/** Completes the OAuth flow for the test login `username` over HTTP, without a browser. */
export async function createSession(stack: IsolatedStack, username: string): Promise<Session> {
  const api = createClient<paths>({ baseUrl: stack.apiUrl });
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');

  const start = await api.POST('/auth/start', {
    body: { returnUri: `${stack.previewOrigin}/auth`, codeChallenge },
  });
  if (!start.data) throw new Error(`/auth/start failed: ${JSON.stringify(start.error)}`);

  const serverRedirectUrl = await getRedirectUrl(start.data.authorizationUrl, {
    method: 'POST',
    body: new URLSearchParams({ username }),
  });
  const returnUrl = await getRedirectUrl(serverRedirectUrl);
  const code = returnUrl.searchParams.get('code');
  if (!code) throw new Error(`Consent for "${username}" returned no code: ${returnUrl.search}`);

  const callback = await api.POST('/auth/callback', {
    body: { code, state: start.data.state, codeVerifier },
  });
  if (!callback.data) throw new Error(`/auth/callback failed: ${JSON.stringify(callback.error)}`);
  return callback.data;
}
