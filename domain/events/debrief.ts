import { mean } from 'es-toolkit';

import type { TargetBasis } from '../plan/workout';
import { normalizedPower } from '../ride/normalized-power';
import { NO_HR, NO_POWER, type RideSamples } from '../ride/samples';
import { type EventFacts, isBunchRace } from './event';
import type { PaceTarget } from './pacing';

/** A finish leaves room for a short-reading computer and a course changed on the day. */
const FINISHED_SHARE = { min: 0.9, max: 1.15 };
/** The rider's own guess at the time may be well out. */
const LEAST_SHARE_OF_MINUTES = 0.5;
const LEAST_THIRD_SEC = 30;
/** Differences between thirds that mean something. Heart rate moves about half as far as power does. */
const NOTABLE: Record<TargetBasis, { rise: number; fall: number }> = {
  power: { rise: 1.05, fall: 0.92 },
  hr: { rise: 1.03, fall: 0.96 },
};

type EventSize = Pick<EventFacts, 'distanceM' | 'minutes'>;

interface RideSize {
  distanceM: number;
  durationSec: number;
}

export interface PacingReview {
  basis: TargetBasis;
  thirds: number[];
  target: number | null;
  lesson: string;
}

/**
 * How a ride compares with the event's size: just the `whole` course, `part` of it, `more` (as with a ride there and
 * back), or `unmeasured` for want of a distance.
 */
export function coverageOf(event: EventSize, ride: RideSize): 'whole' | 'part' | 'more' | 'unmeasured' {
  if (!event.distanceM || !ride.distanceM)
    return ride.durationSec < LEAST_SHARE_OF_MINUTES * 60 * (event.minutes ?? 0) ? 'part' : 'unmeasured';
  const share = ride.distanceM / event.distanceM;
  if (share < FINISHED_SHARE.min) return 'part';
  return share > FINISHED_SHARE.max ? 'more' : 'whole';
}

/** On the day, a short ride may be the warm-up, with the event still to come. */
export function isRidden(event: EventSize & { ride: RideSize | null }): boolean {
  return event.ride !== null && coverageOf(event, event.ride) !== 'part';
}

function thirdsOf({ power, hr }: RideSamples, basis: TargetBasis): number[] | null {
  const samples = Array.from((basis === 'power' ? power : hr) ?? []);
  const absent = basis === 'power' ? NO_POWER : NO_HR;
  const thirds = [0, 1, 2].map((third) =>
    samples
      .slice((third * samples.length) / 3, ((third + 1) * samples.length) / 3)
      .filter((value) => value !== absent),
  );
  if (thirds.some(({ length }) => length < Math.max(LEAST_THIRD_SEC, samples.length / 6))) return null;
  return thirds.map((values) => Math.round(basis === 'power' ? normalizedPower(values) : mean(values)));
}

function lessonOf(
  event: Pick<EventFacts, 'type' | 'raceFormat'>,
  { basis, thirds: [first, middle, last], target }: Omit<PacingReview, 'lesson'>,
): string {
  const { rise, fall } = NOTABLE[basis];
  const isInBunch = isBunchRace(event);
  if (last < fall * Math.max(first, middle)) {
    if (isInBunch)
      return 'You spent most before the last third. Shelter more early on, and keep something for the finish.';
    if (middle > rise * first)
      return 'You pushed hardest in the middle, and had less left for the last third.';
    return target === null || first > rise * target
      ? 'You started too hard and paid for it in the last third. Hold back early next time.'
      : 'You started within your target and still faded. More endurance, and eating sooner on long days, will help.';
  }
  if (last > rise * first) {
    if (basis === 'hr') return 'Your heart rate built towards the finish, as it does on a well-paced day.';
    return isInBunch
      ? 'You finished harder than you started, which is how races are won.'
      : 'You finished stronger than you started. You could set off a little faster next time.';
  }
  return middle < fall * first
    ? 'You eased in the middle, and finished about as strongly as you started.'
    : 'You held your effort from start to finish. That is well paced.';
}

/** By power where each third has it, or else by heart rate. Null with neither. */
export function reviewPacing(
  event: Pick<EventFacts, 'type' | 'raceFormat'>,
  samples: RideSamples,
  overall: PaceTarget | null,
): PacingReview | null {
  const byPower = thirdsOf(samples, 'power');
  const thirds = byPower ?? thirdsOf(samples, 'hr');
  if (!thirds) return null;
  const review = byPower
    ? { basis: 'power' as const, thirds, target: overall?.watts ?? null }
    : { basis: 'hr' as const, thirds, target: overall?.bpm ?? null };
  return { ...review, lesson: lessonOf(event, review) };
}
