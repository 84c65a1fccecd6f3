import { addSeconds } from 'date-fns/addSeconds';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { type PairableRide, type PairableWorkout, pairRides } from '../pairing';

const DAY = '2027-03-02';

function ride(
  id: string,
  time: string,
  durationSec: number,
  changes: Partial<PairableRide> = {},
): PairableRide {
  const { localDate = DAY } = changes;
  const startAt = new Date(`${localDate}T${time}Z`);
  const endAt = addSeconds(startAt, durationSec);
  return {
    id,
    localDate,
    startAt,
    endAt,
    durationSec,
    linkedWorkoutId: null,
    standsAlone: false,
    ...changes,
  };
}

function workout(id: string, plannedSec: number, isSkipped = false): PairableWorkout {
  return { id, date: DAY, plannedSec, isSkipped };
}

const nameOf = (rides: PairableRide[]) => rides.map(({ id }) => id).join('+');

async function pairs(
  rides: PairableRide[],
  workouts: PairableWorkout[],
  totals: Record<string, number> = {},
) {
  const matches = await pairRides(rides, workouts, async (match) => totals[nameOf(match.rides)] ?? null);
  return Object.fromEntries(matches.map((match) => [match.workout.id, nameOf(match.rides)]));
}

const hour = workout('hour', 3600);

describe('pairRides', () => {
  it.each([
    [1799, {}],
    [1800, { hour: 'a' }],
    [5400, { hour: 'a' }],
    [5401, {}],
  ])('pairs a ride of %i s with an hour as %o', async (sec, expected) => {
    expect(await pairs([ride('a', '17:00', sec)], [hour])).toEqual(expected);
  });

  it('scores nothing where there is no choice', async () => {
    const totalOf = vi.fn();
    await pairRides([ride('a', '17:00', 3600)], [hour], totalOf);
    expect(totalOf).not.toHaveBeenCalled();
  });

  it('gives the workout to the ride that followed it better, or else to the closer in length', async () => {
    const rides = [ride('commute', '07:00', 3480), ride('session', '17:00', 3900)];
    expect(await pairs(rides, [hour], { commute: 58, session: 98 })).toEqual({ hour: 'session' });
    expect(await pairs(rides, [hour], { session: 85 })).toEqual({ hour: 'session' });
    expect(await pairs(rides, [hour])).toEqual({ hour: 'commute' });
  });

  it('gives a second ride the workout that is left', async () => {
    const rides = [ride('a', '07:00', 3900), ride('b', '17:00', 3700)];
    expect(await pairs(rides, [hour, workout('long', 5400)])).toEqual({ long: 'a', hour: 'b' });
  });

  it("prefers a workout that wasn't skipped, but only in a tie", async () => {
    const dropped = workout('dropped', 3600, true);
    expect(await pairs([ride('a', '17:00', 3300)], [dropped, hour])).toEqual({ hour: 'a' });
    expect(await pairs([ride('a', '17:00', 3300)], [dropped, workout('long', 5400)])).toEqual({
      dropped: 'a',
    });
  });

  it('prefers the earlier of two equally good rides', async () => {
    const rides = [ride('evening', '17:00', 3700), ride('morning', '07:00', 3500)];
    expect(await pairs(rides, [hour])).toEqual({ hour: 'morning' });
  });

  it.each([
    ['17:39:59', { hour: 'a+b' }],
    ['17:40:00', {}],
  ])('joins a recording that ended at 17:25 with one from %s: %o', async (time, expected) => {
    expect(await pairs([ride('a', '17:00', 1500), ride('b', time, 1500)], [hour])).toEqual(expected);
  });

  it('joins recordings across midnight, and only where that fits better', async () => {
    const rides = [ride('a', '23:20', 2400), ride('b', '00:02', 1200, { localDate: '2027-03-03' })];
    expect(await pairs(rides, [hour], { a: 60, 'a+b': 99 })).toEqual({ hour: 'a+b' });
    expect(await pairs(rides, [hour], { a: 85, 'a+b': 80 })).toEqual({ hour: 'a' });
  });

  it('never joins a ride that was logged by hand', async () => {
    expect(
      await pairs([ride('a', '11:30', 1500), ride('b', '12:00', 1500, { endAt: null })], [hour]),
    ).toEqual({});
  });

  it('keeps hand links of any length and gap, ahead of a better ride', async () => {
    const linked = ['07:00', '20:00'].map((time) => ride(time, time, 600, { linkedWorkoutId: 'hour' }));
    expect(await pairs([ride('a', '17:00', 3600), ...linked], [hour], { a: 100 })).toEqual({
      hour: '07:00+20:00',
    });
  });

  it("matches neither a ride that stands alone nor one linked to another day's workout", async () => {
    const rides = [
      ride('a', '07:00', 3600, { standsAlone: true }),
      ride('b', '17:00', 3600, { linkedWorkoutId: 'yesterday' }),
    ];
    expect(await pairs(rides, [hour])).toEqual({});
  });

  it('uses each ride once, and pairs the same in any order', async () => {
    const lengths = fc.array(
      fc.integer({ min: 1, max: 4 }).map((quarters) => quarters * 900),
      { maxLength: 5 },
    );
    await fc.assert(
      fc.asyncProperty(lengths, lengths, async (ridden, planned) => {
        const rides = ridden.map((sec, index) => ride(`r${index}`, `1${index}:00`, sec));
        const workouts = planned.map((sec, index) => workout(`w${index}`, 2 * sec, index % 3 === 0));
        const paired = await pairs(rides, workouts);
        const used = Object.values(paired).flatMap((name) => name.split('+'));
        expect(new Set(used).size).toBe(used.length);
        expect(await pairs(rides.toReversed(), workouts.toReversed())).toEqual(paired);
      }),
    );
  });
});
