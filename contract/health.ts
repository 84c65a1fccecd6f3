import { z } from 'zod';

import type { Routes } from './route';

export const healthRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: '200 while the migrated database answers',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  getReadiness: {
    method: 'GET',
    path: '/ready',
    summary: '200 while a worker is alive and keeping up as well; otherwise 503 with the reason',
    access: 'public',
    reply: z.object({
      workers: z.int(),
      dueJobs: z.int(),
      failedJobs: z.int(),
      oldestDueJobSec: z.int(),
      troubledLanes: z.array(z.string()).describe('Those with jobs that are late or being tried again.'),
    }),
  },
} as const satisfies Routes;
