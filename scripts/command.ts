import { spawnSync } from 'node:child_process';

import { ROOT_DIRECTORY } from './paths';

/** Runs `command` in the repository root with inherited output. Throws if it fails. */
export function runCommand(
  command: string,
  args: string[],
  environment: Record<string, string> = {},
): void {
  const { error, status } = spawnSync(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  if (error) throw new Error(`Cannot run ${command}: ${error.message}`);
  if (status !== 0) throw new Error(`${[command, ...args].join(' ')} exited with code ${status}.`);
}

/** Runs a script's `main` and reports a failure as its message, without a stack trace. */
export async function runScript(main: () => void | Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
