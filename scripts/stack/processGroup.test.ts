import { ProcessGroup } from './processGroup';

const isNeverReady = async () => false;

test('an exit before readiness rejects with the output of the process', async () => {
  const actual = new ProcessGroup(() => {}).start({
    name: 'server',
    command: process.execPath,
    args: ['-e', 'console.error("TOKEN_KEYS is required"); process.exit(2)'],
    isReady: isNeverReady,
  });

  await expect(actual).rejects.toThrow('server exited with 2.\nTOKEN_KEYS is required');
});

test('a missing executable rejects', async () => {
  const actual = new ProcessGroup(() => {}).start({
    name: 'server',
    command: './missing-executable',
    args: [],
    isReady: isNeverReady,
  });

  await expect(actual).rejects.toThrow('server did not start');
});

test('stop ends a running process', async () => {
  const processes = new ProcessGroup(() => {});
  await processes.start({
    name: 'server',
    command: process.execPath,
    args: ['-e', 'setInterval(() => {}, 1000)'],
    isReady: async () => true,
  });

  await processes.stop('SIGTERM');

  await expect(processes.waitForExit()).resolves.toBe('server exited with SIGTERM.');
});
