import { runCommand, runScript } from './command';
import { loadEnvironmentFile } from './environment';
import { getDatabaseUrl } from './stack/dataStores';

function main(): void {
  loadEnvironmentFile();
  const flags = ['-tags=faults', '-count=1', '-parallel=4', '-timeout=15m', '-v'];
  runCommand('go', ['-C', 'server', 'test', ...flags, './test/faults'], {
    DATABASE_URL: getDatabaseUrl(),
  });
}

void runScript(main);
