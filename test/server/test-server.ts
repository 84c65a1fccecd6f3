import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';

import { sql } from 'drizzle-orm';
import { runOnce } from 'graphile-worker';

import { sendDueReminders } from '@/server/ability/reminders';
import { buildApi } from '@/server/api';
import { closeContext, openContext } from '@/server/context';
import type { Job } from '@/server/jobs/job';
import { runnerOptions } from '@/server/jobs/tasks';
import { createLog } from '@/server/log';
import type { Mail } from '@/server/mail/mailer';
import { runDueMidnights } from '@/server/plans/midnight';
import type { PushMessage } from '@/server/push/push-sender';
import { configuredServices, type Services } from '@/server/services';
import { type Environment, readSettings } from '@/server/settings';
import { jobs } from '@/server/worker';

import { type AnswerChanges, onboardingAnswers } from '../builders/onboarding';
import { apiClient } from './api-client';
import { createScratchDatabase } from './scratch-database';

/** A Monday morning. */
export const TEST_START = '2027-03-01T08:00:00Z';
export const TEST_PASSWORD = 'a long enough password';

interface Options {
  environment?: Environment;
  services?: Partial<Services>;
}

/** The real API and jobs on a database of their own, with a clock that stands still. Start one for each test file. */
export async function startTestServer({ environment: extra, services }: Options = {}) {
  const database = await createScratchDatabase();
  const environment = {
    DATABASE_URL: database.url,
    SECRET_KEY: 'k'.repeat(32),
    WEB_DIR: 'none',
    AUTH_REQUESTS_PER_HOUR: '100000',
    RIDER_REQUESTS_PER_MINUTE: '1000000000',
    ...extra,
  };
  const mails: Mail[] = [];
  const pushes: PushMessage[] = [];
  const logs: string[] = [];
  let now = new Date(TEST_START);

  const ctx = await openContext(
    readSettings(environment),
    {
      ...configuredServices(environment),
      clock: { now: () => now },
      mailer: { send: async (mail) => void mails.push(mail) },
      push: { send: async (push) => void pushes.push(push) },
      ...services,
    },
    createLog('info', { write: (line) => logs.push(line) }),
  );
  const api = await buildApi(ctx);

  // The server's own log leaves error messages out. SHOW_FAULTS=1 prints them whole.
  const show = (error: unknown) => process.env.SHOW_FAULTS && process.stderr.write(`${inspect(error)}\n`);
  api.addHook('onError', async (_request, _reply, error) => void show(error));
  const shownJobs = jobs.map((job): Job => ({
    ...job,
    run: (...given) =>
      job.run(...given).catch((error) => {
        show(error);
        throw error;
      }),
  }));
  const workerOptions = runnerOptions(ctx, shownJobs);

  /** Runs every job that is due, and those that they queue. */
  const drain = () => runOnce({ ...workerOptions });

  async function signUp(email = `${randomUUID()}@example.com`) {
    const session = await apiClient(api).call('signUp', { body: { email, password: TEST_PASSWORD } });
    return { id: session.riderId, email, ...session, ...apiClient(api, session.token) };
  }

  return {
    ctx,
    api,
    mails,
    pushes,
    logs,
    stranger: apiClient(api),
    drain,
    signUp,

    /** A new rider with a plan. */
    async onboard(changes?: AnswerChanges) {
      const rider = await signUp();
      await rider.call('onboard', { body: onboardingAnswers(changes) });
      await drain();
      return rider;
    },

    /** Makes delayed jobs and retries due, then drains. */
    async hurry() {
      await ctx.db.execute(
        sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`,
      );
      await drain();
    },

    /** Moves the clock and nothing else. */
    setNow(instant: string | Date) {
      now = new Date(instant);
    },

    /** Moves the clock and does the midnight work due by then. */
    async travelTo(instant: string | Date) {
      now = new Date(instant);
      await runDueMidnights(ctx);
      await sendDueReminders(ctx);
      await drain();
    },

    async close() {
      await api.close();
      await closeContext(ctx);
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestRider = Awaited<ReturnType<TestServer['signUp']>>;
