import { runCommand } from './command';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** The CLI contacts no hosted service; headless mode also skips the download of React Native DevTools. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function runExpoExport(args: string[], environment: Record<string, string> = {}): void {
  runCommand(process.execPath, [EXPO_CLI_PATH, 'export', ...args], {
    ...EXPO_ENVIRONMENT,
    ...environment,
  });
}
