import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Services } from '@/services';

import { createApiClient, getData, type ApiClient, type Schemas } from './client';
import type { Credentials, SessionManager } from './sessionManager';

export type ConsentFailure = 'cancelled' | 'denied' | 'invalidScope' | 'incomplete';

export type ConsentOutcome = 'approved' | ConsentFailure;

type ConsentResult = Schemas['ConsentResult'];

/** Returns the PKCE S256 challenge of `codeVerifier` (RFC 7636). */
async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

async function requestConsent(
  browser: Services['browser'],
  api: ApiClient,
  startPath: '/auth/start' | '/auth/library/start',
): Promise<ConsentResult | ConsentFailure> {
  const codeVerifier = randomUUID() + randomUUID();
  const codeChallenge = await createCodeChallenge(codeVerifier);
  const { authorizationUrl, state } = await getData(
    api.POST(startPath, { body: { returnUri: browser.authReturnUri, codeChallenge } }),
  );

  const result = await browser.openAuthSession(authorizationUrl);
  if (result.outcome === 'cancelled') return 'cancelled';

  const { searchParams } = new URL(result.url);
  const error = searchParams.get('error');
  const code = searchParams.get('code');
  if (error === 'access_denied') return 'denied';
  if (error === 'invalid_scope') return 'invalidScope';
  if (error || !code || searchParams.get('state') !== state) return 'incomplete';
  return { code, state, codeVerifier };
}

/** Starts a session if the member approves. Rejects with an ApiError if a server call fails. */
export async function signIn(
  services: Services,
  sessionManager: SessionManager,
): Promise<ConsentOutcome> {
  const api = createApiClient(services);
  const consent = await requestConsent(services.browser, api, '/auth/start');
  if (typeof consent === 'string') return consent;
  await sessionManager.startSession(await getData(api.POST('/auth/callback', { body: consent })));
  return 'approved';
}

/** Adds the `library-pdf` scope to the session. No outcome ends the session. */
export async function requestLibraryConsent(
  services: Services,
  credentials: Credentials,
): Promise<ConsentOutcome> {
  const authorizedApi = createApiClient(services, credentials.authorize);
  const consent = await requestConsent(services.browser, authorizedApi, '/auth/library/start');
  if (typeof consent === 'string') return consent;

  // `authorize` could wait for a refresh, which in turn waits for this exchange.
  await credentials.replaceSession(({ accessToken, refreshToken }) =>
    getData(
      createApiClient(services).POST('/auth/library/callback', {
        headers: { Authorization: `Bearer ${accessToken}` },
        body: { ...consent, refreshToken },
      }),
    ),
  );
  return 'approved';
}
