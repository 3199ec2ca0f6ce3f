import { createHash, randomBytes } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { components, paths } from '@/api/schema.gen';

import type { IsolatedStack } from './isolatedStack';

export type Session = components['schemas']['Session'];

async function getRedirectUrl(url: string | URL, init?: RequestInit): Promise<URL> {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  const location = response.headers.get('Location');
  if (!location) throw new Error(`${url} returned ${response.status} instead of a redirect.`);
  return new URL(location);
}

/** Starts a consent at `startPath`, approves it as `username` and returns the callback's body. */
export async function approveConsent(
  stack: IsolatedStack,
  api: Client<paths>,
  startPath: '/auth/start' | '/auth/library/start',
  username: string,
): Promise<{ code: string; state: string; codeVerifier: string }> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');

  const start = await api.POST(startPath, {
    body: { returnUri: `${stack.previewOrigin}/auth`, codeChallenge },
  });
  if (!start.data) throw new Error(`${startPath} failed: ${JSON.stringify(start.error)}`);

  const serverRedirectUrl = await getRedirectUrl(start.data.authorizationUrl, {
    method: 'POST',
    body: new URLSearchParams({ username }),
  });
  const returnUrl = await getRedirectUrl(serverRedirectUrl);
  const code = returnUrl.searchParams.get('code');
  if (!code) throw new Error(`Consent for "${username}" returned no code: ${returnUrl.search}`);
  return { code, state: start.data.state, codeVerifier };
}

/** Completes the OAuth flow for the test login `username` over HTTP, without a browser. */
export async function createSession(stack: IsolatedStack, username: string): Promise<Session> {
  const api = createClient<paths>({ baseUrl: stack.apiUrl });
  const body = await approveConsent(stack, api, '/auth/start', username);
  const callback = await api.POST('/auth/callback', { body });
  if (!callback.data) throw new Error(`/auth/callback failed: ${JSON.stringify(callback.error)}`);
  return callback.data;
}
