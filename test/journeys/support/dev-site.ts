import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { expect, request } from '@playwright/test';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { pickBy } from 'es-toolkit';

import type { Session } from '@/contract/auth';
import { routes } from '@/contract/routes';
import type { RiderAction } from '@/dev/control/rider-actions';
import type { CaughtPush } from '@/dev/push-gateway';
import type { Mail } from '@/server/mail/mailer';
import { type AnswerChanges, onboardingAnswers } from '@/test/builders/onboarding';

import { TIME_ZONE } from './calendar';
import type { Login } from './gestures';

const INHERITED_SETTING = /^(PG|DATABASE_URL$|TMPDIR$)/;

async function forkServer() {
  const inherited = pickBy(process.env, (_, name) => INHERITED_SETTING.test(String(name)));
  const server = fork(path.join(__dirname, 'serve.ts'), {
    execArgv: ['--import', 'tsx'],
    env: { ...inherited, NODE_ENV: 'development', TZ: TIME_ZONE },
  });
  const exited = once(server, 'exit');
  const [addresses] = await Promise.race([once(server, 'message'), exited]);
  if (!addresses?.url) throw new Error("The dev server didn't start.");

  async function stop() {
    server.kill();
    await exited;
  }
  return { ...(addresses as { url: string; databaseUrl: string }), stop };
}

/** A dev server, and the world outside the app: the clock, the sources, the inbox and the push gateway. */
export async function startDevSite() {
  const server = await forkServer();
  const db = drizzle(server.databaseUrl, { casing: 'snake_case' });
  const http = await request.newContext({ baseURL: server.url, failOnStatusCode: true });
  const read = async (route: string) => (await http.get(route)).json();

  const countDueJobs = () => db.$count(sql`graphile_worker.jobs`, sql`run_at <= now()`);
  const finishJobs = () => expect.poll(countDueJobs, { intervals: [100] }).toBe(0);

  return {
    url: server.url,
    db,
    finishJobs,
    setClock: (now: Date) => http.put('/dev/clock', { data: { now } }),
    pushes: async (): Promise<CaughtPush[]> => (await read('/dev/pushes')).pushes,
    mails: async (): Promise<Mail[]> => (await read('/dev/mails')).mails,

    /** Gives the new rider's id once their plan is built. */
    async onboard(login: Login, answers: AnswerChanges) {
      const session: Session = await (await http.post(routes.signUp.path, { data: login })).json();
      await http.post(routes.onboard.path, {
        headers: { authorization: `Bearer ${session.token}` },
        data: onboardingAnswers(answers),
      });
      await finishJobs();
      return session.riderId;
    },

    /** Does something at a source, and resolves once the server has dealt with it. */
    async act(action: Partial<RiderAction>) {
      await http.post('/dev/actions', { data: action });
      await finishJobs();
    },

    async stop() {
      await Promise.all([http.dispose(), db.$client.end()]);
      await server.stop();
    },
  };
}

export type DevSite = Awaited<ReturnType<typeof startDevSite>>;
