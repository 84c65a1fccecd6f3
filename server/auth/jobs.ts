import { type Job, job, PRIORITY } from '../jobs/job';
import { SEND_RESET_CODE, sendResetCode } from './password-reset';
import { removeStaleSessions } from './sessions';
import { removeLapsedThrottles } from './throttle';

export const authJobs: Job[] = [
  job(SEND_RESET_CODE, sendResetCode),
  job({ name: 'tidy-sign-ins', cron: '17 * * * *', priority: PRIORITY.bulk }, async (ctx) => {
    await removeStaleSessions(ctx.db);
    await removeLapsedThrottles(ctx);
  }),
];
