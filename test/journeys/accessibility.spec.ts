import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test as base } from './support/fixtures';

const test = base.extend<{ audit(content: string | RegExp): Promise<void> }>({
  /** Waits for the screen with this content, and checks it in light and in dark. */
  audit: ({ app, page }, provide) =>
    provide(async (content) => {
      await app.see(content);
      await expect(app.find('progressbar', /loading/i)).toHaveCount(0);
      for (const colorScheme of ['dark', 'light'] as const) {
        const words = app.text(content).first();
        const colorBefore = await words.evaluate((element) => getComputedStyle(element).color);
        await page.emulateMedia({ colorScheme });
        await expect(words).not.toHaveCSS('color', colorBefore);

        // The app has no frames, which is all that the slower default mode adds.
        const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
        const findings = (await axe.analyze()).violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) =>
            nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
          );
        expect.soft(findings, `findings beside "${content}" in ${colorScheme}`).toEqual([]);
      }
    }),
});

test.describe('axe finds nothing serious, in light or dark', () => {
  test('from signing in to the first plan', async ({ app, audit, page }) => {
    await page.goto('/');
    await audit('Ride with a plan');
    await app.fillIn('Email', 'newcomer@example.com');
    await app.press('Forgot password?');
    await audit('Forgot your password?');
    await app.press('Send code');
    await audit('Check your email');

    await page.goBack();
    await app.press('New here? Sign up');
    await app.press('Create account');
    await audit(/^Use at least/);
    await app.fillIn('Password', 'over the hills');
    await app.press('Create account');

    await app.fillIn('Weight', '70');
    await app.press(/^Beginner/, 'radio');
    await app.fillIn('FTP', '180');
    await audit('About you');
    await app.press('Continue');
    await audit('When can you ride?');
    await app.press('Continue');
    await app.press('Event', 'radio');
    await audit('Event name');
    await app.press('Focus', 'radio');
    await app.press(/^Endurance/, 'radio');
    await app.press('Continue');
    await app.press(/^The Spark/, 'radio');
    await audit('Choose your coach');
    await app.press('Build my plan');
    await audit('Your plan is ready');
  });

  test('on Today, the plan, a workout and its sheets', async ({ app, audit, rider }) => {
    await app.signIn(rider);
    await audit('No rides yet');
    await app.press('Plan', 'tab');
    await audit(/^Week 1 of/);
    await app.press('Month', 'radio');
    await audit('May 2027');
    await app.press('Week', 'radio');
    await app.press(/^Add an event/);
    await audit('Type');
    await app.press('Back');
    await app.workoutOn('Monday').tap();
    await audit('Reschedule');

    await app.press('Swap');
    await audit('Swap this workout');
    await app.press('Close');
    await app.press('Reschedule');
    await audit('Any date in the plan');
    await app.press('Close');
    await app.press('Skip');
    await audit('Skip this workout');
    await app.press('Skip workout');

    await app.press('Back');
    await app.press(/^What changed and why/);
    await audit('Undo');
  });

  test('on rides and progress', async ({ app, audit, rider }) => {
    await rider.atSource('ride', { style: 'fading' });
    await rider.atSource('record', { watts: 300 });
    await app.signIn(rider);
    await audit(/^Latest ride/);
    await app.press('Rides', 'tab');
    await app.press(/Score \d+ out of 100/);
    await audit('Execution Score');
    await app.press('Back');

    await app.press('Progress', 'tab');
    await audit('6 weeks');
    await app.press('Ability', 'tab');
    await audit('Your zones');
    await app.press('Power curve', 'tab');
    await audit('All time');
    await app.press('Records', 'tab');
    await audit('Longest ride');

    await app.press('Rides', 'tab');
    await audit('2 rides in all');
    await app.addFiles({ 'a.fit': 'a', 'b.fit': 'b', 'c.fit': 'c', 'd.fit': 'd' });
    await app.press('See all 4 files');
    await audit('d.fit');
  });

  test('in Settings and on the Paywall', async ({ app, audit, rider, page }) => {
    const screens = [
      { row: /^Profile/, content: 'Weight' },
      { row: /^Availability/, content: 'Mon' },
      { row: /^Goal & coach/, content: 'Only future workouts change' },
      { row: /^Connect rides/, content: 'Linked' },
      { row: /^Free trial/, content: 'Restore purchases' },
    ];
    await rider.atSource('link', { provider: 'wahoo' });
    await app.signIn(rider);
    await app.press('Settings');
    await audit('Export my data');

    for (const { row, content } of screens) {
      await app.press(row);
      await audit(content);
      await app.press('Back');
    }
    await app.press('Delete account');
    await audit('Delete your account?');

    await page.goto('/nowhere');
    await audit('Wrong turn');
  });
});
