import { describe, expect, it } from 'vitest';

import { measureRide } from '@/domain/ride/measure-ride';
import type { Recording } from '@/domain/ride/recording';
import { readRideFile } from '@/server/ride-files/read-ride-file';
import { cleaned, HARD_WORKOUTS, outing, repeats, scored, step } from '@/test/builders/scoring';

import { encodeFitActivity } from '../fit-activity';
import { freeRide, recordRide } from '../free-ride';
import { rideWorkout } from '../workout-ride';

const SUNDAY = { sec: 3 * 3600, intensity: 0.7 };

function bestWatts(recording: Recording, forSec: number) {
  return Number(measureRide(cleaned(recording)).bestPower.find(({ sec }) => sec === forSec)?.watts);
}

describe('rideWorkout', () => {
  const workout = repeats('threshold', 2, step(1200, 95, 105), 300);

  it('cracks only when FTP is set above what the rider has', () => {
    const [right, tooHigh] = [200, 180].map((trueFtpW) =>
      scored(workout, cleaned(rideWorkout(workout, 'trainer', { ...outing(1), trueFtpW }))),
    );
    expect(right.workDelivered).toBeCloseTo(1, 2);
    expect(tooHigh.workDelivered).toBeLessThan(0.96);
  });

  it('fades at the end when fading', () => {
    const ride = cleaned(rideWorkout(HARD_WORKOUTS.threshold, 'fading', outing(1)));
    expect(scored(HARD_WORKOUTS.threshold, ride).summary).toBe('faded in the last effort');
  });

  it.each(Object.entries(HARD_WORKOUTS))(
    'rides %s badly enough for under 60, yet long enough to match',
    (_, hard) => {
      const { total, duration } = scored(hard, cleaned(rideWorkout(hard, 'badly', outing(1))));
      expect(total).toBeLessThan(60);
      expect(duration).toBeGreaterThan(50);
    },
  );

  it('records only the sensors that are fitted', () => {
    const { samples } = cleaned(rideWorkout(workout, 'outdoors', { ...outing(1), hasPower: false }));
    expect(samples.power).toBeNull();
    expect(samples.hr).toHaveLength(4200);
  });
});

describe('freeRide', () => {
  it('is the same for one seed and differs for another', () => {
    const short = { sec: 600, intensity: 0.7 };
    expect(freeRide(short, outing(1))).toEqual(freeRide(short, outing(1)));
    expect(freeRide(short, outing(1))).not.toEqual(freeRide(short, outing(2)));
  });

  it.each([1, 2, 3])(
    'has the length and intensity asked for, with stops, hills and bursts (seed %i)',
    (seed) => {
      const recording = freeRide(SUNDAY, outing(seed));
      const ride = cleaned(recording);
      expect(ride.durationSec).toBe(SUNDAY.sec);
      expect(Number(measureRide(ride).np) / 200).toBeCloseTo(SUNDAY.intensity, 1);
      expect(ride.samples.stretches.length).toBeGreaterThan(1);
      expect(Number(ride.distanceM) / 3000).toBeCloseTo(27, -1);
      expect(ride.elevationM).toBeGreaterThan(200);
      expect(bestWatts(recording, 5)).toBeGreaterThan(1.5 * bestWatts(recording, 1200));
    },
  );
});

describe('recordRide', () => {
  it.each([
    { sec: 5, watts: 1100 },
    { sec: 1200, watts: 300 },
  ])('sets a best $sec s of $watts W', (effort) => {
    expect(bestWatts(recordRide(effort, outing(1)), effort.sec)).toBe(effort.watts);
  });
});

describe('encodeFitActivity', () => {
  it.each([
    { hasPower: true, isEbike: false, utcOffsetSec: -25_200 },
    { hasPower: false, isEbike: true, utcOffsetSec: null },
  ])('reads back as the same ride with %o', async ({ hasPower, ...changes }) => {
    const recording = { ...freeRide({ sec: 5400, intensity: 0.7 }, { ...outing(1), hasPower }), ...changes };
    const { device, timerStops, ...kept } = recording;
    expect(await readRideFile(encodeFitActivity(recording))).toMatchObject([
      { ...kept, timerStops: expect.arrayContaining(timerStops) },
    ]);
  });
});
