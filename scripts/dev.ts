import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runScript } from './command';
import { checkAddresses, readDevSettings, type DevSettings } from './devSettings';
import { loadEnvironmentFile } from './environment';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo';
import { readTestUsernames } from './logins';
import { resolveFromRoot } from './paths';
import {
  checkRedis,
  createDatabaseIfAbsent,
  getDatabaseUrl,
  getRedisUrl,
} from './stack/dataStores';
import { isUrlReady, LOOPBACK_HOST } from './stack/network';
import { ProcessGroup } from './stack/processGroup';
import {
  buildBinaries,
  generateTokenKey,
  getFakeRavelryUrl,
  startStack,
  type StackOptions,
} from './stack/stack';

const DATA_DIRECTORY = resolveFromRoot('.cache/dev');
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** The key is generated once per checkout, so that issued tokens stay valid across restarts. */
function loadTokenKey(): string {
  const keyPath = path.join(DATA_DIRECTORY, 'token-key');
  if (!existsSync(keyPath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(keyPath, generateTokenKey(), { mode: 0o600 });
  }
  return readFileSync(keyPath, 'utf8');
}

function getStackOptions({ host, ports, usesFakeRavelry }: DevSettings): StackOptions {
  // The fake's records must not be served from the cache as those of the live service.
  const dataName = usesFakeRavelry ? 'woolwren_dev' : 'woolwren_live';
  return {
    host,
    ports: {
      server: ports.DEV_SERVER_PORT,
      ravelry: ports.DEV_RAVELRY_PORT,
      smtp: ports.DEV_SMTP_PORT,
    },
    apiUrl: process.env.PUBLIC_URL || `http://${host}:${ports.DEV_SERVER_PORT}`,
    previewOrigin: `http://localhost:${ports.DEV_PREVIEW_PORT}`,
    databaseUrl: getDatabaseUrl(dataName),
    redisUrl: getRedisUrl(),
    redisNamespace: process.env.REDIS_NAMESPACE || dataName,
    tokenKey: loadTokenKey(),
    mediaDirectory: path.join(DATA_DIRECTORY, 'media'),
    usesFakeRavelry,
  };
}

function startMetro(
  processes: ProcessGroup,
  metro: { entry: 'phone' | 'preview'; host: string; port: number; apiUrl: string },
): Promise<void> {
  return processes.start({
    name: metro.entry,
    command: process.execPath,
    args: [
      EXPO_CLI_PATH,
      'start',
      `dev/${metro.entry}`,
      '--dev-client',
      metro.host === LOOPBACK_HOST ? '--localhost' : '--lan',
      `--port=${metro.port}`,
    ],
    environment: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: metro.apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: metro.host,
    },
    isReady: () => isUrlReady(`http://${LOOPBACK_HOST}:${metro.port}/status`),
  });
}

function printAddresses({ host, ports }: DevSettings, options: StackOptions): void {
  const ravelry = options.usesFakeRavelry
    ? `${getFakeRavelryUrl(options)} (fake; test logins: ${readTestUsernames().join(', ')})`
    : `the live service; redirect URI ${options.apiUrl}/auth/redirect`;
  console.log(`
Woolwren is running. Press Ctrl-C to stop.

  Browser preview   ${options.previewOrigin}
  Phone (Metro)     http://${host}:${ports.DEV_METRO_PORT}
  API               ${options.apiUrl}
  Ravelry           ${ravelry}
  Mail              smtp://${LOOPBACK_HOST}:${ports.DEV_SMTP_PORT} (printed here)
`);
}

/** Rejects when any process fails to start or exits. */
async function runServers(
  processes: ProcessGroup,
  settings: DevSettings,
  options: StackOptions,
): Promise<never> {
  const { host, ports } = settings;
  const { apiUrl } = options;
  await Promise.all([
    startStack(processes, options),
    startMetro(processes, { entry: 'phone', host, port: ports.DEV_METRO_PORT, apiUrl }),
    startMetro(processes, {
      entry: 'preview',
      host: LOOPBACK_HOST,
      port: ports.DEV_PREVIEW_PORT,
      apiUrl,
    }),
  ]);
  printAddresses(settings, options);
  throw new Error(await processes.waitForExit());
}

function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));
}

async function main(): Promise<void> {
  loadEnvironmentFile();
  const settings = readDevSettings(process.env);
  const options = getStackOptions(settings);
  await checkAddresses(settings);
  await createDatabaseIfAbsent(options.databaseUrl);
  await checkRedis(options.redisUrl);

  console.log('Building the server…');
  buildBinaries();

  const processes = new ProcessGroup(console.log);
  try {
    await Promise.race([waitForStopSignal(), runServers(processes, settings, options)]);
  } finally {
    await processes.stop('SIGTERM');
  }
}

void runScript(main);
