import { clamp } from '@/domain/numbers';
import type { Level } from '@/domain/rider';

import type { PlanBrief } from '../coach';
import { estimateMinutes } from '../estimates';
import { secondsAt, workSec } from '../intensity';
import { LEVEL_LIMITS } from '../level-limits';
import { isIntervalFamily } from '../sessions/interval-families';
import type { Recipe } from '../sessions/recipe';
import { PATTERN_COUNT, turnOf } from '../sessions/steady-rides';
import { toFives } from '../sessions/steps';
import { basisFor } from '../targets';
import { buildsToDistance } from './aim';
import { accustomedMinutes, type Stint } from './ledger';
import type { PlanDay } from './plan-days';
import { MOST_MINUTES_WITH_A_SET, type Ride } from './ride';
import { BIG_DAY_MINUTES, usableMinutes } from './routine';

/** The long ride starts at a share of the longest day, a little below the share of the week already in use. */
const FIRST = {
  belowUse: 0.08,
  leastShare: 0.6,
  mostShare: 0.9,
  leastMinutes: 60,
  ofAccustomedWeek: 0.4,
} as const;
const FIRST_AT_MOST: Record<Level, number> = {
  beginner: 105,
  intermediate: 165,
  advanced: 210,
  competitive: 240,
};
/** The longest ride of all falls in this span before the end, or a week earlier when that is a recovery week. */
const PEAK_DAYS_OUT = { from: 21, to: 15 } as const;
/** How much of the way to the longest day the other long rides may go, as the season progresses. */
const MOST_GROWTH = { atFirst: 0.65, added: 0.3, afterPeak: 0.4 } as const;

const ALL_DAY_MINUTES = 360;
const VARIETY_DAYS = 21;
const SHARE_OF_SPARE_TEMPO = 0.7;
/** A ride lowers the next morning's form by about 1 for each 8 TSS above CTL. This leaves some room. */
const TSS_PER_POINT_OF_FORM = 7;

export function isPeakLongDay(brief: PlanBrief, { isLongDay, daysToEnd, week }: PlanDay): boolean {
  const isBeforeRecovery = week.weekInBlock === week.blockWeeks - 2;
  const earliest = PEAK_DAYS_OUT.from + (isBeforeRecovery ? 7 : 0);
  return isLongDay && buildsToDistance(brief.goal) && daysToEnd <= earliest && daysToEnd >= PEAK_DAYS_OUT.to;
}

/** Intervals give way to the season's longest ride, where they would cut it short. */
export function withRoomForPeakRide(brief: PlanBrief, days: PlanDay[]): PlanDay[] {
  const peak = days.findLast(
    ({ isLongDay, daysToEnd, week }) => isLongDay && daysToEnd >= PEAK_DAYS_OUT.to && !week.isRecovery,
  );
  if (!peak) return days;
  const dayAfter = days[days.indexOf(peak) + 1];
  const isForDistance = buildsToDistance(brief.goal);
  const isPlain =
    peak.role === 'intervals' && peak.minutes > (isForDistance ? MOST_MINUTES_WITH_A_SET : ALL_DAY_MINUTES);
  const clearsDayAfter = dayAfter.role === 'intervals' && isForDistance && peak.minutes >= BIG_DAY_MINUTES;
  return days.map((day) => {
    if ((day === peak && isPlain) || (day === dayAfter && clearsDayAfter)) return { ...day, role: 'easy' };
    return day === peak && clearsDayAfter ? { ...day, isBeforeHardDay: false } : day;
  });
}

/** About the longest ride that the rider's form could take every week, not only when fresh. */
function repeatableMinutes({ brief, ledger }: Stint): number {
  const tss = ledger.fitness.ctl - TSS_PER_POINT_OF_FORM * LEVEL_LIMITS[brief.level].lowestTsb;
  return estimateMinutes(tss, basisFor(brief.calibration));
}

function firstLongMinutes(stint: Stint, longestDay: number): number {
  const { brief } = stint;
  const accustomed = accustomedMinutes(stint);
  const shareInUse = accustomed / usableMinutes(brief);
  const share = clamp(shareInUse - FIRST.belowUse, FIRST.leastShare, FIRST.mostShare);
  const mostMinutes = Math.max(FIRST_AT_MOST[brief.level], FIRST.ofAccustomedWeek * accustomed);
  return clamp(share * longestDay, FIRST.leastMinutes, mostMinutes);
}

/** The longest that any ride of the week of `day` may be. */
export function longestRideMinutes(stint: Stint, day: PlanDay): number {
  const { brief } = stint;
  const longestDay = Math.max(...brief.availability.map(({ minutes }) => minutes));
  if (isPeakLongDay(brief, day)) return longestDay;

  const first = firstLongMinutes(stint, longestDay);
  const { atFirst, added, afterPeak } = MOST_GROWTH;
  const shortOfPeak = day.daysToEnd < PEAK_DAYS_OUT.to ? afterPeak : atFirst + added * day.week.progress;
  const room = buildsToDistance(brief.goal)
    ? shortOfPeak * (Math.min(longestDay, repeatableMinutes(stint)) - first)
    : longestDay - first;
  return Math.min(longestDay, toFives(first + day.week.fullness * room, Math.ceil));
}

/** Tempo that the long ride may add while sweet spot and threshold still make up most of the week's work. */
function spareTempoMinutes({ personaId }: PlanBrief, others: Ride[]): number {
  if (personaId === 'polarized') return 0;
  const steps = others.flatMap(({ day, session }) => (day.role === 'intervals' ? session.steps : []));
  const nearThresholdSec = secondsAt(steps, 'sweet_spot', 'threshold');
  return (SHARE_OF_SPARE_TEMPO * (2 * nearThresholdSec - workSec(steps))) / 60;
}

/**
 * Each block ends on the most demanding pattern, and the longest ride of all is plain. But no pattern comes a
 * third time in four weeks.
 */
export function longRideRecipe({ brief, ledger }: Stint, day: PlanDay, others: Ride[], pct: number): Recipe {
  const weeksToRecovery = day.week.blockWeeks - 1 - day.week.weekInBlock;
  const due = isPeakLongDay(brief, day) ? 0 : Math.abs(PATTERN_COUNT - weeksToRecovery) % PATTERN_COUNT;
  const repeats = ledger.days
    .slice(-VARIETY_DAYS)
    .filter(
      ({ weekday, sessions }) =>
        weekday === day.weekday &&
        sessions.some(({ family, title }) => !isIntervalFamily(family) && turnOf(title) === due),
    );
  const turn = repeats.length > 1 ? due + 1 : due;
  return { family: 'long_ride', turn, pct, tempoMinutes: spareTempoMinutes(brief, others) };
}
