import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const SOURCES = [
  { provider: 'strava', name: 'Strava', history: /^\d\d rides added/ },
  { provider: 'garmin', name: 'Garmin', history: /^Garmin shares only new rides/ },
  { provider: 'wahoo', name: 'Wahoo', history: /^\d\d rides added/ },
] as const;

for (const { provider, name, history } of SOURCES) {
  test(`${name} is linked, brings rides, scores a new one by itself, and is unlinked`, async ({
    app,
    rider,
  }) => {
    await app.signIn(rider);
    await app.press('Rides', 'tab');
    await app.see('Link a ride source to see rides.');
    await app.press('Connect rides');
    await app.press(`Connect with ${name}`);
    await app.seeScreen(`Connect Pacewright to ${name}`);
    await app.press('Allow');

    await app.see(`${name} is linked. New rides will arrive by themselves.`, history);
    await app.press('Done');
    await app.press('Rides', 'tab');
    await expect(app.find('button', /^Sun 9 /)).toContainText(name);

    await rider.atSource('ride', { provider, style: 'exact' });
    await expect(app.find('button', /^Mon 10 .* Score 100 out of 100$/)).toBeVisible();

    await app.press('Settings');
    await app.press(/^Connect rides/);
    await app.press(`Unlink ${name}`);
    await app.press(/^Remove its rides/, 'radio');
    await app.press('Unlink and remove rides');
    await app.see(`Connect with ${name}`);
    await app.press('Done');
    await app.seeScreen('Settings');
    await app.press('Back');
    await app.see('Link a ride source to see rides.');
  });
}

test('when access is revoked Today shows "Reconnect", which mends the link', async ({ app, rider }) => {
  await rider.atSource('link', { provider: 'garmin' });
  await rider.atSource('revoke');

  await app.signIn(rider);
  await app.see("Rides aren't arriving from Garmin");
  await app.press('Reconnect');
  await app.press('Reconnect Garmin');
  await app.press('Allow');

  await app.see('Linked', 'Missing from Garmin', /^Any rides on 10 /, 'Add the files');
  await app.see(/^Garmin is linked/, /^Garmin shares only new rides/);
  await app.press('Dismiss what is missing from Garmin');
  await expect(app.find('button', 'Add the files')).toBeHidden();
  await app.press('Done');
  await app.see('Skip');
  await expect(app.find('button', 'Reconnect')).toBeHidden();
});
