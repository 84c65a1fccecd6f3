import { expect } from '@playwright/test';
import { and, eq } from 'drizzle-orm';

import { workouts } from '@/server/db/schema/plans';

import type { DevSite } from './support/dev-site';
import { type Rider, test } from './support/fixtures';
import type { Gestures } from './support/gestures';

async function skipToday(app: Gestures) {
  await app.press('Skip');
  await app.press('Weather');
  await app.press('Skip workout');
}

function skipsOnServer({ db }: DevSite, rider: Rider) {
  return db
    .select({ date: workouts.date, reason: workouts.skipReason })
    .from(workouts)
    .where(and(eq(workouts.userId, rider.id), eq(workouts.status, 'skipped')));
}

async function expectSynced(app: Gestures, site: DevSite, rider: Rider) {
  await expect(app.text('Waiting to sync')).toBeHidden();
  await expect(app.text('Offline')).toBeHidden();
  await app.see('Skipped');
  expect(await skipsOnServer(site, rider)).toEqual([{ date: '2027-05-10', reason: 'Weather' }]);
}

test.beforeEach(async ({ app, rider }) => {
  await app.signIn(rider);
  await app.see('Skip');
});

test('a skip made offline shows as pending, and syncs on reconnect', async ({
  app,
  rider,
  site,
  context,
}) => {
  await context.setOffline(true);
  await skipToday(app);
  await app.see('Offline', 'Skipped', 'Waiting to sync');
  expect(await skipsOnServer(site, rider)).toEqual([]);

  await context.setOffline(false);
  await expectSynced(app, site, rider);
});

test('the pending skip outlasts a restart while the backend is out of reach', async ({
  app,
  rider,
  site,
  page,
}) => {
  await Promise.all(['getToday', 'getCalendar'].map(app.waitForSaved));
  const restoreBackend = await app.loseBackend();
  await skipToday(app);
  await app.see('Waiting to sync');

  await page.reload();
  await app.see('Offline', 'Skipped', 'Waiting to sync');
  expect(await skipsOnServer(site, rider)).toEqual([]);

  await restoreBackend();
  await expectSynced(app, site, rider);
});

test("a move made offline on Monday still counts on Thursday, and Wednesday's ride scores against it", async ({
  app,
  rider,
  goToDay,
}) => {
  await app.press('Plan', 'tab');
  await app.workoutOn('Tuesday').tap();
  await app.press('Reschedule');
  await app.see('Usually a rest day');
  const restoreBackend = await app.loseBackend();
  await app.press(/^Wed 12 May/);
  await app.press('Back');
  await goToDay(2);
  await rider.atSource('steady', { watts: 165 });
  await goToDay(3);

  await restoreBackend();
  await expect(app.find('group', 'Wednesday')).toContainText(/Done · \d+.*You moved this from Tuesday/i);
});
