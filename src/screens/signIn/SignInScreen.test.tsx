import { CONNECTION_FAILURE, failWith, renderApp } from '../../../test/app';

import { screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';

const CONSENT = { authorizationUrl: 'https://ravelry.test/auth', state: 'state-1' };

async function answerConsent(browserResult, api = {}) {
  const app = await renderApp({ session: null, api: { 'POST /auth/start': CONSENT, ...api } });
  app.services.browser.openAuthSession.mockResolvedValue(browserResult);
  await app.user.press(screen.getByRole('button', { name: 'Sign in with community' }));
  return app;
}

function returnWith(query) {
  return { outcome: 'returned', url: `woolwren://auth?${query}` };
}

describe('Sign-in', () => {
  it('shows the independence notice and the data-use disclosure', async () => {
    await renderApp({ session: null });

    expect(screen.getByText(/independent of Ravelry and is not endorsed/)).toBeVisible();
    expect(screen.getByText(/passes through our server/)).toBeVisible();
  });

  it('opens Patterns after the consent is approved', async () => {
    const app = await renderApp({ session: null });

    await app.signIn();

    expect(await screen.findByRole('tab', { name: 'Patterns', selected: true })).toBeVisible();
  });

  it('keeps the session across a restart', async () => {
    const app = await renderApp({ session: null });
    await app.signIn();

    await app.restart();

    expect(screen.getByRole('tab', { name: 'Patterns' })).toBeVisible();
  });

  it('sends the verifier of its PKCE challenge', async () => {
    const app = await renderApp({ session: null });

    await app.signIn();

    const { codeVerifier } = app.api.getCalls('POST /auth/callback')[0].body;
    const actual = app.api.getCalls('POST /auth/start')[0].body.codeChallenge;
    const expected = createHash('sha256').update(codeVerifier).digest('base64url');
    expect(actual).toBe(expected);
  });

  it.each([
    ['access_denied', returnWith('state=state-1&error=access_denied'), /didn’t allow access/],
    ['invalid_scope', returnWith('state=state-1&error=invalid_scope'), /refused the permissions/],
    ['neither code nor error', returnWith('state=state-1'), /didn’t finish signing you in/],
    ['a foreign state', returnWith('state=other&code=code-1'), /didn’t finish signing you in/],
    ['a closed browser', { outcome: 'cancelled' }, /closed before you finished/],
  ])('explains %s without exchanging a code', async (_name, browserResult, expected) => {
    const app = await answerConsent(browserResult);

    expect(await screen.findByText(expected)).toBeVisible();
    expect(app.api.getCalls('POST /auth/callback')).toHaveLength(0);
  });

  it('explains a refused code', async () => {
    await answerConsent(returnWith('state=state-1&code=code-1'), {
      'POST /auth/callback': failWith(400, 'sign_in_failed'),
    });

    expect(await screen.findByText(/couldn’t be completed/)).toBeVisible();
  });

  it('asks for a connection when the server is unreachable', async () => {
    await answerConsent({ outcome: 'cancelled' }, { 'POST /auth/start': CONNECTION_FAILURE });

    expect(await screen.findByText(/Needs connection/)).toBeVisible();
  });
});
