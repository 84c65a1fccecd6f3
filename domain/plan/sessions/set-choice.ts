import { memoize } from 'es-toolkit';

import { sumOf } from '@/domain/numbers';
import type { Level } from '@/domain/rider';

import { mainStep, workSec } from '../intensity';
import { afterOneRaise } from '../safety/raise';
import { sessionFaults } from '../safety/session-rules';
import { isWork, stepMidpoint } from '../targets';
import type { Calibration } from '../workout';
import { INTERVAL_FAMILIES, type IntervalFamily, type SetShape } from './interval-families';
import { intervalSession, type IntervalSet, leastMinutesFor } from './interval-session';
import type { Session } from './steps';

/** What a session asks of the rider. */
export interface Demand {
  workMinutes: number;
  /** The main effort's % of FTP. */
  pct: number;
  /** Over all the work, surges included. */
  meanPct: number;
}

/** The most that a set may demand. */
export interface SetWish extends Pick<Demand, 'workMinutes' | 'pct'> {
  family: IntervalFamily;
  /** The set to keep, for as long as it fits and is safe. */
  kept?: IntervalSet;
  mostEffortSec?: number;
  /** The family's previous session. */
  last?: Demand;
  /** The sessions that this one progresses from. */
  follows?: Demand[];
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

interface Assessment {
  demand: Demand;
  isSafe: boolean;
}

/** For the sake of variety, a set may hold this share of the biggest one possible. */
const LEAST_SHARE_FOR_VARIETY = 0.8;
/** A set with less than this share of the last one's work has been cut short, and is no step up in intensity. */
const LEAST_SHARE_FOR_HARDER = 0.8;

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

export function demandOf({ steps }: Session): Demand {
  const sec = workSec(steps);
  return {
    workMinutes: sec / 60,
    pct: stepMidpoint(mainStep(steps)),
    meanPct: sumOf(steps.filter(isWork), (step) => step.sec * stepMidpoint(step)) / sec,
  };
}

/** A season asks about the same few sets thousands of times, so each rider's answers are kept while they are planned. */
const assessments = new WeakMap<Ability, Map<string, Assessment>>();

function assess(set: IntervalSet, ability: Ability): Assessment {
  const known = assessments.get(ability) ?? new Map<string, Assessment>();
  const key = `${set.family} ${set.repeats} ${set.effortSec} ${set.restSec} ${set.pct}`;
  const earlier = known.get(key);
  if (earlier) return earlier;

  const session = intervalSession(set, 0);
  const faults = sessionFaults(session, ability.level, afterOneRaise(ability.calibration));
  const assessment = { demand: demandOf(session), isSafe: faults.length === 0 };
  assessments.set(ability, known.set(key, assessment));
  return assessment;
}

/** The length of ride that gives the wish all of its work. */
export function minutesWanted({ family, workMinutes }: SetWish): number {
  return ladderOf(family).find((rung) => rung.workMinutes <= workMinutes)?.leastMinutes ?? 0;
}

/** The target rises one step at a time, and only in a session of about the last one's length. */
function pctFor({ workMinutes }: Rung, { family, pct, last }: SetWish): number {
  if (!last) return pct;
  const share = workMinutes / last.workMinutes;
  const nextPct = INTERVAL_FAMILIES[family].pcts.find((step) => step > last.pct) ?? last.pct;
  return Math.min(pct, share >= LEAST_SHARE_FOR_HARDER && share <= 1 ? nextPct : last.pct);
}

function setAt(rung: Rung, wish: SetWish): IntervalSet {
  const { repeats, effortSec, restSec } = rung.shape;
  return { family: wish.family, repeats, effortSec, restSec, pct: pctFor(rung, wish) };
}

/** Safe, and a fair next step: longer or harder than what it follows, but not both. */
function suits(rung: Rung, wish: SetWish, ability: Ability): boolean {
  const { mostEffortSec = Infinity, follows = [] } = wish;
  if (rung.shape.effortSec > mostEffortSec) return false;
  const { demand, isSafe } = assess(setAt(rung, wish), ability);
  return (
    isSafe &&
    follows.every(
      ({ workMinutes, meanPct }) => demand.workMinutes <= workMinutes || demand.meanPct <= meanPct,
    )
  );
}

/** Of the biggest suitable sets that fit `minutes`, the one ridden least recently. */
export function chooseSet(wish: SetWish, minutes: number, ability: Ability): IntervalSet | undefined {
  const { kept, recentTitles } = wish;
  if (kept && leastMinutesFor(kept) <= minutes && assess(kept, ability).isSafe) return kept;

  const fitting = ladderOf(wish.family).filter(
    (rung) => rung.workMinutes <= wish.workMinutes && rung.leastMinutes <= minutes,
  );
  const biggest = fitting.find((rung) => suits(rung, wish, ability));
  if (!biggest) return undefined;
  const freshest = fitting
    .slice(fitting.indexOf(biggest))
    .filter((rung) => rung.workMinutes >= LEAST_SHARE_FOR_VARIETY * biggest.workMinutes)
    .sort((a, b) => recentTitles.lastIndexOf(a.title) - recentTitles.lastIndexOf(b.title))
    .find((rung) => rung === biggest || suits(rung, wish, ability));
  return freshest && setAt(freshest, wish);
}
