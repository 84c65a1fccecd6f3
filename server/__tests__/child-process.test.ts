import { spawn } from 'node:child_process';

import { expect, test } from 'vitest';

import { keepRunning } from '../child-process';
import { createLog } from '../log';

test('a worker that dies is started again, until it is stopped', async () => {
  const children = [];
  const stop = keepRunning(() => {
    children.push(spawn(process.execPath, ['-e', 'setTimeout(() => {}, 60_000)']));
    return children.at(-1);
  }, createLog('silent'));

  children[0].kill('SIGKILL');
  await expect.poll(() => children.length, { timeout: 15_000 }).toBe(2);
  await stop();
  expect(children.map(({ signalCode }) => signalCode)).toEqual(['SIGKILL', 'SIGTERM']);
});
