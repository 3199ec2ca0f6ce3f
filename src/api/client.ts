import createClient, { type Client } from 'openapi-fetch';

import type { Services } from '@/services';

import { toApiError } from './errors';
import { reportApiError } from './reportApiError';
import type { components, paths } from './schema.gen';
import { sendRequest, type HttpRequest, type HttpResult } from './transport';

export type Schemas = components['schemas'];

/** Its calls reject with an ApiError unless the status is 2xx. It sends only JSON bodies. */
export type ApiClient = Client<paths>;

/** Calls `send` with the Authorization header, and once more with a new token after a 401. */
export type Authorize = <Result extends object>(
  send: (headers: Record<string, string>) => Promise<Result>,
) => Promise<Result>;

export type ClientServices = Pick<Services, 'apiUrl' | 'crashReporter'>;

const sendWithoutToken: Authorize = (send) => send({});

async function toHttpRequest(request: Request): Promise<HttpRequest> {
  const headers: Record<string, string> = {};
  request.headers.forEach((value, name) => {
    headers[name] = value;
  });
  const body = (await request.text()) || undefined;
  return { url: request.url, method: request.method, signal: request.signal, headers, body };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function toResponse({ status, text }: HttpResult): Response {
  if (status >= 300) throw toApiError({ status, body: parseJson(text) });
  return new Response(text || null, { status });
}

export function createApiClient(
  { apiUrl, crashReporter }: ClientServices,
  authorize = sendWithoutToken,
): ApiClient {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    fetch: async (request) => {
      const httpRequest = await toHttpRequest(request);
      const result = await authorize((headers) =>
        sendRequest({ ...httpRequest, headers: { ...httpRequest.headers, ...headers } }),
      );
      return toResponse(result);
    },
  });
  client.use({
    onError: ({ error, request, schemaPath }) =>
      reportApiError(crashReporter, { method: request.method, route: schemaPath }, error),
  });
  return client;
}

/** Returns the response body of an ApiClient call. */
export async function getData<Result extends { data?: unknown }>(
  call: Promise<Result>,
): Promise<Exclude<Result['data'], undefined>> {
  return (await call).data as Exclude<Result['data'], undefined>;
}
