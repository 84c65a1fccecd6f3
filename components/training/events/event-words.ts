import { EVENT_TYPE_NAMES } from '@/components/rider-forms/wording';
import type { EventSummary } from '@/contract/events';
import { daysBetween, type LocalDate } from '@/domain/calendar';
import type { Fuel } from '@/domain/events/fuel';
import type { PaceTarget } from '@/domain/events/pacing';
import { HEART_RATE_SETTLES_SEC } from '@/domain/plan/feel';
import type { RaceFormat, Units } from '@/domain/rider';
import { formatDateFrom } from '@/lib/format/dates';
import { formatEffort } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { DISTANCE_UNITS, lengthIn, type Measure } from '@/lib/format/units';

export const RACE_FORMAT_NAMES: Record<RaceFormat, string> = {
  road: 'Road race',
  criterium: 'Criterium',
  time_trial: 'Time trial',
  hill_climb: 'Hill climb',
};

const ADVICE = {
  gran_fondo: 'Ride the first climb easier than you want to.',
  sportive: 'Start easier than feels right, and enjoy the day.',
  race: 'Warm up well, and save your hardest effort for when it counts.',
  road: 'Stay sheltered near the front, and save your hardest effort for when it counts.',
  criterium: 'Warm up well, start near the front, and carry your speed through the corners.',
  time_trial: 'Warm up well, and hold back for the first five minutes.',
  hill_climb: 'Warm up well, start a little under your target, and empty the tank at the top.',
};

/** By how much the rider can say, which needs no sensor. */
const TALK_TEST = [
  { upToPct: 75, figure: 'Steady', detail: 'You can chat' },
  { upToPct: 88, figure: 'Brisk', detail: 'Short sentences' },
  { upToPct: 100, figure: 'Hard', detail: 'A few words' },
];
const ABOVE_THRESHOLD = { figure: 'Very hard', detail: 'No talking' };
export const TIMED_TO_THE_SECOND_UNDER_SEC = 600;

export function eventKindName({ type, raceFormat }: EventSummary): string {
  return raceFormat ? RACE_FORMAT_NAMES[raceFormat] : EVENT_TYPE_NAMES[type];
}

export function eventAdvice({ type, raceFormat }: EventSummary): string {
  return ADVICE[raceFormat ?? type];
}

/** "Sun 27 Jun · in 68 days". */
export function formatEventDate(date: LocalDate, today: LocalDate): string {
  const days = daysBetween(today, date);
  return joinFacts(
    formatDateFrom(today, date, 'shortWithWeekday'),
    days >= 0 && (['today', 'tomorrow'][days] ?? `in ${days} days`),
  );
}

/** "4 min 32 s", "50 min" or "8h 14m". */
export function formatEventTime(sec: number): string {
  return formatEffort(sec < TIMED_TO_THE_SECOND_UNDER_SEC ? sec : Math.round(sec / 60) * 60);
}

export function courseLength(units: Units, metres: number): Measure {
  return { value: String(lengthIn(DISTANCE_UNITS[units], metres)), unit: DISTANCE_UNITS[units].unit };
}

/** "60 g", or "60–80 g" where practice allows more. */
export function formatCarbs({ carbsG, practisedCarbsG }: Fuel): string {
  return practisedCarbsG > carbsG ? `${carbsG}–${practisedCarbsG} g` : `${carbsG} g`;
}

/** In watts, or in beats where heart rate can follow an effort of `sec`, or else by feel. */
export function describePace(
  { pct, watts, bpm }: PaceTarget,
  sec: number,
  isByFeel: boolean,
): { figure: string; detail: string } {
  const feel = TALK_TEST.find(({ upToPct }) => pct <= upToPct);
  if (isByFeel) return feel ?? ABOVE_THRESHOLD;
  const beats = bpm && feel && sec >= HEART_RATE_SETTLES_SEC ? `${bpm} bpm` : null;
  if (watts) return { figure: `${watts} W`, detail: beats ?? `${pct}% FTP` };
  const { figure, detail } = feel ?? ABOVE_THRESHOLD;
  return { figure: beats ?? figure, detail };
}
