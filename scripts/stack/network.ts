import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Starts `server` on a free loopback port and returns the port. */
export async function listenOnFreePort(server: net.Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as net.AddressInfo).port;
}

export async function closeServer(server: net.Server): Promise<void> {
  await once(server.close(), 'close');
}

/** Returns a distinct free loopback port for each of `names`. */
export async function findFreePorts<Name extends string>(
  names: Name[],
): Promise<Record<Name, number>> {
  const servers = names.map(() => net.createServer());
  const ports = await Promise.all(servers.map(listenOnFreePort));
  await Promise.all(servers.map(closeServer));
  return Object.fromEntries(names.map((name, index) => [name, ports[index]])) as Record<
    Name,
    number
  >;
}

/** Returns the error code of listening on `host`:`port`, or null if the address is available. */
export async function getListenErrorCode(host: string, port: number): Promise<string | null> {
  const server = net.createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    return (error as NodeJS.ErrnoException).code ?? String(error);
  }
  await closeServer(server);
  return null;
}

export function isPortOpen(host: string, port: number): Promise<boolean> {
  // Closing with an unread greeting would reset the connection, which the SMTP sink logs.
  const socket = net.connect(port, host).resume();
  socket.on('error', () => socket.destroy());
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.end());
}

export function isUrlReady(url: string): Promise<boolean> {
  return fetch(url, { signal: AbortSignal.timeout(5_000) }).then(
    (response) => response.ok,
    () => false,
  );
}
