import {
  averageFact,
  easyPace,
  type Evidence,
  evidenceOf,
  heaviest,
  isRidden,
  minutes,
  nameOf,
  timeFact,
  worstOfPattern,
} from './evidence';
import { missedEfforts, type RideReview } from './ride-review';

/** Of the planned duration, either way. */
const ON_TIME_WITHIN = 0.15;
const STEADY_FROM_IN_BAND = 0.7;
/** A test that delivered less was abandoned, and says nothing of the rider's threshold. */
const HONEST_TEST_FROM = 0.8;

export type LessonKind =
  | 'lowTest'
  | 'stopped'
  | 'noSurge'
  | 'tooEasy'
  | 'tooShort'
  | 'dropout'
  | 'faded'
  | 'effortTooHard'
  | 'easyTooHard'
  | 'tooLong'
  | 'uneven'
  | 'beatTarget'
  | 'onTarget';

/** The one thing most worth saying about a ride. */
export interface Lesson {
  kind: LessonKind;
  summary: string;
  /** What was measured, as a sentence. */
  fact: string;
  /** The figure to ride to next time, with its unit. */
  aim: string;
}

/** From the gravest fault to the slightest. */
const CHECKS = [
  lowTest,
  leftOutEfforts,
  cutShort,
  lostSignal,
  faded,
  underTarget,
  effortTooHard,
  easyTooHard,
  ranLong,
  uneven,
  beatTarget,
];

export function lessonOf(review: RideReview): Lesson {
  const evidence = evidenceOf(review);
  return CHECKS.map((check) => check(evidence)).find((lesson) => lesson !== null) ?? onTarget(evidence);
}

function lowTest(evidence: Evidence): Lesson | null {
  const test = evidence.family === 'test' ? heaviest(evidence.main) : undefined;
  if (test?.verdict !== 'under' || test.delivered < HONEST_TEST_FROM) return null;
  const fact = averageFact(test, evidence);
  return { kind: 'lowTest', summary: 'tested under target', fact, aim: evidence.amount(test.ridden) };
}

function leftOutEfforts(evidence: Evidence): Lesson | null {
  const { efforts, amount } = evidence;
  const missed = missedEfforts(evidence);
  if (missed.length === 0) return null;
  const completed = efforts.filter(({ isCompleted }) => isCompleted).length;
  const summary =
    efforts.length === 1 ? 'fell short of the effort' : `completed ${completed} of ${efforts.length} efforts`;
  const [first] = missed;
  const told = (kind: LessonKind, detail: string, aim: number): Lesson => ({
    kind,
    summary,
    fact: `You ${summary}. ${detail}`,
    aim: amount(aim),
  });
  if (!isRidden(first) || first.verdict !== 'under' || !missed.every(isRidden)) {
    return told('stopped', timeFact(evidence), first.band.low);
  }
  return first.isTooShortForHr
    ? told('noSurge', `${nameOf(first, evidence)} barely showed in your heart rate.`, first.ridden)
    : told('tooEasy', averageFact(first, evidence), first.band.low);
}

function cutShort(evidence: Evidence): Lesson | null {
  const shortSec = evidence.plannedSec - evidence.durationSec;
  if (shortSec <= evidence.plannedSec * ON_TIME_WITHIN) return null;
  const aim = `${minutes(shortSec)} at ${easyPace(evidence)}`;
  return { kind: 'tooShort', summary: `${minutes(shortSec)} short`, fact: timeFact(evidence), aim };
}

function lostSignal({ efforts, amount }: Evidence): Lesson | null {
  const lost = efforts.find(({ isDropout }) => isDropout);
  if (!lost) return null;
  const fact = `Your sensor recorded nothing in effort ${efforts.indexOf(lost) + 1}, so the score leaves it out.`;
  return { kind: 'dropout', summary: 'the sensor dropped out', fact, aim: amount(lost.band.midpoint) };
}

function faded({ efforts, main, amount }: Evidence): Lesson | null {
  if (efforts.length === 0 || main.length < 2) return null;
  const [first, last] = [main[0], main[main.length - 1]];
  if (first.verdict === 'under' || last.verdict !== 'under') return null;
  const fact = `The last effort slipped to ${amount(last.ridden)}, under the ${amount(last.band.low)} where its band starts.`;
  return { kind: 'faded', summary: 'faded in the last effort', fact, aim: amount(first.band.low) };
}

function underTarget(evidence: Evidence): Lesson | null {
  const worst = worstOfPattern(evidence, ({ verdict }) => verdict === 'under');
  if (!worst || evidence.family === 'recovery') return null;
  const fact = averageFact(worst, evidence);
  return { kind: 'tooEasy', summary: 'under target', fact, aim: evidence.amount(worst.band.low) };
}

function effortTooHard(evidence: Evidence): Lesson | null {
  const worst = worstOfPattern(evidence, ({ band, verdict }) => band.isWork && verdict === 'over');
  if (!worst) return null;
  const fact = averageFact(worst, evidence);
  return { kind: 'effortTooHard', summary: 'over target', fact, aim: evidence.amount(worst.band.high) };
}

function easyTooHard(evidence: Evidence): Lesson | null {
  const worst = heaviest(evidence.measured.filter(({ band, verdict }) => !band.isWork && verdict === 'over'));
  if (!worst) return null;
  const fact = averageFact(worst, evidence);
  return {
    kind: 'easyTooHard',
    summary: 'easy riding too hard',
    fact,
    aim: evidence.amount(worst.band.high),
  };
}

function ranLong(evidence: Evidence): Lesson | null {
  const extraSec = evidence.durationSec - evidence.plannedSec;
  if (extraSec <= evidence.plannedSec * ON_TIME_WITHIN) return null;
  const summary = `${minutes(extraSec)} over`;
  return { kind: 'tooLong', summary, fact: timeFact(evidence), aim: easyPace(evidence) };
}

function uneven(evidence: Evidence): Lesson | null {
  const worst = worstOfPattern(
    evidence,
    (each) => each.verdict === 'in' && each.inBandShare < STEADY_FROM_IN_BAND,
  );
  if (!worst) return null;
  const fact = `${nameOf(worst, evidence)} was right on average, but only ${Math.round(100 * worst.inBandShare)}% of it was in the band.`;
  return { kind: 'uneven', summary: 'unevenly paced', fact, aim: evidence.amount(worst.band.midpoint) };
}

function beatTarget(evidence: Evidence): Lesson | null {
  const beaten = evidence.main.filter(({ band, ridden }) => band.isOpenAbove && ridden > band.high);
  const best = heaviest(beaten.sort((a, b) => b.ridden - a.ridden));
  if (!best) return null;
  const aim = evidence.amount(best.ridden);
  const fact = `${nameOf(best, evidence)} beat its target at ${aim}.`;
  return { kind: 'beatTarget', summary: 'beat the target', fact, aim };
}

function onTarget(evidence: Evidence): Lesson {
  const { efforts, main, amount } = evidence;
  const summary = efforts.length > 0 ? 'every effort completed' : 'kept it easy';
  const key = heaviest(main.filter(({ verdict }) => verdict === 'in'));
  const facts = [
    efforts.length > 1 ? `You completed ${efforts.length} of ${efforts.length} efforts.` : timeFact(evidence),
    ...(key ? [averageFact(key, evidence)] : []),
  ];
  const aim = key ? amount(key.band.midpoint) : `an easy pace of ${easyPace(evidence)}`;
  return { kind: 'onTarget', summary, fact: facts.join(' '), aim };
}
