import type { Schemas } from '@/api/client';
import type { paths } from '@/api/schema.gen';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** For example "GET /patterns/{id}", as in the OpenAPI contract. */
export type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path] extends Record<Name, object>
      ? `${Uppercase<Name>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

type Operation<Key> = Key extends `${infer Name} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<Name> & Method]
  : never;

type JsonOf<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

type ResponseBody<Key> =
  Operation<Key> extends { responses: infer Responses }
    ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;

type RequestBody<Key> =
  Operation<Key> extends { requestBody?: infer Body } ? JsonOf<NonNullable<Body>> : never;

export interface StubCall<Body = unknown> {
  pathParams: Record<string, string>;
  query: URLSearchParams;
  /** Names are lowercase. */
  headers: Record<string, string>;
  body: Body;
}

class StubFailure {
  /** A null `status` fails the connection. */
  constructor(
    readonly status: number | null,
    readonly body?: Schemas['ErrorBody'],
  ) {}
}

export function failWith(
  status: number,
  code: Schemas['ErrorCode'],
  fields?: Record<string, string>,
): StubFailure {
  return new StubFailure(status, { code, message: 'Stubbed failure', fields });
}

export const CONNECTION_FAILURE = new StubFailure(null);

/** A response that never arrives. */
export const NO_RESPONSE = new Promise<never>(() => {});

type Reply<Key> = ResponseBody<Key> | StubFailure | Promise<ResponseBody<Key> | StubFailure>;
type Handler<Key> = Reply<Key> | ((call: StubCall<RequestBody<Key>>) => Reply<Key>);

export type Handlers = { [Key in Route]?: Handler<Key> };

export interface ApiStub {
  /** Sets the reply of `route`. A route without one responds 404. */
  on: <Key extends Route>(route: Key, handler: Handler<Key>) => void;
  /** Queues a reply for one call. */
  once: <Key extends Route>(route: Key, handler: Handler<Key>) => void;
  getCalls: <Key extends Route>(route: Key) => StubCall<RequestBody<Key>>[];
}

function matchRoute(route: string, request: string): Record<string, string> | null {
  const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(request);
  return match && { ...match.groups };
}

const abortCallbacks: (() => void)[] = [];

/** Ends unanswered requests, whose timers would change the connection state in a later test. */
export function abortPendingRequests(): void {
  abortCallbacks.splice(0).forEach((abort) => abort());
}

function rejectOnAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_resolve, reject) => {
    const abort = (): void => reject(new Error('The request was aborted'));
    signal?.addEventListener('abort', abort);
    abortCallbacks.push(abort);
  });
}

function toResponse(reply: unknown): Response {
  if (reply === undefined) return new Response(null, { status: 204 });
  if (!(reply instanceof StubFailure)) return new Response(JSON.stringify(reply));
  if (reply.status === null) throw new TypeError('Network request failed');
  return new Response(JSON.stringify(reply.body), { status: reply.status });
}

/** Replaces the global `fetch` with an in-memory server. */
export function installApiStub(initialHandlers: Handlers = {}): ApiStub {
  const handlers = new Map<string, unknown>(Object.entries(initialHandlers));
  const queuedHandlers = new Map<string, unknown[]>();
  const calls: { request: string; call: StubCall }[] = [];

  /** A literal path takes precedence over a template. */
  function findRoute(request: string): string {
    const routes = [...handlers.keys(), ...queuedHandlers.keys()];
    if (routes.includes(request)) return request;
    return routes.find((route) => matchRoute(route, request)) ?? request;
  }

  function takeHandler(route: string): unknown {
    const queue = queuedHandlers.get(route);
    if (queue?.length) return queue.shift();
    return handlers.has(route) ? handlers.get(route) : failWith(404, 'not_found');
  }

  globalThis.fetch = async (input, init = {}) => {
    const url = new URL(String(input));
    const request = `${init.method} ${url.pathname}`;
    const route = findRoute(request);
    const call = {
      pathParams: matchRoute(route, request) ?? {},
      query: url.searchParams,
      headers: Object.fromEntries(new Headers(init.headers)),
      body: init.body ? JSON.parse(String(init.body)) : undefined,
    };
    calls.push({ request, call });

    const handler = takeHandler(route);
    const reply = typeof handler === 'function' ? handler(call) : handler;
    return toResponse(await Promise.race([reply, rejectOnAbort(init.signal)]));
  };

  return {
    on: (route, handler) => void handlers.set(route, handler),
    once: (route, handler) =>
      void queuedHandlers.set(route, [...(queuedHandlers.get(route) ?? []), handler]),
    getCalls: <Key extends Route>(route: Key) =>
      calls
        .filter(({ request }) => request === route || findRoute(request) === route)
        .map(({ call }) => call as StubCall<RequestBody<Key>>),
  };
}
