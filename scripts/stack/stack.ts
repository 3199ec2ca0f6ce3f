import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { runCommand } from '../command';
import { resolveFromRoot } from '../paths';
import { isPortOpen, isUrlReady, LOOPBACK_HOST } from './network';
import type { ProcessGroup } from './processGroup';

const BINARY_DIRECTORY = resolveFromRoot('.cache/bin');
const GO_COMMANDS = ['./cmd/woolwren', './dev/cmd/fakeravelry', './dev/cmd/smtpsink'];
const PHONE_RETURN_URI = 'woolwren://auth';

export interface StackOptions {
  /** The interface of the server and the fake Ravelry. */
  host: string;
  ports: { server: number; ravelry: number; smtp: number };
  /** The address at which the app reaches the server. */
  apiUrl: string;
  previewOrigin: string;
  databaseUrl: string;
  redisUrl: string;
  redisNamespace: string;
  tokenKey: string;
  mediaDirectory: string;
  /** False leaves the `RAVELRY_*` variables to the caller's environment. */
  usesFakeRavelry: boolean;
  /** Overrides for the server's environment. */
  serverEnvironment?: Record<string, string>;
}

export function buildBinaries(): void {
  runCommand('go', [
    '-C',
    'server',
    'build',
    '-buildvcs=false',
    '-o',
    `${BINARY_DIRECTORY}/`,
    ...GO_COMMANDS,
  ]);
}

export function generateTokenKey(): string {
  return randomBytes(32).toString('base64');
}

export function getFakeRavelryUrl({ host, ports }: StackOptions): string {
  return `http://${host}:${ports.ravelry}`;
}

function getFakeRavelryEnvironment(options: StackOptions): Record<string, string> {
  const url = getFakeRavelryUrl(options);
  return {
    RAVELRY_CLIENT_ID: 'woolwren-dev',
    RAVELRY_CLIENT_SECRET: 'woolwren-dev-secret',
    RAVELRY_OAUTH_VERSION: '2.0',
    RAVELRY_API_URL: url,
    RAVELRY_AUTH_URL: url,
    RAVELRY_WEB_URL: url,
    RAVELRY_SHORT_LINK_URL: `${url}/ravel.me`,
    RAVELRY_DOWNLOAD_HOSTS: new URL(url).host,
  };
}

function getServerEnvironment(options: StackOptions): Record<string, string> {
  return {
    HTTP_ADDRESS: `${options.host}:${options.ports.server}`,
    PUBLIC_URL: options.apiUrl,
    DATABASE_URL: options.databaseUrl,
    REDIS_URL: options.redisUrl,
    REDIS_NAMESPACE: options.redisNamespace,
    TOKEN_KEYS: options.tokenKey,
    ALLOWED_RETURN_URIS: `${PHONE_RETURN_URI},${options.previewOrigin}/auth`,
    ALLOWED_ORIGINS: options.previewOrigin,
    MEDIA_DIRECTORY: options.mediaDirectory,
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${options.ports.smtp}`,
    MAIL_FROM: 'woolwren@example.com',
    OPERATOR_EMAIL: 'operator@example.com',
    ...(options.usesFakeRavelry && getFakeRavelryEnvironment(options)),
    ...options.serverEnvironment,
  };
}

function startFakeRavelry(processes: ProcessGroup, options: StackOptions): Promise<void> {
  return processes.start({
    name: 'ravelry',
    command: path.join(BINARY_DIRECTORY, 'fakeravelry'),
    args: [
      `-address=${options.host}:${options.ports.ravelry}`,
      `-public-url=${getFakeRavelryUrl(options)}`,
      `-seed-directory=${resolveFromRoot('dev/seed')}`,
      `-redirect-uri=${options.apiUrl}/auth/redirect`,
    ],
    isReady: () => isPortOpen(options.host, options.ports.ravelry),
  });
}

function startSmtpSink(processes: ProcessGroup, { ports }: StackOptions): Promise<void> {
  return processes.start({
    name: 'mail',
    command: path.join(BINARY_DIRECTORY, 'smtpsink'),
    args: [`-address=${LOOPBACK_HOST}:${ports.smtp}`],
    isReady: () => isPortOpen(LOOPBACK_HOST, ports.smtp),
  });
}

function startServer(processes: ProcessGroup, options: StackOptions): Promise<void> {
  return processes.start({
    name: 'server',
    command: path.join(BINARY_DIRECTORY, 'woolwren'),
    args: [],
    environment: getServerEnvironment(options),
    isReady: () => isUrlReady(`http://${options.host}:${options.ports.server}/readyz`),
  });
}

/**
 * Starts the production server, the fake Ravelry and the SMTP sink in `processes`, and resolves
 * when all are ready. Requires `buildBinaries` and an existing database. The caller stops
 * `processes`, also after a rejection.
 */
export async function startStack(processes: ProcessGroup, options: StackOptions): Promise<void> {
  await Promise.all([
    options.usesFakeRavelry && startFakeRavelry(processes, options),
    startSmtpSink(processes, options),
    startServer(processes, options),
  ]);
}
