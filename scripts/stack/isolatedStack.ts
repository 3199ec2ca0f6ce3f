import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  checkRedis,
  createDatabaseIfAbsent,
  deleteRedisNamespace,
  dropDatabase,
  getDatabaseUrl,
  getRedisUrl,
  replaceDatabaseName,
} from './dataStores';
import { findFreePorts, LOOPBACK_HOST } from './network';
import { startPreviewServer } from './previewServer';
import { ProcessGroup } from './processGroup';
import { generateTokenKey, getFakeRavelryUrl, startStack, type StackOptions } from './stack';
import { startTcpProxy, type TcpProxy } from './tcpProxy';

export interface IsolatedStack {
  /** The address of `apiProxy`. */
  apiUrl: string;
  apiProxy: TcpProxy;
  /** The server's own address, which bypasses `apiProxy`. */
  serverUrl: string;
  serverProcessId: number;
  ravelryUrl: string;
  previewOrigin: string;
  databaseUrl: string;
  /** The output of every process so far, including the mail that the SMTP sink received. */
  outputLines: string[];
  /** Stops the processes and deletes their data. */
  stop(): Promise<void>;
}

/** Starts a stack on free loopback ports, with a new database, Redis namespace and media directory. */
export async function startIsolatedStack(
  serverEnvironment: Record<string, string> = {},
): Promise<IsolatedStack> {
  const name = `woolwren_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), name);
  const redisUrl = getRedisUrl();
  await checkRedis(redisUrl);
  await createDatabaseIfAbsent(databaseUrl);

  const ports = await findFreePorts(['server', 'ravelry', 'smtp']);
  const apiProxy = await startTcpProxy(ports.server);
  const apiUrl = `http://${LOOPBACK_HOST}:${apiProxy.port}`;
  const previewServer = await startPreviewServer(apiUrl);
  const options: StackOptions = {
    host: LOOPBACK_HOST,
    ports,
    apiUrl,
    previewOrigin: previewServer.origin,
    databaseUrl,
    redisUrl,
    redisNamespace: name,
    tokenKey: generateTokenKey(),
    mediaDirectory: path.join(tmpdir(), name),
    usesFakeRavelry: true,
    serverEnvironment,
  };
  const outputLines: string[] = [];
  const processes = new ProcessGroup((line) => outputLines.push(line));

  async function stop(): Promise<void> {
    // The data is discarded, so a graceful shutdown would only add its drain time to every test.
    await Promise.all([processes.stop('SIGKILL'), apiProxy.stop(), previewServer.stop()]);
    await Promise.all([
      dropDatabase(databaseUrl),
      deleteRedisNamespace(redisUrl, name),
      rm(options.mediaDirectory, { recursive: true, force: true }),
    ]);
  }

  try {
    await startStack(processes, options);
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    apiUrl,
    apiProxy,
    serverUrl: `http://${LOOPBACK_HOST}:${ports.server}`,
    serverProcessId: processes.getProcessId('server'),
    ravelryUrl: getFakeRavelryUrl(options),
    previewOrigin: previewServer.origin,
    databaseUrl,
    outputLines,
    stop,
  };
}
