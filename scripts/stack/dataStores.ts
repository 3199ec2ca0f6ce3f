import { userInfo } from 'node:os';

import { createClient } from '@redis/client';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { LOOPBACK_HOST } from './network';

const CONNECT_TIMEOUT_MS = 10_000;
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNDEFINED_DATABASE_CODE = '3D000';
const ASYNQ_QUEUE_SET_KEY = 'asynq:queues';

/** The default role is the operating system user, as in psql. */
export function getDatabaseUrl(defaultName = MAINTENANCE_DATABASE_NAME): string {
  const role = encodeURIComponent(userInfo().username);
  return (
    process.env.DATABASE_URL ||
    `postgres://${role}@${LOOPBACK_HOST}:5432/${defaultName}?sslmode=disable`
  );
}

export function getRedisUrl(): string {
  return process.env.REDIS_URL || `redis://${LOOPBACK_HOST}:6379`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The message omits the URL, which can contain a password. */
function createConnectionError(service: string, variableName: string, cause: unknown): Error {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new Error(
    `Cannot use ${service} at ${variableName} (${message || code}). Start it, or set ${variableName} in .env.`,
  );
}

export async function executeSql(databaseUrl: string, sql: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await executeSql(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNDEFINED_DATABASE_CODE) return false;
    throw error;
  }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    const identifier = escapeIdentifier(getDatabaseName(databaseUrl));
    if (await hasDatabase(databaseUrl)) return;
    await executeSql(
      replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
      `CREATE DATABASE ${identifier}`,
    );
  } catch (error) {
    throw createConnectionError('PostgreSQL', 'DATABASE_URL', error);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeSql(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}

type RedisClient = ReturnType<typeof createClient>;

async function withRedisClient(
  redisUrl: string,
  runCommands: (client: RedisClient) => Promise<unknown>,
): Promise<void> {
  const client: RedisClient = createClient({
    url: redisUrl,
    socket: { connectTimeout: CONNECT_TIMEOUT_MS, reconnectStrategy: false },
  });
  await client.connect();
  try {
    await runCommands(client);
  } finally {
    await client.close();
  }
}

export async function checkRedis(redisUrl: string): Promise<void> {
  try {
    await withRedisClient(redisUrl, (client) => client.ping());
  } catch (error) {
    throw createConnectionError('Redis', 'REDIS_URL', error);
  }
}

/** `namespace` must be unique as a substring, because asynq puts it in the middle of its keys. */
export async function deleteRedisNamespace(redisUrl: string, namespace: string): Promise<void> {
  const scanOptions = { MATCH: `*${namespace}*`, COUNT: 1_000 };
  await withRedisClient(redisUrl, async (client) => {
    for await (const keys of client.scanIterator(scanOptions)) {
      if (keys.length > 0) await client.unlink(keys);
    }
    for await (const queueNames of client.sScanIterator(ASYNQ_QUEUE_SET_KEY, scanOptions)) {
      if (queueNames.length > 0) await client.sRem(ASYNQ_QUEUE_SET_KEY, queueNames);
    }
  });
}
