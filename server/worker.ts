import { reminderJobs } from './ability/reminders';
import { authJobs } from './auth/jobs';
import type { ServerContext } from './context';
import { importJobs } from './imports/jobs';
import type { Job } from './jobs/job';
import { tidyQueue } from './jobs/recovery';
import { type JobRunner, runJobs } from './jobs/runner';
import { planJobs } from './plans/jobs';
import { rideJobs } from './rides/jobs';
import { sourceJobs } from './sources/jobs';
import { trainingJobs } from './training/jobs';

export const jobs: Job[] = [
  ...authJobs,
  ...planJobs,
  ...importJobs,
  ...rideJobs,
  ...trainingJobs,
  ...sourceJobs,
  ...reminderJobs,
  tidyQueue,
];

export function startWorker(ctx: ServerContext): JobRunner {
  return runJobs(ctx, jobs);
}
