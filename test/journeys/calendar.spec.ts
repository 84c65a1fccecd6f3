import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test("the rider's choices outlast each other, a trip and a new coach, and each can still be undone", async ({
  app,
  rider,
}) => {
  const day = (weekday: string) => app.find('group', weekday);
  async function expectChoices() {
    await expect(day('Monday')).toContainText(/40m.*You set its length/);
    await expect(day('Wednesday')).toContainText('You moved this from Tuesday');
    await expect(day('Friday')).toContainText('Skipped');
    await expect(day('Sunday')).toContainText(/^Group ride.*You made this a group ride/);
    await expect(app.text('Waiting to sync')).toBeHidden();
  }

  await app.signIn(rider);
  await app.press('More');
  await app.press('Make it shorter or longer');
  await app.press('40m', 'radio');
  await app.press('Save');
  await app.press('Plan', 'tab');
  // A change moves the days below it when it shows, so each is waited for.
  await expect(day('Monday')).toContainText('You set its length');
  await app.press('Sunday 16 May');
  await app.press('Group ride', 'switch');
  await app.see(/^Workouts that week/);
  await app.press('Save');
  await expect(day('Sunday')).toContainText('You made this a group ride');
  await app.workoutOn('Tuesday').tap();
  await app.press('Reschedule');
  await app.press(/^Wed 12 May/);
  await app.press('Back');
  await expect(app.text('Waiting to sync')).toBeHidden();
  await app.workoutOn('Friday').tap();
  await app.press('Skip');
  await app.press('Skip workout');
  await app.press('Back');
  await expectChoices();

  await app.press("I'm away");
  await app.press('Clear 7 days');
  await expect(day('Wednesday')).toContainText('Away');
  await app.press("I'm back");
  await expectChoices();

  await app.press(/^The Analyst/);
  await app.press(/^The Purist Polarized/, 'radio');
  await app.press('Save');
  await app.press('Rebuild plan');
  await app.seeScreen('Plan');
  await app.see('The Purist');
  await expectChoices();

  await app.press('Undo: You moved this from Tuesday');
  await expect(app.workoutOn('Tuesday')).toContainText('Planned');
  await expect(day('Wednesday')).toContainText('Rest day');
});

test.describe('with a key workout on Tuesday', () => {
  test.use({ answers: { availability: [2, 4, 6, 0].map((weekday) => ({ weekday, minutes: 90 })) } });

  test('Today stops announcing an illness, a skip or a miss once it is no longer so', async ({
    app,
    rider,
    goToDay,
  }) => {
    await goToDay(1);
    await app.signIn(rider);
    const workout = app.text(/ TSS · /).first();
    const asPlanned = await workout.innerText();

    await app.press("I'm ill");
    await app.press('Clear 3 days');
    await app.see('Unwell until Thu 13 May');
    await expect(app.text(/ready for|^Start$|your legs/)).toHaveCount(0);
    await app.press(/^What changed and why/);
    await app.press(/^Undo: /);
    await app.see('Nothing has changed yet');
    await app.press('Back');

    await app.press('Skip');
    await app.press('Skip workout');
    await app.see(/^Make-up on /);
    await expect(app.text('Waiting to sync')).toBeHidden();
    await app.press('Undo: You skipped this');
    await app.see('Start');
    await expect(workout).toHaveText(asPlanned);
    await expect(app.text(/What changed|Unwell|kipped/)).toHaveCount(0);

    await goToDay(2);
    await app.press('Plan', 'tab');
    await app.press('Today', 'tab');
    await app.see(/^No ride matched/);
    await app.press('Plan', 'tab');
    await app.workoutOn('Tuesday').tap();
    await app.press('I did this');
    await app.press('Hard', 'radio');
    await app.press('Log ride');
    await app.press('Back');
    await app.press('Today', 'tab');
    await app.see('Latest ride · Yesterday');
    await expect(app.text(/No ride matched|missed|moved to/)).toHaveCount(0);
  });
});
