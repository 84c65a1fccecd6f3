import { expect } from '@playwright/test';

import { test } from './support/fixtures';

/** The data coach's staple, which the polarized coach never sets. */
const SWEET_SPOT = /^Sweet spot \d/;

test("Tuesday's workout moves to Thursday, and completed TSS is unchanged", async ({ app, rider, page }) => {
  await rider.atSource('ride', { style: 'exact' });
  await app.signIn(rider);
  await app.press('Plan', 'tab');
  const progress = app.text(/^[1-9]\d* of .* planned TSS done$/);
  const [completed] = (await progress.innerText()).split(' ');
  const [title] = (await app.workoutOn('Tuesday').innerText()).split('\n');

  await app.workoutOn('Tuesday').tap();
  await app.press('Reschedule');
  await app.press(/^Thu 13 May/);
  await app.press('Back');

  await expect(app.workoutOn('Thursday')).toContainText(title);
  await expect(app.workoutOn('Thursday')).not.toContainText('Waiting to sync');
  await page.reload();
  await expect(app.workoutOn('Thursday')).toContainText(title);
  await expect(app.find('group', 'Tuesday')).toContainText('Rest day');
  await expect(progress).toHaveText(new RegExp(`^${completed} of `));
});

test('changing to the polarized coach rewrites future workouts and keeps past ones', async ({
  app,
  rider,
  goToDay,
}) => {
  const pastDays = app.find('group', /^(Monday|Tuesday)$/);
  await rider.atSource('ride', { style: 'exact' });
  await goToDay(2);
  await app.signIn(rider);
  await app.press('Plan', 'tab');
  await expect(app.workoutOn('Monday')).toContainText('Done');
  await expect(app.workoutOn('Tuesday')).toContainText('Missed');
  const past = await pastDays.allInnerTexts();
  await app.press('Next week');
  await app.see(SWEET_SPOT);

  await app.press('Settings');
  await app.press(/^Goal & coach/);
  await app.press(/^The Purist Polarized/, 'radio');
  await app.press('Save');
  await app.press('Rebuild plan');

  await app.seeScreen('Plan');
  await app.see('The Purist');
  await app.press('Next week');
  await app.see('17–23 May');
  await expect(app.text(SWEET_SPOT)).toHaveCount(0);
  await expect(app.workoutOn('Tuesday')).toContainText('Planned');
  await app.press('Previous week');
  await app.see('10–16 May');
  expect(await pastDays.allInnerTexts()).toEqual(past);
  await app.workoutOn('Monday').tap();
  await app.see('The Analyst');
});
