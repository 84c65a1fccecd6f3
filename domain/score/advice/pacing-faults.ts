// Effort that a ride spent in the wrong place.
import { clamp, maxBy, sumBy } from 'es-toolkit';

import { ROUNDING } from '../bands';
import { STEADY_FROM_PCT } from '../execution-score';
import { givingOut } from '../giving-out';
import type { JudgedInterval } from '../judged-interval';
import { meanOver, percent } from '../ride-review';
import {
  againstTarget,
  amount,
  type Evidence,
  isTooShortForHr,
  mainName,
  minutes,
  nameOf,
  type Passage,
  passageOf,
  tally,
  timeFact,
} from './evidence';
import type { Lesson } from './lesson';
import { ON_TIME_WITHIN, timeGap } from './work-faults';

/** A fault is worth a word once it touches this share of the riding in question. */
const PATTERN_FROM_SHARE = 0.25;
/** A ride has faded when its last third is under this share of its first, in itself and against the plan. */
const FADE = { toShare: 0.85, leastThirdSec: 600 };

function firstAndLast(evidence: Evidence): [Passage | null, Passage | null] {
  const efforts = evidence.efforts.filter((effort) => !isTooShortForHr(effort, evidence));
  if (efforts.length < 2 || efforts.length < evidence.efforts.length) return [null, null];
  return [passageOf(efforts[0].intervals), passageOf(efforts[efforts.length - 1].intervals)];
}

export function openedTooHard(evidence: Evidence): Lesson | null {
  const [first, last] = firstAndLast(evidence);
  const isLastMissed = evidence.efforts.at(-1)?.outcome === 'missed';
  if (first?.side !== 'over' || !(isLastMissed || last?.side === 'under')) return null;
  const cost =
    last?.side === 'under'
      ? `the last managed only ${amount(last.ridden, evidence)}`
      : `you ${tally(evidence)}`;
  return {
    kind: 'started_too_hard',
    summary: 'started too hard',
    facts: [`${againstTarget('the first effort', first, evidence)}, and ${cost}`],
    fix: `open at ${amount(first.midpoint, evidence)}`,
  };
}

export function setOffTooHard(evidence: Evidence): Lesson | null {
  const { intervals, traces, basis } = evidence;
  const { values, meanOf } = traces[basis];
  const thirdSec = 300 * Math.floor(values.length / 900);
  const [opening, closing] = [0, values.length - thirdSec].map((from) => {
    const secWithin = ({ startSec, sec }: JudgedInterval): number =>
      clamp(startSec + sec, from, from + thirdSec) - clamp(startSec, from, from + thirdSec);
    const planned = (valueOf: (interval: JudgedInterval) => number): number =>
      sumBy(intervals, (each) => valueOf(each) * secWithin(each)) / sumBy(intervals, secWithin);
    const ridden = meanOf(from, from + thirdSec) ?? NaN;
    const ceiling = planned(({ band, ridden: mean }) => Math.max(band.high, (band.isOpenAbove && mean) || 0));
    const [midpoint, { idle }] = [planned(({ band }) => band.midpoint), intervals[0].band];
    const effort = ridden - idle;
    return {
      ridden,
      midpoint,
      effort,
      share: effort / (midpoint - idle),
      isOver: ridden > ceiling + ROUNDING,
    };
  });
  const hasFaded =
    closing.share < FADE.toShare * opening.share && closing.effort < FADE.toShare * opening.effort;
  if (thirdSec < FADE.leastThirdSec || !opening.isOver || closing.isOver || !hasFaded) return null;

  const third = minutes(thirdSec);
  const [early, planned, late] = [opening.ridden, opening.midpoint, closing.ridden].map((value) =>
    amount(Math.round(value), evidence),
  );
  return {
    kind: 'started_too_hard',
    summary: 'started too hard',
    facts: [
      `the first ${third} averaged ${early} against ${planned} planned, and the last ${third} fell to ${late}`,
    ],
    fix: 'ride the start to plan',
  };
}

export function faded(evidence: Evidence): Lesson | null {
  const [first, last] = firstAndLast(evidence);
  if (first?.side !== 'in' || last?.side !== 'under') return null;
  return {
    kind: 'faded',
    summary: 'faded in the last effort',
    facts: [`you started well, but ${againstTarget('the last effort', last, evidence)}`],
    fix: `open at ${amount(first.low, evidence)}`,
  };
}

/** The next workout steps down after this, so the ride mustn't hear that there is nothing to correct. */
export function gaveOut(evidence: Evidence): Lesson | null {
  const fall = givingOut(evidence);
  const effort = fall && evidence.efforts.find(({ intervals }) => intervals.includes(fall.interval));
  if (!effort) return null;
  const name = nameOf(effort, evidence);
  const { low, high } = fall.interval.band;
  return {
    kind: 'faded',
    summary: `faded late in ${name}`,
    facts: [
      `late in ${name} your power fell to ${Math.round(fall.watts)} W, for a target of ${low}–${high} W`,
    ],
    fix: 'start low in the band',
  };
}

export function effortsTooHard(evidence: Evidence): Lesson | null {
  const tooHard = evidence.efforts.flatMap((effort) => {
    const passage = passageOf(effort.intervals);
    return passage?.side === 'over' ? { ...passage, name: nameOf(effort, evidence) } : [];
  });
  const worst = maxBy(tooHard, ({ ridden, high }) => ridden / high);
  if (!worst || tooHard.length < evidence.efforts.length * PATTERN_FROM_SHARE) return null;
  return {
    kind: 'effort_too_hard',
    summary: 'over target',
    facts: [againstTarget(worst.name, worst, evidence)],
    fix: `cap it at ${amount(worst.high, evidence)}`,
  };
}

export function easyTooHard(evidence: Evidence): Lesson | null {
  const { intervals, efforts, main } = evidence;
  const easy =
    efforts.length > 0 ? intervals.filter(({ band }) => ['recovery', 'steady'].includes(band.role)) : main;
  const over = easy.filter(({ verdict }) => verdict === 'over');
  const passage = passageOf(over);
  if (!passage || meanOver(easy, (each) => Number(over.includes(each))) < PATTERN_FROM_SHARE) return null;
  const name = over.length === easy.length ? 'the easy riding' : 'some of the easy riding';
  return {
    kind: 'easy_too_hard',
    summary: 'easy riding too hard',
    facts: [againstTarget(name, passage, evidence)],
    fix: `keep it under ${amount(passage.high, evidence)}`,
  };
}

/** Efforts missed after the easy riding was too hard were missed because of it. */
export function noRest(evidence: Evidence): Lesson | null {
  const lesson = evidence.figures.didTheWork || evidence.efforts.length === 0 ? null : easyTooHard(evidence);
  if (!lesson || !evidence.efforts.some(({ outcome }) => outcome === 'missed')) return null;
  return { ...lesson, summary: tally(evidence), facts: [`${lesson.facts[0]}, and you ${tally(evidence)}`] };
}

export function ranLong(evidence: Evidence): Lesson | null {
  if (evidence.durationSec <= evidence.plannedSec * (1 + ON_TIME_WITHIN)) return null;
  const summary = `${timeGap(evidence)} over`;
  return { kind: 'too_long', summary, facts: [timeFact(evidence)], fix: 'keep any extra time easy' };
}

export function uneven(evidence: Evidence): Lesson | null {
  const read = evidence.main.filter(({ ridden, riddenSec, sec }) => ridden !== null && riddenSec === sec);
  const main = passageOf(evidence.main);
  const inBandSec = sumBy(read, ({ inBandShare, sec }) => inBandShare * sec);
  const inBandPct = percent(inBandSec / sumBy(read, ({ sec }) => sec));
  if (main?.side !== 'in' || !(inBandPct < STEADY_FROM_PCT)) return null;
  return {
    kind: 'uneven',
    summary: 'unevenly paced',
    facts: [`the average was right, but only ${inBandPct}% of ${mainName(evidence)} stayed in the band`],
    fix: `sit closer to ${amount(main.midpoint, evidence)}`,
  };
}
