import net from 'node:net';
import { pipeline } from 'node:stream';

import { closeServer, listenOnFreePort, LOOPBACK_HOST } from './network';

export interface TcpProxy {
  port: number;
  /** Blocking closes the open connections and every new one. */
  setBlocked(isBlocked: boolean): void;
  stop(): Promise<void>;
}

/** Forwards a free loopback port to `targetPort`, so that a test can interrupt the traffic. */
export async function startTcpProxy(targetPort: number): Promise<TcpProxy> {
  const clients = new Set<net.Socket>();
  let isBlocked = false;

  const server = net.createServer({ noDelay: true }, (client) => {
    if (isBlocked) {
      client.destroy();
      return;
    }
    clients.add(client);
    const target = net.connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    pipeline(client, target, client, () => clients.delete(client));
  });

  function setBlocked(value: boolean): void {
    isBlocked = value;
    if (isBlocked) clients.forEach((client) => client.destroy());
  }

  async function stop(): Promise<void> {
    setBlocked(true);
    await closeServer(server);
  }

  return { port: await listenOnFreePort(server), setBlocked, stop };
}
