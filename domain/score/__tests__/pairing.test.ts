import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { type PairableRide, type PairableWorkout, pairDay } from '../pairing';

function ride(id: string, durationSec: number, changes: Partial<PairableRide> = {}): PairableRide {
  const startAt = new Date('2027-03-02T17:00:00Z');
  return { id, startAt, durationSec, linkedWorkoutId: null, isUnlinked: false, ...changes };
}

function workout(id: string, plannedSec: number, isSkipped = false): PairableWorkout {
  return { id, plannedSec, isSkipped };
}

const pairs = (rides: PairableRide[], workouts: PairableWorkout[]) =>
  Object.fromEntries(pairDay(rides, workouts));
const hour = workout('hour', 3600);

describe('pairDay', () => {
  it.each([1800, 5400])('matches a ride of %i s to an hour', (sec) => {
    expect(pairs([ride('a', sec)], [hour])).toEqual({ a: 'hour' });
  });

  it.each([1799, 5401])('leaves a ride of %i s unmatched to an hour', (sec) => {
    expect(pairs([ride('a', sec)], [hour])).toEqual({});
  });

  it('gives the workout to the closer of two rides', () => {
    expect(pairs([ride('commute', 2000), ride('session', 3700)], [hour])).toEqual({ session: 'hour' });
  });

  it('gives a second ride the workout that is left', () => {
    const rides = [ride('a', 3900), ride('b', 3700)];
    expect(pairs(rides, [hour, workout('long', 5400)])).toEqual({ a: 'long', b: 'hour' });
  });

  it("prefers a workout that wasn't skipped, but only in a tie", () => {
    const workouts = [workout('dropped', 3000, true), hour];
    expect(pairs([ride('a', 3300)], workouts)).toEqual({ a: 'hour' });
    expect(pairs([ride('a', 3299)], workouts)).toEqual({ a: 'dropped' });
  });

  it('prefers the earlier of two equally close rides', () => {
    const morning = ride('morning', 3500, { startAt: new Date('2027-03-02T07:00:00Z') });
    expect(pairs([ride('evening', 3700), morning], [hour])).toEqual({ morning: 'hour' });
  });

  it('keeps a hand link of any length, ahead of a closer ride', () => {
    const rides = [ride('close', 3600), ride('chosen', 600, { linkedWorkoutId: 'hour' })];
    expect(pairs(rides, [hour])).toEqual({ chosen: 'hour' });
  });

  it("matches neither an unlinked ride nor one linked to another day's workout", () => {
    const rides = [ride('a', 3600, { isUnlinked: true }), ride('b', 3600, { linkedWorkoutId: 'yesterday' })];
    expect(pairs(rides, [hour])).toEqual({});
  });

  it('pairs one to one, and the same in any order', () => {
    const lengths = fc.array(
      fc.integer({ min: 2, max: 8 }).map((quarters) => quarters * 900),
      { maxLength: 5 },
    );
    fc.assert(
      fc.property(lengths, lengths, (ridden, planned) => {
        const rides = ridden.map((sec, index) => ride(`r${index}`, sec));
        const workouts = planned.map((sec, index) => workout(`w${index}`, sec, index % 3 === 0));
        const paired = pairDay(rides, workouts);
        expect(new Set(paired.values()).size).toBe(paired.size);
        expect(pairDay([...rides].reverse(), [...workouts].reverse())).toEqual(paired);
      }),
    );
  });
});
