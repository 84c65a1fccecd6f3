import { clamp } from '@/domain/numbers';
import type { Level } from '@/domain/rider';

import type { PlanBrief } from '../coach';
import { estimateMinutes } from '../estimates';
import { secondsAt, workSec } from '../intensity';
import { LEVEL_LIMITS } from '../level-limits';
import type { Recipe } from '../sessions/recipe';
import { PATTERN_COUNT } from '../sessions/steady-rides';
import { toFives } from '../sessions/steps';
import { basisFor } from '../targets';
import { buildsToDistance } from './aim';
import type { Stint } from './ledger';
import type { PlanDay } from './plan-days';
import type { Ride } from './ride';
import { usableMinutes } from './routine';

/** The long ride starts at a share of the longest day, a little below the share of the week already in use. */
const FIRST = { belowUse: 0.08, leastShare: 0.6, mostShare: 0.9, leastMinutes: 60 } as const;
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

const SHARE_OF_SPARE_TEMPO = 0.7;
/** A ride lowers the next morning's form by about 1 for each 8 TSS above CTL. This leaves some room. */
const TSS_PER_POINT_OF_FORM = 7;

export function isPeakLongDay(brief: PlanBrief, { isLongDay, daysToEnd, week }: PlanDay): boolean {
  const isBeforeRecovery = week.weekInBlock === week.blockWeeks - 2;
  const earliest = PEAK_DAYS_OUT.from + (isBeforeRecovery ? 7 : 0);
  return isLongDay && buildsToDistance(brief.goal) && daysToEnd <= earliest && daysToEnd >= PEAK_DAYS_OUT.to;
}

/** About the longest ride that the rider's form could take every week, not only when fresh. */
function repeatableMinutes({ brief, ledger }: Stint): number {
  const tss = ledger.fitness.ctl - TSS_PER_POINT_OF_FORM * LEVEL_LIMITS[brief.level].lowestTsb;
  return estimateMinutes(tss, basisFor(brief.calibration));
}

function firstLongMinutes({ brief, ledger }: Stint, longestDay: number): number {
  const shareInUse =
    estimateMinutes(7 * ledger.fitness.ctl, basisFor(brief.calibration)) / usableMinutes(brief);
  const share = clamp(shareInUse - FIRST.belowUse, FIRST.leastShare, FIRST.mostShare);
  return clamp(share * longestDay, FIRST.leastMinutes, FIRST_AT_MOST[brief.level]);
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

/** Each block ends on the most demanding pattern. The longest ride of all is kept plain. */
export function longRideRecipe(brief: PlanBrief, day: PlanDay, others: Ride[]): Recipe {
  const weeksToRecovery = day.week.blockWeeks - 1 - day.week.weekInBlock;
  const turn = isPeakLongDay(brief, day) ? 0 : Math.abs(PATTERN_COUNT - weeksToRecovery);
  return { family: 'long_ride', turn, tempoMinutes: spareTempoMinutes(brief, others) };
}
