import { setImmediate as settle } from 'node:timers/promises';

import type { Switches } from '@/dev/device/switches';
import { createFastClock } from '@/dev/sensors/fast-clock';
import { createSimulatedBluetooth } from '@/dev/sensors/simulated-bluetooth';
import type { Recipe } from '@/domain/plan/workout';
import { build } from '@/domain/workouts/build';
import { createSensors } from '@/lib/sensors/sensors';
import { intervalRecipe } from '@/test/builders/player';
import { recordingOf } from '@/test/builders/recording';
import { cleaned, scored } from '@/test/builders/scoring';
import { aWorkout } from '@/test/builders/training';

import { newRide } from '../kept-rides';
import { readSamples } from '../kept-samples';
import { openPlayer } from '../open-player';
import { createRideRunner } from '../ride-runner';

const SPRINTS = intervalRecipe('sprints', 4, 30, 40);
const ON_OFFS = intervalRecipe('vo2_short', 2, 240, 40);

async function ride(recipe: Recipe, trainer: Switches['trainer']) {
  jest.useFakeTimers();
  const workout = aWorkout(build(recipe));
  const kept = newRide('rider', workout);
  const clock = createFastClock({ speed: 100 });
  const sensors = createSensors(createSimulatedBluetooth(clock, { trainer }), clock.now);
  openPlayer(kept);
  sensors.all[0].choose({ id: 'simulated-trainer', name: 'Trainer' });
  await jest.advanceTimersByTimeAsync(3000);

  const runner = await createRideRunner(kept, sensors, clock);
  let hasStalled = false;
  for (runner.resume(); runner.state.getState().status === 'riding'; await settle()) {
    jest.advanceTimersByTime(10);
    hasStalled ||= runner.state.getState().erg.pct === 0;
  }
  await runner.finish();
  jest.clearAllTimers();

  const points = await readSamples({ ...kept, ...runner.state.getState().progress });
  const silentSec = points.filter(({ power }) => power === null).length;
  return {
    sec: points.length,
    silentSec,
    hasStalled,
    score: scored(workout, cleaned({ ...recordingOf([]), points })),
  };
}

it.each([
  ['steady', SPRINTS],
  ['steady', ON_OFFS],
  ['refuse', ON_OFFS],
] as const)('scores 97 or more with the trainer on "%s" (%#)', async (trainer, recipe) => {
  const { score, ...recorded } = await ride(recipe, trainer);
  expect(recorded).toEqual({ sec: 2400, silentSec: 0, hasStalled: false });
  expect(score.total).toBeGreaterThanOrEqual(97);
});

it('records eight 20 s dropouts as absent power, and rides on', async () => {
  const { sec, silentSec, score } = await ride(ON_OFFS, 'drop');
  expect([sec, score.didTheWork]).toEqual([2400, true]);
  expect(silentSec / 8).toBeCloseTo(20, -1);
});

it('lets go of a fading rider, whose work is left undone', async () => {
  expect(await ride(ON_OFFS, 'fade')).toMatchObject({
    sec: 2400,
    hasStalled: true,
    score: { didTheWork: false },
  });
});
