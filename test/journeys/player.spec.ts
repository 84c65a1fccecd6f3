import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';

import { apiCaller, type Send } from '@/bench/api-caller';
import type { Recipe } from '@/domain/plan/workout';
import { idOf } from '@/domain/workouts/library';
import { rides } from '@/server/db/schema/rides';
import { intervalRecipe } from '@/test/builders/player';

import { chromiumPath } from './support/browser';
import type { DevSite } from './support/dev-site';
import { emulateTrainer } from './support/emulated-trainer';
import { type Rider, test } from './support/fixtures';
import type { Gestures } from './support/gestures';

test.use({ launchOptions: { executablePath: chromiumPath(), args: ['--enable-features=WebBluetooth'] } });
// Its own launch options cost this file a worker, and so a dev server, of its own. One is enough.
test.describe.configure({ mode: 'default' });

const TAKE_CONTROL = ['00', '07'];
const LET_GO = '11000000002833';

/** Swaps today's workout for an hour from the library. */
async function planToday({ url }: DevSite, { email, password }: Rider, recipe: Recipe) {
  const send: Send = (path, request) => fetch(url + path, request);
  const { token } = await apiCaller(send)('logIn', { body: { email, password } });
  const call = apiCaller(send, token);
  const [{ id }] = (await call('getToday')).workouts;
  await call('swapWorkout', { params: { id }, body: { actionId: id, alternativeId: idOf(recipe) } });
  return call('getWorkout', { params: { id } });
}

const ridesOf = ({ db }: DevSite, rider: Rider) => db.select().from(rides).where(eq(rides.userId, rider.id));

/** Runs in the page. */
function noteTones() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    return play.call(this).then(() => sessionStorage.setItem('tone', 'played'));
  };
}

async function riddenSec(app: Gestures) {
  const words = await app.text(/\d:\d\d ridden$/).innerText();
  return (words.match(/[\d:]+(?= ridden)/)?.[0] ?? '')
    .split(':')
    .reduce((sec, part) => 60 * sec + Number(part), 0);
}

test('Web Bluetooth drives a trainer through each step and a disconnection, and the ride is stored once', async ({
  app,
  page,
  browser,
  rider,
  site,
}) => {
  const trainer = await emulateTrainer(browser, page);
  const workout = await planToday(site, rider, intervalRecipe('sprints', 2, 30));
  const [first, ...later] = workout.intervals.map(({ targetLowPct, targetHighPct }, index) => {
    const watts = Math.round((250 * (targetLowPct + targetHighPct)) / 200);
    return workout.steps[index].allOutSec
      ? LET_GO
      : Buffer.from([0x05, watts % 256, watts >> 8]).toString('hex');
  });
  const expected: string[] = [];
  function expectCommands(...commands: string[]) {
    expected.push(...commands);
    return expect.poll(() => trainer.commands, { intervals: [50] }).toEqual(expected);
  }

  await app.signIn(rider);
  await page.addInitScript(noteTones);
  await page.goto('/?sensors=real');
  await app.press(`Start ${workout.title}`);
  await app.press('Pair a trainer');
  await expectCommands(...TAKE_CONTROL);
  await app.press('Start');
  await expectCommands(first);

  await trainer.disconnect();
  await expectCommands(...TAKE_CONTROL, first);
  await expect(async () => {
    await trainer.send('5408b906b000860d00d5002001');
    await expect(app.text('213')).toBeVisible({ timeout: 1000 });
    expect(await riddenSec(app)).toBeGreaterThan(0);
  }).toPass();
  await page.clock.setSystemTime(addMinutes(await page.evaluate(() => Date.now()), 1));

  for (const command of later) {
    await app.press('Skip step');
    if (command !== expected.at(-1)) await expectCommands(command);
  }
  await app.press('Skip step');
  await expectCommands(LET_GO);
  await expect.poll(() => page.evaluate(() => sessionStorage.getItem('tone'))).toBe('played');
  await page.setViewportSize({ width: 640, height: 360 });
  await app.press('End the ride');
  await expect(app.find('button', 'Keep riding')).toBeInViewport({ ratio: 1 });
  await app.press('Finish and save');
  await app.see('How did it feel?');
  expect(await ridesOf(site, rider)).toMatchObject([{ plannedWorkoutId: workout.id, isIndoor: true }]);
});

test('an hour on the simulated trainer, killed halfway and offline, resumes, arrives once and scores 97 or more', async ({
  app,
  page,
  rider,
  site,
}) => {
  const workout = await planToday(site, rider, intervalRecipe('over_unders', 3, 540));
  expect(workout.plannedSec).toBe(3600);
  await app.signIn(rider);
  await page.goto('/?speed=250');
  await app.press(`Start ${workout.title}`);
  await app.press('Pair a trainer');
  await app.press('Simulated trainer');
  await app.see('Connected');
  await app.waitForSaved('getToday');
  const reconnect = await app.loseBackend();
  await app.press('Start');
  await expect.poll(() => riddenSec(app), { intervals: [200] }).toBeGreaterThan(1800);

  const secAtKill = await riddenSec(app);
  await page.goto('/?speed=250');
  await app.seeScreen('Resume your ride?');
  expect(await riddenSec(app)).toBeGreaterThanOrEqual(secAtKill - 10);
  await app.see('Connected');
  await app.press('Resume');
  await app.press('Finish');
  await app.see('Your ride is safe on this device');
  await app.press('Hard', 'radio');
  expect(await ridesOf(site, rider)).toEqual([]);

  await reconnect();
  await expect(app.find('img', /^Score (9[7-9]|100) out of 100$/)).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), app.press('Save the FIT file')]);
  await app.press('Done');
  await app.press('Rides', 'tab');
  await app.addFiles({ 'copy.fit': readFileSync(await download.path()) });
  await app.see(/already/i);
  expect(await ridesOf(site, rider)).toMatchObject([
    { plannedWorkoutId: workout.id, durationSec: 3600, feel: 3 },
  ]);
});
