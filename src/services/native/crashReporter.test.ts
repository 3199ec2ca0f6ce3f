// The SDK starts an interval on import, which would keep Jest alive with real timers.
jest.useFakeTimers({ advanceTimers: true });
const Sentry = require('@sentry/react-native');

const { createCrashReporter } = require('./crashReporter');

// The real SDK runs here; only its transport is replaced.
const DSN = 'https://key@sentry.test/1';
const SECRETS = { token: 'tok-3f9a', code: 'code-77c1', note: 'gift-for-mum', post: 'my-reply' };
const FAILED_REPLY = {
  method: 'POST',
  route: '/topics/{topicId}/posts',
  status: 502,
  code: 'upstream_error',
};

function startReporter({ dsn = DSN, isReachable = true } = {}) {
  const envelopes = [];
  const reporter = createCrashReporter({
    dsn,
    transport: () => ({
      async send(envelope) {
        if (!isReachable) throw new Error('Network request failed');
        envelopes.push(envelope);
        return {};
      },
      flush: async () => true,
    }),
  });

  async function flushEvents() {
    await Sentry.flush();
    return envelopes
      .flatMap(([, items]) => items)
      .filter(([header]) => header.type === 'event')
      .map(([, event]) => event);
  }
  return { reporter, flushEvents };
}

function findSecrets(events) {
  const payload = JSON.stringify(events);
  return Object.values(SECRETS).filter((secret) => payload.includes(secret));
}

beforeEach(() => {
  // In development the SDK asks Metro to symbolicate, and attaches source lines.
  jest.replaceProperty(global, '__DEV__', false);
});

afterEach(async () => {
  await Sentry.close();
  Sentry.getCurrentScope().setClient(undefined);
  jest.restoreAllMocks();
});

test('an unhandled error is reported', async () => {
  const { flushEvents } = startReporter();

  ErrorUtils.getGlobalHandler()(new RangeError('Invalid index'), false);

  expect(await flushEvents()).toMatchObject([{ exception: { values: [{ type: 'RangeError' }] } }]);
});

test('the SDK does not start without a DSN', () => {
  const { reporter } = startReporter({ dsn: '' });

  reporter.reportFailedCall(FAILED_REPLY);

  expect(Sentry.getClient()).toBeUndefined();
});

test('a failed call is reported with its route and status', async () => {
  const { reporter, flushEvents } = startReporter();

  reporter.reportFailedCall(FAILED_REPLY);

  const expected = [{ message: 'POST /topics/{topicId}/posts failed with upstream_error' }];
  expect(await flushEvents()).toMatchObject(expected);
});

test('the events of a failed reply hold no token, note or post text', async () => {
  const { reporter, flushEvents } = startReporter();
  Sentry.addBreadcrumb({ category: 'console', message: `saving ${SECRETS.note}` });
  Sentry.addBreadcrumb({ type: 'http', data: { authorization: `Bearer ${SECRETS.token}` } });

  reporter.reportFailedCall({ ...FAILED_REPLY, body: SECRETS.post });
  reporter.reportError(new Error(`Rejected:\nhttps://example.test/${SECRETS.post}`));
  reporter.reportError({ body: SECRETS.post, notes: SECRETS.note });

  const events = await flushEvents();
  expect(events).toHaveLength(3);
  expect(findSecrets(events)).toEqual([]);
});

test('the event of a failed sign-in holds no code or token', async () => {
  const { reporter, flushEvents } = startReporter();
  const returnUrl = `woolwren://auth?code=${SECRETS.code}`;
  Sentry.addBreadcrumb({ category: 'navigation', data: { to: returnUrl } });
  const cause = new SyntaxError(`Unexpected token in {"accessToken":"${SECRETS.token}"`);

  reporter.reportError(new TypeError(`Invalid URL: ${returnUrl}`, { cause }));

  const events = await flushEvents();
  expect(events).toHaveLength(1);
  expect(findSecrets(events)).toEqual([]);
});

test('an engine error keeps its message and stack', async () => {
  const { reporter, flushEvents } = startReporter();
  const expected = "Cannot read property 'name' of undefined";

  reporter.reportError(new TypeError(expected));

  const [actual] = (await flushEvents())[0].exception.values;
  expect(actual.value).toBe(expected);
  expect(actual.stacktrace.frames).not.toHaveLength(0);
});

test('an unreachable Sentry causes no error in the app', async () => {
  const { reporter, flushEvents } = startReporter({ isReachable: false });

  reporter.reportFailedCall(FAILED_REPLY);
  reporter.reportError(new Error('Unexpected state'));

  await expect(flushEvents()).resolves.toEqual([]);
});
