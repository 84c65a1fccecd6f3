import { screen } from '@testing-library/react-native';

import type { Ride } from '@/contract/rides';
import { Backend } from '@/test/app/backend';
import { press, see } from '@/test/app/gestures';
import { renderApp } from '@/test/app/render-app';
import { aRide, RIDE_ID } from '@/test/builders/ride';
import { aScoredRide } from '@/test/builders/scored-ride';
import { aWorkout, idOf } from '@/test/builders/training';

const params = { id: RIDE_ID };

function openRide(ride: Ride) {
  return renderApp(`/rides/${RIDE_ID}`, { backend: new Backend({ getRide: ride }) });
}

it('shows the score, the advice and each interval, and ticks none that was mostly out of its band', async () => {
  await openRide(aScoredRide());
  await see('3 of 3 efforts completed', 'Open the first effort 5 W easier.', 'Effort 1');
  expect(screen.getByLabelText('Score 94 out of 100')).toBeOnTheScreen();
  expect(screen.getByLabelText(/160 W, right only on average, 32% in band/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Effort 2.*at 230 W, under target, 44% in band/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Effort 3.*No data/)).toBeOnTheScreen();
});

it('warns about a ride that skipped the work, however high its total', async () => {
  await openRide(aScoredRide({ effortsCompleted: 1, didTheWork: false }));
  await see('1 of 3 efforts completed', /counts as partly done/);
});

it('says why an unmatched ride has no score, and links and unlinks it by hand', async () => {
  const workout = aWorkout();
  const { backend } = await openRide(aRide({ linkableWorkouts: [workout] }));
  await see('No workout was planned for this day.');
  await press('Link to a workout');
  backend.answer('getRide', aScoredRide());
  await press('Link ride');
  await press('Change or unlink workout');
  await press('Unlink ride');

  expect(backend.calls('linkRide')).toEqual(
    [workout.id, null].map((workoutId) => ({ params, body: { workoutId } })),
  );
});

it("joins a recording to the ride that has the day's workout, and parts them again", async () => {
  const workout = { ...aWorkout(), isTaken: true };
  const ride = aScoredRide();
  const rides = [
    { id: idOf(9), localTime: '17:20', durationSec: 2100 },
    { id: RIDE_ID, localTime: '18:05', durationSec: 1500 },
  ];
  const { backend } = await openRide(aRide({ linkableWorkouts: [workout] }));
  await press('Link to a workout');
  backend.answer('getRide', { ...ride, joined: { rides, chart: ride.chart } });
  await press('Join rides');
  await see('35m from 17:20, then 25m from 18:05 (this one).');
  await press('Leave this one out');

  expect(backend.calls('linkRide')).toEqual([
    { params, body: { workoutId: workout.id, isJoined: true } },
    { params, body: { workoutId: null } },
  ]);
});

it('says before a first threshold is saved that it reaches back to the first ride', async () => {
  await openRide(aRide({ np: null, tss: 0, tssBasis: 'none', working: null }));
  await press('Add threshold HR');
  await see('Rides by heart rate get a new TSS, from your very first on. Scores stay as they are.');
});
