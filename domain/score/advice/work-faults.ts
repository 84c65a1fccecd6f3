// Work that a ride left out.
import { sumBy } from 'es-toolkit';

import { FULL_WORK } from '../execution-score';
import { completedCount, type JudgedEffort } from '../ride-review';
import {
  againstTarget,
  amount,
  type Evidence,
  isTooShortForHr,
  mainName,
  minutes,
  nameOf,
  passageOf,
  tally,
  timeFact,
} from './evidence';
import type { Lesson } from './lesson';

/** Of the planned duration, either way. */
export const ON_TIME_WITHIN = 0.15;
const SHORT_WARM_UP_SHARE = 0.5;

function isRiddenThrough({ intervals }: JudgedEffort): boolean {
  return intervals.every(({ riddenSec, sec }) => riddenSec === sec);
}

export function stopped(evidence: Evidence): Lesson | null {
  const { efforts, main } = evidence;
  const last = efforts.at(-1);
  if (last?.outcome !== 'missed' || isRiddenThrough(last)) return null;

  const ridden = passageOf(main);
  const tried = efforts.filter(({ intervals }) => passageOf(intervals)).length;
  const fix =
    isTooShortForHr(last, evidence) || last.intervals.some(({ band }) => band.isOpenAbove)
      ? 'see it through to the end'
      : `stay at ${amount(ridden?.low ?? main[0].band.low, evidence)} and see it through`;
  if (ridden?.side !== 'under' || completedCount(evidence) === tried || efforts.length === 1) {
    const facts = [`you ${tally(evidence)}, and ${timeFact(evidence)}`];
    return { kind: 'stopped', summary: tally(evidence), facts, fix };
  }
  const some = tried === 1 ? 'the first effort' : `the first ${tried} efforts`;
  const name = tried === efforts.length ? 'your efforts' : some;
  const facts = [`${againstTarget(name, ridden, evidence)}, and then you stopped`];
  return { kind: 'stopped', summary: 'under target, then stopped', facts, fix };
}

export function weakEfforts(evidence: Evidence): Lesson | null {
  const missed = evidence.efforts.find(({ outcome }) => outcome === 'missed');
  if (!missed) return null;
  const whole = passageOf(missed.intervals);
  const weak =
    whole?.side === 'under'
      ? whole
      : passageOf(missed.intervals.filter(({ verdict }) => verdict === 'under'));
  if (!weak) return null;

  const [summary, name] = [tally(evidence), nameOf(missed, evidence)];
  if (isTooShortForHr(missed, evidence)) {
    const facts = [`you ${summary}: ${name} barely showed in your heart rate, at ${weak.ridden} bpm`];
    return { kind: 'no_surge', summary, facts, fix: 'commit to each effort from the first pedal stroke' };
  }
  const shortfall = againstTarget(weak === whole ? name : `part of ${name}`, weak, evidence);
  const facts = [evidence.efforts.length > 1 ? `you ${summary}: ${shortfall}` : shortfall];
  const { didTheWork, workDelivered } = evidence.figures;
  const kind = didTheWork && Number(workDelivered) >= FULL_WORK ? 'uneven' : 'too_weak';
  return { kind, summary, facts, fix: `hold at least ${amount(weak.low, evidence)}` };
}

export function lostSignal(evidence: Evidence): Lesson | null {
  const lost = evidence.efforts.find(({ outcome }) => outcome === 'unrecorded');
  if (!lost) return null;
  const sensor = evidence.basis === 'power' ? 'power meter' : 'heart-rate strap';
  return {
    kind: 'dropout',
    summary: 'the sensor dropped out',
    facts: [`your ${sensor} recorded nothing in ${nameOf(lost, evidence)}, so the score leaves it out`],
    fix: 'check its battery before you ride',
  };
}

export function underTarget(evidence: Evidence): Lesson | null {
  const main = passageOf(evidence.main);
  if (main?.side !== 'under' || evidence.workout.family === 'recovery') return null;
  if (evidence.main.some(({ band }) => band.surgeHr !== null)) return null;
  const facts = [againstTarget(mainName(evidence), main, evidence)];
  return {
    kind: 'too_weak',
    summary: 'under target',
    facts,
    fix: `hold at least ${amount(main.low, evidence)}`,
  };
}

/** Such a ride raises no level, so it mustn't hear that there is nothing to correct. */
export function lowInBand(evidence: Evidence): Lesson | null {
  const main = passageOf(evidence.main);
  if (evidence.basis !== 'power' || (evidence.figures.workDelivered ?? 1) >= FULL_WORK) return null;
  if (main?.side !== 'in' || main.isOpenAbove || main.ridden > (main.low + main.midpoint) / 2) return null;
  return {
    kind: 'low_in_band',
    summary: 'low in the band',
    facts: [againstTarget(mainName(evidence), main, evidence)],
    fix: `aim for ${amount(main.midpoint, evidence)}`,
  };
}

export function shortWarmUp({ efforts, intervals, main }: Evidence): Lesson | null {
  const warmUpSec = sumBy(intervals, ({ band }) => (band.role === 'warm_up' ? band.sec : 0));
  if (efforts.length === 0 || main[0].startSec >= warmUpSec * SHORT_WARM_UP_SHARE) return null;
  return {
    kind: 'short_warm_up',
    summary: 'a short warm-up',
    facts: [`you did the work, but began it ${minutes(main[0].startSec)} into the ride`],
    fix: `warm up for the full ${minutes(warmUpSec)}`,
  };
}

export function cutShort(evidence: Evidence): Lesson | null {
  const { plannedSec, durationSec } = evidence;
  if (durationSec >= plannedSec * (1 - ON_TIME_WITHIN)) return null;
  const gap = timeGap(evidence);
  return {
    kind: 'too_short',
    summary: `${gap} short`,
    facts: [timeFact(evidence)],
    fix: `find the other ${gap}`,
  };
}

/** Between the two rounded times, so that the figures shown add up. */
export function timeGap({ plannedSec, durationSec }: Evidence): string {
  return `${Math.abs(Math.round(plannedSec / 60) - Math.round(durationSec / 60))} min`;
}
