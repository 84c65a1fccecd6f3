import { expect } from '@playwright/test';

import { test } from './support/fixtures';

const TRIAL_ENDED = 'Your trial has ended. Your plan is saved.';

test('after the trial, Fitness shows the Paywall and Settings still opens', async ({
  app,
  rider,
  page,
  goToDay,
}) => {
  await app.signIn(rider);
  await app.press('Progress', 'tab');
  await expect(app.find('tab', 'Fitness')).toBeVisible();

  await goToDay(15);
  await page.goto('/progress?tab=fitness');
  await app.see(TRIAL_ENDED, 'Subscribe', 'Restore purchases');
  await expect(app.find('tab', 'Fitness')).toBeHidden();

  await app.press('Settings');
  await app.see('Trial ended', 'Export my data', 'Delete account');
});

test('subscribing from the Paywall opens the plan again', async ({ app, rider, goToDay }) => {
  await goToDay(15);
  await app.signIn(rider);
  await app.see(TRIAL_ENDED);

  await app.press('Subscribe');

  await app.press('Plan', 'tab');
  await app.see(/^Week 3 of/);
  await app.press('Settings');
  await app.see('Subscribed');
});
