import { runCommand, runScript } from './command';
import { loadEnvironmentFile } from './environment';
import {
  checkRedis,
  createDatabaseIfAbsent,
  getDatabaseUrl,
  getRedisUrl,
  replaceDatabaseName,
} from './stack/dataStores';

async function main(): Promise<void> {
  loadEnvironmentFile();
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), 'woolwren_test');
  const redisUrl = getRedisUrl();
  await createDatabaseIfAbsent(databaseUrl);
  await checkRedis(redisUrl);

  runCommand('go', ['-C', 'server', 'test', '-race', '-count=1', './...'], {
    DATABASE_URL: databaseUrl,
    REDIS_URL: redisUrl,
  });
}

void runScript(main);
