import { sumBy } from 'es-toolkit';

import type { Recording } from '@/domain/ride/recording';

import { type Chance, chanceFrom } from './chance';
import { type Outing, record, ride } from './outing';
import { type Leg, pedalOutdoors } from './pedalling';

/** Sprints, rises and climbs, each with the share of FTP that a typical rider can hold for that long. */
const EFFORTS = [
  { sec: 6, best: 3.6 },
  { sec: 15, best: 2.9 },
  { sec: 30, best: 2.2 },
  { sec: 60, best: 1.7 },
  { sec: 150, best: 1.33 },
  { sec: 300, best: 1.18 },
  { sec: 600, best: 1.07 },
  { sec: 1200, best: 1 },
];
const EFFORT_EVERY_SEC = 900;
/** Of the ride's load. */
const MOST_SPENT_ON_EFFORTS = 0.55;
const BLUNTING_SEC = 5;
const CRUISING = { share: 0.6, sec: 1200 };

/** An unstructured outdoor ride whose normalized power comes near `intensity` times FTP. */
export function freeRide({ sec, intensity }: { sec: number; intensity: number }, outing: Outing): Recording {
  const load = loadOf([{ sec, watts: intensity * outing.ftpW, isEffort: false }]);
  const efforts = effortsWithin({ sec, load }, outing.trueFtpW ?? outing.ftpW, chanceFrom(outing.seed));
  const easySec = sec - sumBy(efforts, (effort) => effort.sec);
  const watts = ((load - loadOf(efforts)) / easySec) ** 0.25;
  const gap = { sec: Math.floor(easySec / (efforts.length + 1)), watts, isEffort: false };
  const wayHome = { ...gap, sec: easySec - gap.sec * efforts.length };
  return ride([...efforts.flatMap((effort) => [gap, effort]), wayHome], 'outdoors', outing);
}

/** An outdoor ride around one effort that averages `watts` for `sec`, whatever the rider's FTP. */
export function recordRide({ sec, watts }: { sec: number; watts: number }, outing: Outing): Recording {
  const chance = chanceFrom(outing.seed);
  const cruise = { sec: CRUISING.sec, watts: CRUISING.share * outing.ftpW, isEffort: false };
  const attempt = pedalOutdoors([{ sec, watts, isEffort: true }], chance);
  const correction = (watts * sec) / sumBy(attempt, (second) => second.watts);
  const effort = attempt.map((second) => ({ watts: second.watts * correction }));
  return record(
    [...pedalOutdoors([cruise], chance), ...effort, ...pedalOutdoors([cruise], chance)],
    'outdoors',
    outing,
  );
}

/** Like normalized power, it grows with the fourth power of watts and blunts the shortest bursts. */
function loadOf(legs: Leg[]): number {
  return sumBy(legs, ({ sec, watts }) => sec * ((watts * sec) / (sec + BLUNTING_SEC)) ** 4);
}

function effortsWithin(budget: { sec: number; load: number }, ftpW: number, chance: Chance): Leg[] {
  let efforts: Leg[] = [];
  for (let sec = EFFORT_EVERY_SEC; sec < budget.sec; sec += EFFORT_EVERY_SEC) {
    const next = EFFORTS[Math.floor(chance.between(0, EFFORTS.length))];
    const more = [
      ...efforts,
      { sec: next.sec, watts: ftpW * next.best * chance.between(0.75, 1), isEffort: true },
    ];
    const hasTime = sumBy(more, (effort) => effort.sec) < budget.sec / 2;
    if (hasTime && loadOf(more) <= budget.load * MOST_SPENT_ON_EFFORTS) efforts = more;
  }
  return efforts;
}
