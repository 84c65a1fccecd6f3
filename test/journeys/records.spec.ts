import { expect, type Page } from '@playwright/test';

import { routes } from '@/contract/routes';

import type { DevSite } from './support/dev-site';
import { test } from './support/fixtures';

async function pushesForShownRide(site: DevSite, page: Page) {
  await expect(page).toHaveURL(/\/rides\/[\w-]+$/);
  return (await site.pushes()).filter(({ data }) => page.url().endsWith(`/rides/${data.rideId}`));
}

test.beforeEach(async ({ app, rider, page }) => {
  await rider.atSource('record', { watts: 280 });
  await Promise.all([page.waitForResponse(routes.savePushToken.path), app.signIn(rider)]);
});

test('20 minutes at 300 W replaces a record of 280 W, and one push arrives', async ({
  app,
  rider,
  site,
  page,
}) => {
  await app.press('Progress', 'tab');
  await app.press('Records', 'tab');
  await expect(app.find('button', /^20 min/)).toContainText('280 W');

  await Promise.all([rider.atSource('record', { watts: 300 }), app.see(/20 min power: 300 W/)]);

  await app.press(/^20 min 10 May 2027 New 300 W/);
  expect(await pushesForShownRide(site, page)).toHaveLength(1);
});

test('with notifications off, a record sends no push and shows its banner', async ({
  app,
  rider,
  site,
  page,
}) => {
  await app.press('Settings');
  await Promise.all([page.waitForResponse(routes.changeProfile.path), app.press(/^Notifications/, 'switch')]);
  await expect(app.find('switch', /^Notifications/)).not.toBeChecked();

  await rider.atSource('record', { watts: 300 });
  await app.press('Back');
  await app.press('Rides', 'tab');
  await app.press(/Twenty minutes at 300 W/);

  await app.seeScreen('Twenty minutes at 300 W');
  await app.see(/above your old best$/, '20 min · 300 W');
  expect(await pushesForShownRide(site, page)).toEqual([]);
});

test('a best 20 minutes that implies a higher FTP is offered on Today, and applies once accepted', async ({
  app,
}) => {
  await app.press(/New FTP detected · 266 W/);
  await app.press('Use 266 W');
  await expect(app.find('button', /New FTP detected/)).toBeHidden();
  await app.press('Progress', 'tab');
  await app.see(/^FTP 266 W/);
});
