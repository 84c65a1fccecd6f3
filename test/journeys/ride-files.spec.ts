import { expect } from '@playwright/test';
import { getUnixTime, subDays } from 'date-fns';
import { range } from 'es-toolkit';

import { encodeFitActivity } from '@/dev/rides/fit-activity';
import { recordingOf } from '@/test/builders/recording';
import { tcxFile, zipFile } from '@/test/builders/ride-files';

import { MONDAY_NOON } from './support/calendar';
import { test } from './support/fixtures';

const sundayHour = recordingOf([{ sec: 3600, power: 200, hr: 140 }], {
  start: getUnixTime(subDays(MONDAY_NOON, 1)),
});

/** A short ride for each day up to yesterday. */
function dailyRides(days: number) {
  const files = range(1, days + 1).map((daysAgo) => {
    const start = getUnixTime(subDays(MONDAY_NOON, daysAgo));
    return [`${daysAgo}.fit`, encodeFitActivity(recordingOf([{ sec: 600, power: 150 }], { start }))];
  });
  return Object.fromEntries(files);
}

test.beforeEach(async ({ app, rider }) => {
  await app.signIn(rider);
  await app.press('Rides', 'tab');
  await app.see('Link a ride source to see rides.');
});

test('a ride file is added with its TSS, and counts once when added again', async ({ app }) => {
  await app.addFiles({ 'SUNDAY.FIT': encodeFitActivity(sundayHour) });
  await app.see('1 ride added', '1 ride in all');

  await app.addFiles({ 'sunday.tcx': tcxFile(sundayHour.points) });
  await app.see('1 ride added from 2 uploads', '1 already there', '1 ride in all');

  await app.press(/^Sun 9 /);
  await app.see('64 TSS', 'From power');
});

test('a deleted ride leaves the list that it was opened from', async ({ app }) => {
  await app.addFiles(dailyRides(3));
  await app.see('3 rides in all');

  await app.press(/^Sun 9 /);
  await app.press(/^Delete ride/);
  await app.press('Delete');

  await app.see('2 rides in all');
  await expect(app.find('button', /^Sun 9 /)).toBeHidden();
});

test('files that hold no ride are refused, each with its reason', async ({ app }) => {
  await app.addFiles({
    'run.tcx': tcxFile(sundayHour.points, { sport: 'Running' }),
    'shopping.fit': 'Inner tubes, bananas',
  });

  await app.see('No new rides', '2 refused', /^Refused: .*run/, /^Refused: .*FIT/, 'No rides yet');
});

test('an archive fills a long list, which keeps its place while a ride is open', async ({ app, page }) => {
  await app.addFiles({ 'export.zip': await zipFile(dailyRides(120)) });
  await app.see('120 rides added');

  await app.find('button', /^Sun 9 /).hover();
  while (!(await app.text('120 rides in all').isVisible())) await page.mouse.wheel(0, 2000);
  await app.text('120 rides in all').scrollIntoViewIfNeeded();
  const oldestRide = app.find('button', /^Sun 10 /);
  await oldestRide.tap();
  await app.see(/^Sun 10 Jan/, 'From power');

  await app.press('Back');
  await expect(oldestRide).toBeInViewport();
});
