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

// A child binds its port some time after the check. Until then the kernel could assign a port of
// the ephemeral range to another socket, so each process rotates through its own block below it.
const PORT_BLOCK_SIZE = 20;
const FIRST_BLOCK_PORT = 10_000 + (process.pid % 1_000) * PORT_BLOCK_SIZE;
let allocationCount = 0;

async function findFreePort(): Promise<number> {
  for (let attempt = 0; attempt < PORT_BLOCK_SIZE; attempt++) {
    const port = FIRST_BLOCK_PORT + (allocationCount++ % PORT_BLOCK_SIZE);
    if ((await getListenErrorCode(LOOPBACK_HOST, port)) === null) return port;
  }
  throw new Error(`All ${PORT_BLOCK_SIZE} ports from ${FIRST_BLOCK_PORT} are in use.`);
}

/** Returns a distinct free loopback port for each of `names`. */
export async function findFreePorts<Name extends string>(
  names: Name[],
): Promise<Record<Name, number>> {
  const entries = await Promise.all(names.map(async (name) => [name, await findFreePort()]));
  return Object.fromEntries(entries) as Record<Name, number>;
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
