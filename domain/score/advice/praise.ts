// What a ride with nothing to correct earned, or how it compares with the last like it.
import { maxBy, sumBy } from 'es-toolkit';

import { meanDuring } from '../ride-review';
import {
  againstTarget,
  amount,
  dayOf,
  type Evidence,
  isTooShortForHr,
  mainName,
  minutes,
  nameOf,
  passageOf,
} from './evidence';
import { atSameWatts, settledHr, wattsAndBeats } from './heart-rate';
import type { Lesson, LessonKind } from './lesson';

/** The least that counts as a change. */
const CHANGE = { bpm: 3, watts: 3, points: 3, minutes: 2 };
const NO_DRIFT_UP_TO_BPM = 4;
const MOST_LISTED_EFFORTS = 4;
const EVEN_WITHIN = 0.03;
const DRIFT_SHOWS_FROM_SEC = 1800;
const LONG_FROM_SEC = 2.5 * 3600;

type Fact = string | null;

function comeback({ alike: [last], efforts }: Evidence): Fact {
  if (!last || efforts.length < 2 || last.score.effortsCompleted === last.score.effortsPlanned) return null;
  const { effortsCompleted, effortsPlanned } = last.score;
  const before = effortsCompleted > 0 ? `${effortsCompleted} of ${effortsPlanned}` : 'falling short';
  return `you completed ${allOf(efforts.length)}, after ${before} on ${dayOf(last.date)}`;
}

function bestSprint(evidence: Evidence): Fact {
  const allOut = evidence.main.filter(({ band }) => band.isOpenAbove);
  const best = maxBy(allOut, ({ ridden }) => ridden ?? 0);
  if (evidence.basis !== 'power' || !best?.band.effort || best.verdict !== 'in') return null;
  const name = nameOf(evidence.efforts[best.band.effort - 1], evidence);
  return `your strongest burst came in ${name}, with ${Math.round(Number(best.ridden))} W`;
}

function fewerBeats(evidence: Evidence): Fact {
  const [hr, [last]] = [settledHr(evidence), atSameWatts(evidence)];
  if (hr === null || !last || last.hr - hr < CHANGE.bpm) return null;
  return `${wattsAndBeats(evidence)}, ${last.hr - hr} bpm lower than much the same power cost you on ${dayOf(last.date)}`;
}

function moreWork(evidence: Evidence): Fact {
  const { alike, figures, efforts, workout } = evidence;
  const [sec, before] = [Number(figures.effortSec), alike[0]?.score];
  if (!before?.effortSec || before.effortsPlanned > 0 !== efforts.length > 0) return null;
  const gainMin = Math.round(sec / 60) - Math.round(before.effortSec / 60);
  const gain = `${gainMin} min more than on ${dayOf(alike[0].date)}`;
  if (gainMin < CHANGE.minutes || hasSprints(evidence)) return null;
  if (efforts.length > 0) return `the work ran to ${minutes(sec)}, ${gain}`;
  return workout.family === 'long_ride' ? `the steady riding ran to ${minutes(sec)}, ${gain}` : null;
}

function moreWatts(evidence: Evidence): Fact {
  const { alike, figures, efforts } = evidence;
  const [watts, before] = [figures.effortWatts, alike[0]?.score.effortWatts];
  if (efforts.length === 0 || hasSprints(evidence)) return null;
  if (!watts || !before || watts - before < CHANGE.watts) return null;
  return `${mainName(evidence)} averaged ${watts} W, ${watts - before} W more than on ${dayOf(alike[0].date)}`;
}

function steadyHeartInEfforts(evidence: Evidence): Fact {
  const { efforts, traces, workout } = evidence;
  if (settledHr(evidence) === null || efforts.length < 2 || efforts.length > MOST_LISTED_EFFORTS) return null;
  const rates = efforts.map(({ intervals }) => meanDuring(intervals, traces.hr) ?? NaN);
  const isSteady = Math.max(...rates) - Math.min(...rates) <= NO_DRIFT_UP_TO_BPM;
  if (!isSteady || Math.max(...rates) >= (workout.calibration.thresholdHr ?? 0)) return null;
  const listed = `${rates.slice(0, -1).join(', ')} and ${rates.at(-1)}`;
  return `your heart rate barely drifted, averaging ${new Set(rates).size > 1 ? listed : rates[0]} bpm over the efforts`;
}

function steadyHeartThroughout(evidence: Evidence): Fact {
  const { efforts, main, traces } = evidence;
  const sec = sumBy(main, ({ riddenSec }) => riddenSec);
  if (settledHr(evidence) === null || efforts.length > 0 || sec < DRIFT_SHOWS_FROM_SEC) return null;
  const halfSec = Math.floor(sec / 2);
  const [first, second] = [main[0].startSec, main[0].startSec + halfSec].map((from) => ({
    hr: Math.round(traces.hr.meanOf(from, from + halfSec) ?? NaN),
    watts: traces.power.meanOf(from, from + halfSec) ?? NaN,
  }));
  const isSteady =
    Math.abs(second.hr - first.hr) <= NO_DRIFT_UP_TO_BPM &&
    Math.abs(second.watts / first.watts - 1) <= EVEN_WITHIN;
  return isSteady
    ? `at an even pace your heart rate barely drifted, with ${first.hr} bpm in the first half and ${second.hr} in the second`
    : null;
}

function evenEfforts({ efforts, basis }: Evidence): Fact {
  const watts = efforts.map(({ intervals }) => passageOf(intervals)?.ridden ?? NaN);
  const spread = Math.max(1, Math.max(...watts) - Math.min(...watts));
  const isEven = basis === 'power' && efforts.length > 1 && spread <= EVEN_WITHIN * watts[0];
  return isEven ? `you kept ${allOf(efforts.length)} within ${spread} W of each other` : null;
}

function betterScore({ alike: [last], points }: Evidence): Fact {
  if (!last || points.total - last.score.total < CHANGE.points) return null;
  return `you scored ${points.total}, up from ${last.score.total} on ${dayOf(last.date)}`;
}

function earned(evidence: Evidence): Fact {
  const { efforts, main, figures, durationSec } = evidence;
  if (efforts.length > 1 && efforts.every((effort) => isTooShortForHr(effort, evidence))) {
    return `${allOf(efforts.length)} showed in your heart rate`;
  }
  const passage = passageOf(main);
  if (!passage || hasSprints(evidence)) return null;
  const pace = amount(passage.ridden, evidence);
  return efforts.length > 0
    ? `you banked ${minutes(Number(figures.effortSec))} of work at ${pace}`
    : `that was ${minutes(durationSec)} of easy riding, cruising at ${pace}`;
}

function onTarget(evidence: Evidence): Fact {
  const main = passageOf(evidence.main);
  const isInside = main && main.ridden >= main.low && main.ridden <= main.high;
  return isInside ? againstTarget(mainName(evidence), main, evidence) : null;
}

function timeInBand({ points }: Evidence): Fact {
  return `you were in the band for ${points.zones}% of the planned time`;
}

/** Minutes and averages say little of sprints. */
function hasSprints({ workout }: Evidence): boolean {
  return workout.steps.some(({ allOutSec }) => allOutSec);
}

function allOf(efforts: number): string {
  return efforts === 2 ? 'both efforts' : `all ${efforts} efforts`;
}

const FACTS = [
  comeback,
  bestSprint,
  fewerBeats,
  moreWork,
  moreWatts,
  betterScore,
  steadyHeartInEfforts,
  earned,
  steadyHeartThroughout,
  evenEfforts,
  onTarget,
  timeInBand,
];

export function praise(evidence: Evidence): Lesson {
  const facts = FACTS.flatMap((factOf) => factOf(evidence) ?? []);
  const hasEfforts = evidence.efforts.length > 0;
  const summary = hasEfforts ? 'every effort completed' : 'kept it easy';
  const fix = hasEfforts ? 'keep to the same pacing' : 'keep your easy days just like this';
  return { kind: kindOf(evidence), summary, facts, fix };
}

function kindOf({ workout, plannedSec, efforts }: Evidence): LessonKind {
  if (workout.family === 'openers') return 'openers_done';
  if (efforts.length > 0) return 'hard_done';
  return plannedSec >= LONG_FROM_SEC ? 'long_done' : 'easy_done';
}
