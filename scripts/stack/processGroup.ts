import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import { ROOT_DIRECTORY } from '../paths';

const READY_POLL_INTERVAL_MS = 25;
const READY_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 5_000;
const RETAINED_LINE_COUNT = 20;

export interface ProcessDefinition {
  name: string;
  command: string;
  args: string[];
  /** Added to this process's environment. */
  environment?: Record<string, string>;
  isReady: () => Promise<boolean>;
}

export type OutputListener = (line: string) => void;

/** Long-running child processes that stop together. */
export class ProcessGroup {
  private readonly children = new Map<ChildProcess, Promise<string>>();
  private readonly processIds = new Map<string, number | undefined>();

  /** `onOutput` receives each output line, prefixed with the name of its process. */
  constructor(private readonly onOutput: OutputListener) {}

  /** Resolves when the process is ready. Rejects with its last output if it exits before that. */
  async start(definition: ProcessDefinition): Promise<void> {
    const { name, command, args, environment, isReady } = definition;
    const child = spawn(command, args, {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'pipe', 'pipe'],
    });

    let recentLines: string[] = [];
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        recentLines = [...recentLines, line].slice(-RETAINED_LINE_COUNT);
        this.onOutput(`[${name}] ${line}`);
      });
    }

    let exitMessage: string | undefined;
    const exit = new Promise<string>((resolve) => {
      child.on('error', (error) => resolve(`${name} did not start: ${error.message}`));
      child.on('close', (code, signal) => resolve(`${name} exited with ${signal ?? code}.`));
    }).then((message) => (exitMessage = message));
    this.children.set(child, exit);
    this.processIds.set(name, child.pid);

    const deadline = Date.now() + READY_TIMEOUT_MS;
    while (!(await isReady())) {
      if (exitMessage || Date.now() > deadline) {
        const cause = exitMessage ?? `${name} was not ready after ${READY_TIMEOUT_MS} ms.`;
        throw new Error([cause, ...recentLines].join('\n'));
      }
      await delay(READY_POLL_INTERVAL_MS);
    }
  }

  getProcessId(name: string): number {
    const processId = this.processIds.get(name);
    if (processId === undefined) throw new Error(`No process named "${name}" has started.`);
    return processId;
  }

  /** Resolves with a description of the first process to exit. */
  waitForExit(): Promise<string> {
    return Promise.race(this.children.values());
  }

  /** Sends `signal` to every process, then SIGKILL to those that outlast the stop timeout. */
  async stop(signal: NodeJS.Signals): Promise<void> {
    this.sendSignal(signal);
    const killTimer = setTimeout(() => this.sendSignal('SIGKILL'), STOP_TIMEOUT_MS);
    await Promise.all(this.children.values());
    clearTimeout(killTimer);
  }

  private sendSignal(signal: NodeJS.Signals): void {
    for (const child of this.children.keys()) child.kill(signal);
  }
}
