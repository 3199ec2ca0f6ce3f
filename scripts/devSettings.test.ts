import net from 'node:net';

import { checkAddresses, readDevSettings } from './devSettings';
import { closeServer, listenOnFreePort } from './stack/network';

test('development servers bind to loopback by default', () => {
  expect(readDevSettings({}).host).toBe('127.0.0.1');
});

test('Ravelry credentials select the live service', () => {
  const actual = readDevSettings({ RAVELRY_CLIENT_ID: 'id', RAVELRY_CLIENT_SECRET: 'secret' });

  expect(actual.usesFakeRavelry).toBe(false);
});

test('a Ravelry client id without its secret is refused', () => {
  expect(() => readDevSettings({ RAVELRY_CLIENT_ID: 'id' })).toThrow('RAVELRY_CLIENT_SECRET');
});

test.each(['http', '0', '65536'])('the port "%s" is refused', (port) => {
  expect(() => readDevSettings({ DEV_METRO_PORT: port })).toThrow('DEV_METRO_PORT');
});

test('a busy port is reported with the variable that changes it', async () => {
  const server = net.createServer();
  const port = await listenOnFreePort(server);

  const actual = checkAddresses(readDevSettings({ DEV_SERVER_PORT: String(port) }));

  await expect(actual.finally(() => closeServer(server))).rejects.toThrow('DEV_SERVER_PORT');
});
