import { eq } from 'drizzle-orm';
import { Logger, type RunnerOptions, type Task } from 'graphile-worker';

import type { ServerContext } from '../context';
import { users } from '../db/schema/users';
import { describeFault } from '../log';
import { RiderBusy } from '../riders/turns';
import type { Job, JobPayload } from './job';

/** Begins the stored error of a job that has used its last try. */
export const GAVE_UP = 'Gave up: ';

async function isRiderGone({ db }: ServerContext, { riderId }: JobPayload): Promise<boolean> {
  return riderId !== undefined && (await db.$count(users, eq(users.id, riderId))) === 0;
}

function taskFor(ctx: ServerContext, job: Job): Task {
  return async (given, { job: { attempts, max_attempts } }) => {
    const payload = given as JobPayload;
    const isLast = attempts >= max_attempts;
    try {
      await job.run(ctx, payload, { number: attempts, isLast });
    } catch (err) {
      // In a database outage the check fails too, and must not hide the job's own fault.
      if (await isRiderGone(ctx, payload).catch(() => false)) return;
      if (!(err instanceof RiderBusy))
        ctx.log.error({ err, job: job.name, attempt: attempts }, 'A job failed');
      // The queue stores and logs the message of whatever is thrown.
      throw new Error((isLast ? GAVE_UP : '') + describeFault(err).type);
    }
  };
}

export function runnerOptions(ctx: ServerContext, jobs: Job[]): RunnerOptions {
  return {
    pgPool: ctx.db.$client,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskFor(ctx, job)])),
    noHandleSignals: true,
    // Only batched outcomes are awaited at shutdown, and stop the pool if they can't be saved.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message, meta) => {
      const isQueueFault = level === 'error' && !meta?.failure;
      ctx.log[isQueueFault ? 'warn' : 'debug'](message);
    }),
  };
}
