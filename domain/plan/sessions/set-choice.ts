import { memoize } from 'es-toolkit';

import type { Level } from '@/domain/rider';

import { mainStep, workSec } from '../intensity';
import { afterOneRaise } from '../safety/raise';
import { sessionFaults } from '../safety/session-rules';
import { stepMidpoint } from '../targets';
import type { Calibration } from '../workout';
import { INTERVAL_FAMILIES, type IntervalFamily, type SetShape } from './interval-families';
import { intervalSession, type IntervalSet, leastMinutesFor } from './interval-session';
import type { Session } from './steps';

/** What a session asks of the rider: its minutes of work, and the main effort's % of FTP. */
export interface Demand {
  workMinutes: number;
  pct: number;
}

/** The most that a set may demand. */
export interface SetWish extends Demand {
  family: IntervalFamily;
  /** The family's previous session. */
  last?: Demand;
  /** Sets to avoid for the sake of variety, oldest first. */
  recentTitles: string[];
}

export interface Ability {
  level: Level;
  calibration: Calibration;
}

interface Rung {
  shape: SetShape;
  title: string;
  workMinutes: number;
  leastMinutes: number;
}

/** For the sake of variety, a set may hold this share of the biggest one possible. */
const LEAST_SHARE_FOR_VARIETY = 0.8;

/** Every set of the family, the most work first, and then the more broken up. */
const ladderOf = memoize((family: IntervalFamily): Rung[] => {
  const spec = INTERVAL_FAMILIES[family];
  const shapes = Object.entries(spec.ladder).flatMap(([repeats, lengths]) =>
    lengths.flatMap((minutes) =>
      spec
        .rests(minutes)
        .map((rest) => ({ repeats: Number(repeats), effortSec: minutes * 60, restSec: rest * 60 })),
    ),
  );
  return shapes
    .map((shape) => ({
      shape,
      title: spec.title(shape),
      workMinutes: (shape.repeats * shape.effortSec) / 60,
      leastMinutes: leastMinutesFor({ ...shape, family, pct: spec.pcts[0] }),
    }))
    .sort((a, b) => b.workMinutes - a.workMinutes || b.shape.repeats - a.shape.repeats);
});

/** A season asks about the same few sets thousands of times, so each rider's answers are kept while they are planned. */
const verdicts = new WeakMap<Ability, Map<string, boolean>>();

function isRideable(set: IntervalSet, ability: Ability): boolean {
  const known = verdicts.get(ability) ?? new Map<string, boolean>();
  const key = `${set.family} ${set.repeats} ${set.effortSec} ${set.restSec} ${set.pct}`;
  const verdict =
    known.get(key) ??
    sessionFaults(intervalSession(set, 0), ability.level, afterOneRaise(ability.calibration)).length === 0;
  verdicts.set(ability, known.set(key, verdict));
  return verdict;
}

export function demandOf({ steps }: Session): Demand {
  return { workMinutes: workSec(steps) / 60, pct: stepMidpoint(mainStep(steps)) };
}

/** The length of ride that gives the wish all of its work. */
export function minutesWanted({ family, workMinutes }: SetWish): number {
  return ladderOf(family).find((rung) => rung.workMinutes <= workMinutes)?.leastMinutes ?? 0;
}

/** A session grows in length or in intensity, never in both at once. */
function setAt({ shape, workMinutes }: Rung, { family, pct, last }: SetWish): IntervalSet {
  const { repeats, effortSec, restSec } = shape;
  const isLonger = last && workMinutes > last.workMinutes;
  return { family, repeats, effortSec, restSec, pct: isLonger ? Math.min(pct, last.pct) : pct };
}

/** Of the biggest safe sets that fit `minutes`, the one ridden least recently. */
export function chooseSet(wish: SetWish, minutes: number, ability: Ability): IntervalSet | undefined {
  const isSafe = (rung: Rung): boolean => isRideable(setAt(rung, wish), ability);
  const recency = (rung: Rung): number =>
    wish.recentTitles.findLastIndex((title) => title.startsWith(rung.title));

  const fitting = ladderOf(wish.family).filter(
    (rung) => rung.workMinutes <= wish.workMinutes && rung.leastMinutes <= minutes,
  );
  const biggest = fitting.find(isSafe);
  if (!biggest) return undefined;
  const freshest = fitting
    .slice(fitting.indexOf(biggest))
    .filter((rung) => rung.workMinutes >= LEAST_SHARE_FOR_VARIETY * biggest.workMinutes)
    .sort((a, b) => recency(a) - recency(b))
    .find((rung) => rung === biggest || isSafe(rung));
  return freshest && setAt(freshest, wish);
}
