import { sortBy, upperFirst } from 'es-toolkit';

import { daysBetween, type LocalDate } from '@/domain/calendar';
import type { PersonaId } from '@/domain/rider';

import type { Advice, ScoreFigures } from '../execution-score';
import type { RideReview } from '../ride-review';
import { confirms } from '../test-result';
import { amount, dayOf, type Evidence, isTooShortForHr, type PastRide } from './evidence';
import { unusualHeartRate } from './heart-rate';
import type { Lesson, LessonKind, Voice } from './lesson';
import {
  easyTooHard,
  effortsTooHard,
  faded,
  gaveOut,
  noRest,
  openedTooHard,
  ranLong,
  setOffTooHard,
  uneven,
} from './pacing-faults';
import { praise } from './praise';
import { ANALYST } from './voices/analyst';
import { PURIST } from './voices/purist';
import { SPARK } from './voices/spark';
import {
  cutShort,
  lostSignal,
  lowInBand,
  shortWarmUp,
  stopped,
  underTarget,
  weakEfforts,
} from './work-faults';

/** No sentence is said twice within this many days. */
export const FRESH_FOR_DAYS = 14;

const VOICES: Record<PersonaId, Voice> = { data: ANALYST, polarized: PURIST, motivational: SPARK };
const NO_FAULT: LessonKind[] = ['tested', 'hard_done', 'long_done', 'openers_done', 'easy_done'];
const SHORTFALLS: LessonKind[] = ['too_weak', 'faded'];
const AS_BEFORE = ', the same pattern as on ';
const SLOW_HEART = [
  'heart rate is too slow to measure efforts this short, so ride them by feel.',
  'efforts this short end before heart rate catches up, so go by feel.',
  "heart rate can't say how hard such short efforts were, so let feel be your guide.",
  'go by feel in efforts this short, since heart rate lags too far behind them.',
  'feel is the better judge of efforts this short, because heart rate arrives late.',
  'short efforts outrun heart rate, so trust how they feel.',
];

/** In the order in which a coach would bring them up. */
const CHECKS = [
  tested,
  openedTooHard,
  setOffTooHard,
  stopped,
  noRest,
  weakEfforts,
  lostSignal,
  faded,
  underTarget,
  effortsTooHard,
  easyTooHard,
  gaveOut,
  unusualHeartRate,
  lowInBand,
  shortWarmUp,
  cutShort,
  ranLong,
  uneven,
];

/** What the coach remembers as they look at a ride. */
export interface Memory {
  date: LocalDate;
  /** The rider's other scored rides, newest first. They include later ones, when this one arrives late. */
  rides: PastRide[];
}

function tested(evidence: Evidence): Lesson | null {
  const result = evidence.figures.testResult;
  if (!result) return null;
  const { ftpW, thresholdHr } = evidence.workout.calibration;
  const [name, before] = result.kind === 'ftp' ? ['an FTP', ftpW] : ['a threshold heart rate', thresholdHr];
  const [value, gain] = [amount(result.value, evidence), result.value - Number(before)];
  const change = confirms(result, before)
    ? 'which confirms'
    : `${amount(Math.abs(gain), evidence)} ${gain > 0 ? 'above' : 'below'}`;
  return {
    kind: 'tested',
    summary: `tested at ${value}`,
    facts: [`the test gives you ${name} of ${value}, ${change} the one you came in with`],
    fix: `train to ${value}`,
  };
}

export function sentencesOf(text: string): string[] {
  return text.split(/(?<=[.!?]) /).map(upperFirst);
}

/** A sentence less its figures and dates, which is what a rider notices coming round again. */
function shapeOf(sentence: string): string {
  return sentence.replaceAll(/\d+( [A-Z][a-z]+)?/g, '#');
}

/** Of the texts with no sentence in `heard`, the one whose like came longest ago in `remembered`, newest first. */
function freshest(texts: string[], heard: string[], remembered: string[]): string | undefined {
  const shapes = remembered.map(shapeOf).reverse();
  const unheard = texts.map(sentencesOf).filter((text) => !text.some((sentence) => heard.includes(sentence)));
  const lastHeard = (text: string[]): number => shapes.lastIndexOf(shapeOf(text[0]));
  return sortBy(unheard, [lastHeard]).at(0)?.join(' ');
}

/** It may cite a ride that has since been deleted, unlinked or scored differently. Advice with no lesson cites none. */
function isStillTrue({ lesson, feedback }: Advice, { kind, facts }: Lesson, echo: string): boolean {
  const says = (words: string): boolean => feedback.toLowerCase().includes(words.toLowerCase());
  return (
    !lesson || (lesson === kind && says(AS_BEFORE) === !!echo && facts.some((fact) => says(fact + echo)))
  );
}

/** One measured fact, then what to do about it in the coach's own words. `given` stands while its fact is true. */
export function advise(
  review: RideReview,
  figures: ScoreFigures,
  { personaId, memory, given }: { personaId: PersonaId; memory?: Memory; given?: Advice | null },
): Advice {
  const { date = '', rides = [] } = memory ?? {};
  const earlier = rides.filter((ride) => ride.date < date);
  const recent = rides.filter((ride) => Math.abs(daysBetween(ride.date, date)) <= FRESH_FOR_DAYS);
  const [heard, remembered] = [recent, rides].map((past) =>
    past.flatMap(({ score }) => sentencesOf(score.feedback)),
  );

  const evidence = {
    ...review,
    figures,
    alike: earlier.filter(({ family }) => family === review.workout.family),
  };
  const lesson =
    CHECKS.reduce<Lesson | null>((found, check) => found ?? check(evidence), null) ?? praise(evidence);
  const { kind, summary, facts, fix } = lesson;

  const relapse = recent.find(
    (ride) => ride.date < date && ride.score.lesson === kind && !NO_FAULT.includes(kind),
  );
  const echo = relapse ? AS_BEFORE + dayOf(relapse.date) : '';
  if (given && isStillTrue(given, lesson, echo)) return given;

  const voice = VOICES[personaId];
  const say = (lines: string[]): string | undefined =>
    freshest(
      lines.map((line) => line.replace('{fix}', fix)),
      heard,
      remembered,
    );
  const fact = say(facts.map((each) => `${each}${echo}.`));
  const isStillTooWeak =
    SHORTFALLS.includes(kind) && figures.effortsPlanned > 0 && relapse?.score.effortsPlanned;
  const advice = say(isStillTooWeak ? voice.stillTooWeak : voice[kind]) ?? say(voice.spare);
  const caveat = review.efforts.some((effort) => isTooShortForHr(effort, review))
    ? say(SLOW_HEART)
    : undefined;

  // When all else has been heard, the ride's own date makes the sentence new.
  const dated = (ending: string): string => `On ${dayOf(date)} ${facts[0]}${echo}${ending}`;
  const said = advice ? [fact ?? dated('.'), advice] : [dated(voice.runOn.replace('{fix}', fix))];
  return { personaId, lesson: kind, summary, feedback: [...said, caveat].filter(Boolean).join(' ') };
}
