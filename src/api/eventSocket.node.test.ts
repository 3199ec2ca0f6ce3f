import { installSocketStub, SocketStub } from '../../test/app/socketStub';
import { createEventSocket, HANDSHAKE_TIMEOUT_MS, MIN_RECONNECT_DELAY_MS } from './eventSocket';

const credentials = {
  getAccessToken: async () => 'access-1',
  renewAccessToken: async () => 'access-2',
};

async function connectSocket() {
  const eventSocket = createEventSocket('https://api.test', credentials);
  const disconnect = eventSocket.connect();
  await jest.advanceTimersByTimeAsync(0);
  return { ...eventSocket, disconnect };
}

function getLastSocket() {
  return SocketStub.instances.at(-1);
}

async function dropConnection(closeCode = 1006) {
  getLastSocket().close(closeCode);
  await jest.advanceTimersByTimeAsync(MIN_RECONNECT_DELAY_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  installSocketStub();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('the event socket', () => {
  it('sends the token as the first message, not in the URL', async () => {
    await connectSocket();

    expect(getLastSocket().url).toBe('wss://api.test/events');
    expect(getLastSocket().sentMessages).toEqual([{ type: 'authenticate', token: 'access-1' }]);
  });

  it('reports only the changes that a listener subscribed to', async () => {
    const { subscribe } = await connectSocket();
    const listener = jest.fn();
    subscribe('topic', 7, listener);

    getLastSocket().receive({ type: 'changed', resource: 'topic', id: 8 });
    getLastSocket().receive({ type: 'changed', resource: 'project', id: 7 });
    getLastSocket().receive({ type: 'changed', resource: 'topic', id: 7 });

    expect(listener.mock.calls).toEqual([[7]]);
  });

  it('unsubscribes when the last listener of a record leaves', async () => {
    const { subscribe } = await connectSocket();
    const unsubscribeCallbacks = [
      subscribe('topic', 7, jest.fn()),
      subscribe('topic', 7, jest.fn()),
    ];

    unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());

    const actual = getLastSocket().sentMessages.filter(({ type }) => type === 'unsubscribe');
    expect(actual).toEqual([{ type: 'unsubscribe', resource: 'topic', id: 7 }]);
  });

  it('subscribes again after a reconnect', async () => {
    const { subscribe } = await connectSocket();
    subscribe('topic', 7, jest.fn());

    await dropConnection();

    expect(SocketStub.instances[1].sentMessages[1]).toEqual({
      type: 'subscribe',
      resource: 'topic',
      id: 7,
    });
  });

  it('asks listeners to refetch after a reconnect', async () => {
    const { subscribe } = await connectSocket();
    const listener = jest.fn();
    subscribe('project', null, listener);

    await dropConnection();

    expect(listener.mock.calls).toEqual([[null]]);
  });

  it('renews a token that the server rejects', async () => {
    await connectSocket();

    await dropConnection(4401);

    expect(getLastSocket().sentMessages[0].token).toBe('access-2');
  });

  it('doubles the reconnect delay up to 30 seconds', async () => {
    SocketStub.isServerUp = false;
    await connectSocket();

    const actual = [];
    while (actual.length < 7) {
      const startTime = Date.now();
      await jest.advanceTimersToNextTimerAsync();
      actual.push((Date.now() - startTime) / 1000);
    }

    expect(actual).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  it('abandons a handshake that gets no answer', async () => {
    jest.spyOn(SocketStub.prototype, 'send').mockImplementationOnce(() => {});
    await connectSocket();

    await jest.advanceTimersByTimeAsync(HANDSHAKE_TIMEOUT_MS + MIN_RECONNECT_DELAY_MS);

    expect(SocketStub.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  it('stays closed after a disconnect', async () => {
    const { disconnect } = await connectSocket();

    disconnect();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(SocketStub.instances.map(({ isClosed }) => isClosed)).toEqual([true]);
  });
});
