import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import type { Stop } from '@/server/lifecycle';

/** Ties a child's life to this process: if either ends, so does the other. */
export function tieTo(child: ChildProcess): Stop {
  const exited = once(child, 'exit').then(([code]) => {
    if (child.killed) return;
    process.exitCode = code ?? 1;
    process.emit('SIGTERM', 'SIGTERM');
  });
  return () => {
    child.kill();
    return exited;
  };
}
