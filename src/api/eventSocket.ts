import type { Schemas } from './client';
import type { Credentials } from './sessionManager';

export const MIN_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;
export const HANDSHAKE_TIMEOUT_MS = 15_000;
const TOKEN_REJECTED_CLOSE_CODE = 4401;

/** `id` is null after a reconnect, when any record of the resource may have changed. */
export type ChangeListener = (id: number | null) => void;

interface Subscription {
  resource: string;
  /** Null for the member's own records, which the server sends without a request. */
  id: number | null;
  listener: ChangeListener;
}

export interface EventSocket {
  /** Keeps a connection open, reconnecting with backoff, until the returned function is called. */
  connect: () => () => void;
  /** Subscriptions survive reconnects. Returns a function that unsubscribes. */
  subscribe: (resource: string, id: number | null, listener: ChangeListener) => () => void;
}

/** Exponential, with jitter so that a server restart does not synchronize all apps. */
function getReconnectDelay(failureCount: number): number {
  const maxDelay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelay * (0.5 + Math.random() / 2);
}

export function createEventSocket(
  apiUrl: string,
  credentials: Pick<Credentials, 'getAccessToken' | 'renewAccessToken'>,
): EventSocket {
  const subscriptions = new Set<Subscription>();
  let readySocket: WebSocket | null = null;
  let mayHaveMissedEvents = false;

  function sendMessage(socket: WebSocket | null, message: Schemas['ClientMessage']): void {
    socket?.send(JSON.stringify(message));
  }

  function handleReady(socket: WebSocket): void {
    readySocket = socket;
    for (const { resource, id, listener } of subscriptions) {
      if (id !== null) sendMessage(socket, { type: 'subscribe', resource, id });
      if (mayHaveMissedEvents) listener(null);
    }
  }

  function handleChange(message: Schemas['ServerMessage']): void {
    for (const { resource, id, listener } of subscriptions) {
      const isMatch = resource === message.resource && (id === null || id === message.id);
      if (isMatch) listener(message.id ?? null);
    }
  }

  function connect(): () => void {
    let isStopped = false;
    let failureCount = 0;
    let socket: WebSocket | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function closeSocket(): void {
      clearTimeout(timer);
      if (socket) {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      }
      socket = readySocket = null;
      mayHaveMissedEvents = true;
    }

    function scheduleReconnect(rejectedToken?: string): void {
      closeSocket();
      timer = setTimeout(() => void openSocket(rejectedToken), getReconnectDelay(failureCount));
      failureCount += 1;
    }

    async function openSocket(rejectedToken?: string): Promise<void> {
      const token = await (
        rejectedToken ? credentials.renewAccessToken(rejectedToken) : credentials.getAccessToken()
      ).catch(() => null);
      if (isStopped) return;
      if (token === null) return scheduleReconnect(rejectedToken);

      const newSocket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
      socket = newSocket;
      timer = setTimeout(() => scheduleReconnect(), HANDSHAKE_TIMEOUT_MS);
      newSocket.onopen = () => sendMessage(newSocket, { type: 'authenticate', token });
      newSocket.onclose = ({ code }) =>
        scheduleReconnect(code === TOKEN_REJECTED_CLOSE_CODE ? token : undefined);
      newSocket.onmessage = ({ data }) => {
        const message: Schemas['ServerMessage'] = JSON.parse(data);
        if (message.type === 'changed') handleChange(message);
        if (message.type === 'ready') {
          clearTimeout(timer);
          failureCount = 0;
          handleReady(newSocket);
        }
      };
    }

    void openSocket();
    return () => {
      isStopped = true;
      closeSocket();
    };
  }

  function subscribe(resource: string, id: number | null, listener: ChangeListener): () => void {
    const subscription = { resource, id, listener };
    subscriptions.add(subscription);
    if (id !== null) sendMessage(readySocket, { type: 'subscribe', resource, id });

    return () => {
      subscriptions.delete(subscription);
      const hasOtherSubscriber = Array.from(subscriptions).some(
        (other) => other.resource === resource && other.id === id,
      );
      if (id !== null && !hasOtherSubscriber) {
        sendMessage(readySocket, { type: 'unsubscribe', resource, id });
      }
    };
  }

  return { connect, subscribe };
}
