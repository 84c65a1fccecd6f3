import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('check 2: an hour at an FTP of 250 W shows 100 TSS from power', async ({ app, rider }) => {
  await rider.atSource('steady', { watts: 250 });

  await app.signIn(rider);
  await app.press('Rides', 'tab');
  await app.press(/Steady hour/);

  await app.see('100 TSS', 'From power', /Normalized power of 250 W against your 250 W FTP/);
});

test.describe('with no FTP', () => {
  test.use({ answers: { profile: { ftpW: null, thresholdHr: 160 } } });

  test('check 3: an hour at 144 bpm against a threshold of 160 shows 81 TSS', async ({ app, rider }) => {
    await rider.atSource('steady', { bpm: 144 });

    await app.signIn(rider);
    await app.press('Rides', 'tab');
    await app.press(/Steady hour/);

    await app.see('81 TSS', 'From heart rate');
  });
});

test.describe('with an hour to ride today', () => {
  test.use({ answers: { availability: [1, 4, 6].map((weekday) => ({ weekday, minutes: 60 })) } });

  test('check 4: a 60-minute workout ridden exactly scores 100, with feedback', async ({ app, rider }) => {
    await app.signIn(rider);
    await app.press('Plan', 'tab');
    await expect(app.workoutOn('Monday')).toHaveAccessibleName(/ 1h · .* Planned$/);

    await rider.atSource('ride', { style: 'exact' });
    await app.press('Today', 'tab');
    await app.press(/Latest ride/);

    await app.see('Execution Score', 'Next time', /^You banked|^That was|^Your heart rate barely drifted/);
    await expect(app.find('img', 'Score 100 out of 100')).toBeVisible();
  });
});
