import '../../test/app/environment';

import { sendRequest } from './transport';

const REQUEST = { url: 'https://api.test/stash', method: 'GET', headers: {} };

it.each([
  ['truncated', '{"items":[{"id":1'],
  ['empty', ''],
])('reports a 200 response whose body is %s as a network error', async (_description, body) => {
  globalThis.fetch = async () => new Response(body);

  await expect(sendRequest(REQUEST)).rejects.toMatchObject({ code: 'network_error' });
});

it('resolves for an error status whose body is not JSON', async () => {
  globalThis.fetch = async () => new Response('Bad Gateway', { status: 502 });

  await expect(sendRequest(REQUEST)).resolves.toEqual({ status: 502, text: 'Bad Gateway' });
});
