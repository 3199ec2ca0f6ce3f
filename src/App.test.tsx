import { createTestSession, failWith, NO_RESPONSE, OTHER_MEMBER, renderApp } from '../test/app';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { SocketStub } from '../test/app/socketStub';

jest.mock('@/navigation/appAreas', () => ({
  APP_AREAS: [require('../test/app/sampleArea').sampleArea],
}));

const ROWS = { 'GET /rows': { rows: ['Beanie'] } };

async function fillForm(api = {}) {
  const app = await renderApp({ route: ['Form'], api: { ...ROWS, ...api } });
  fireEvent.changeText(screen.getByLabelText('Note'), 'Thanks!');
  return app;
}

async function pressButton(app, name) {
  await app.user.press(await screen.findByRole('button', { name }));
}

function getIdempotencyKeys(app) {
  return app.api.getCalls('POST /notes').map(({ headers }) => headers['idempotency-key']);
}

function waitForSave() {
  return waitFor(() => expect(screen.getByLabelText('Note')).toHaveDisplayValue(''));
}

describe('an expired session', () => {
  it('replaces the screen with Sign-in', async () => {
    const app = await fillForm({
      'POST /notes': failWith(401, 'unauthorized'),
      'POST /auth/refresh': failWith(401, 'refresh_refused'),
    });

    await pressButton(app, 'Save');

    expect(await screen.findByText(/sign-in has expired/)).toBeVisible();
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  it('returns the same member to the same screen with the typed input', async () => {
    const app = await fillForm();
    await app.expireSession();

    await app.signIn();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Thanks!');
  });

  it("gives another member neither the input nor the first member's data", async () => {
    const app = await fillForm();
    await app.expireSession();
    app.api.on('GET /rows', NO_RESPONSE);

    await app.signIn(createTestSession(OTHER_MEMBER));

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
    expect(screen.queryByLabelText('Note', { includeHiddenElements: true })).toBeNull();
  });

  it('closes an open dialog, which would cover Sign-in', async () => {
    const app = await fillForm();
    await pressButton(app, 'Back');
    await screen.findByText('Discard changes?');

    await app.expireSession();

    expect(screen.queryByText('Discard changes?', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the cache, also across a restart', async () => {
    const app = await renderApp({ api: ROWS });
    await screen.findByText('Beanie');
    await app.expireSession();
    app.api.on('GET /rows', NO_RESPONSE);

    await app.restart();
    await app.signIn();

    expect(await screen.findByText('Beanie')).toBeVisible();
  });
});

describe('a sign-out', () => {
  it('purges the cache', async () => {
    const app = await renderApp({ api: ROWS });
    await screen.findByText('Beanie');
    await app.restart();
    app.api.on('GET /rows', NO_RESPONSE);

    await pressButton(app, 'Sign out');
    await app.signIn();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });
});

describe('a mutation', () => {
  it('is sent once for a double tap', async () => {
    const app = await fillForm({ 'POST /notes': {} });

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await waitForSave();

    expect(getIdempotencyKeys(app)).toHaveLength(1);
  });

  it("keeps one key across the automatic retry and the toast's Retry", async () => {
    const app = await fillForm({ 'POST /notes': {} });
    app.api.once('POST /notes', failWith(503, 'unavailable'));
    app.api.once('POST /notes', failWith(503, 'unavailable'));

    await pressButton(app, 'Save');
    await pressButton(app, 'Retry');
    await waitForSave();

    const actual = getIdempotencyKeys(app);
    expect(actual).toEqual(Array(3).fill(actual[0]));
  });

  it('ignores the Retry of a toast after a resubmission succeeded', async () => {
    const app = await fillForm({ 'POST /notes': {} });
    app.api.once('POST /notes', failWith(502, 'outcome_unknown'));
    await pressButton(app, 'Save');
    await screen.findByRole('button', { name: 'Retry' });
    await pressButton(app, 'Save');
    await waitForSave();

    await pressButton(app, 'Retry');

    const actual = getIdempotencyKeys(app);
    expect(actual).toEqual([actual[0], actual[0]]);
  });

  it('has a new key when it is deliberately repeated', async () => {
    const app = await fillForm({ 'POST /notes': {} });
    await pressButton(app, 'Save');
    await waitForSave();

    fireEvent.changeText(screen.getByLabelText('Note'), 'Thanks!');
    await pressButton(app, 'Save');
    await waitForSave();

    expect(new Set(getIdempotencyKeys(app)).size).toBe(2);
  });

  it('fails at once offline and is not queued', async () => {
    const app = await fillForm({ 'POST /notes': {} });
    await app.setOffline(true);

    await pressButton(app, 'Save');
    await screen.findByText('Needs connection');
    await app.setOffline(false);

    expect(getIdempotencyKeys(app)).toEqual([]);
  });
});

describe('leaving a form with edits', () => {
  it.each([
    ['Keep editing', 'Form'],
    ['Discard', 'Patterns'],
  ])('asks first, and "%s" ends on %s', async (answer, expected) => {
    const app = await fillForm();

    await pressButton(app, 'Back');
    await pressButton(app, answer);

    expect(app.getRouteName()).toBe(expected);
  });

  it('does not ask after a save', async () => {
    const app = await fillForm({ 'POST /notes': {} });

    await pressButton(app, 'Save and close');

    await waitFor(() => expect(app.getRouteName()).toBe('Patterns'));
  });
});

describe('the app shell', () => {
  it('refetches on a live update', async () => {
    const app = await renderApp({ api: ROWS });
    await screen.findByText('Beanie');
    app.api.on('GET /rows', { rows: ['Cowl'] });

    await app.emitChange('row', 1);

    expect(await screen.findByText('Cowl')).toBeVisible();
  });

  it('closes the event socket in the background', async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    await renderApp({ api: ROWS });
    await waitFor(() => expect(SocketStub.instances).toHaveLength(1));

    await act(async () => {
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
    });

    expect(SocketStub.instances[0].isClosed).toBe(true);
  });
});
