import { randomUUID } from 'node:crypto';

import { expect, test as base } from '@playwright/test';
import { addHours } from 'date-fns';

import type { RiderAction } from '@/dev/control/rider-actions';
import type { AnswerChanges } from '@/test/builders/onboarding';

import { MONDAY_NOON, TIME_ZONE } from './calendar';
import { type DevSite, startDevSite } from './dev-site';
import { type Gestures, gesturesOn, type Login } from './gestures';

const AVAILABILITY = [
  { weekday: 1, minutes: 60 },
  { weekday: 2, minutes: 60 },
  { weekday: 5, minutes: 75 },
  { weekday: 0, minutes: 150 },
];

export interface Rider extends Login {
  id: string;
  atSource(action: RiderAction['action'], details?: Partial<RiderAction>): Promise<void>;
}

interface Fixtures {
  /** Unless changed here, the rider has an FTP of 250 W and trains on Monday, Tuesday, Friday and Sunday. */
  answers: AnswerChanges;
  /** Has a plan and a trial that start today, and is not yet signed in. */
  rider: Rider;
  app: Gestures;
  /** Sets the server's clock and the browser's to noon, this many days after the journey's Monday. */
  goToDay(days: number): Promise<void>;
}

export const test = base.extend<Fixtures, { site: DevSite }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const site = await startDevSite();
      await provide(site);
      await site.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ site }, provide) => provide(site.url),

  goToDay: [
    async ({ site, context }, provide) => {
      async function goToDay(days: number) {
        const now = addHours(MONDAY_NOON, 24 * days);
        await Promise.all([site.setClock(now), context.clock.setSystemTime(now)]);
      }
      await goToDay(0);
      await provide(goToDay);
    },
    { auto: true },
  ],

  answers: [{}, { option: true }],

  rider: async ({ site, answers }, provide) => {
    const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
    const profile = { ...answers.profile, timeZone: TIME_ZONE };
    await provide({
      ...login,
      id: await site.onboard(login, { availability: AVAILABILITY, ...answers, profile }),
      atSource: (action, details) => site.act({ ...details, action, email: login.email }),
    });
  },

  app: async ({ page }, provide) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await provide(gesturesOn(page));
    expect(crashes, 'errors that the app left uncaught').toEqual([]);
  },
});
