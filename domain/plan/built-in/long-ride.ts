import { clamp } from '@/domain/numbers';
import type { Level } from '@/domain/rider';

import type { PlanBrief } from '../coach';
import { estimateWeeklyMinutes } from '../estimates';
import { secondsAt, workSec } from '../intensity';
import { toFives } from '../sessions/steps';
import { basisFor } from '../targets';
import type { Stint } from './ledger';
import { aimOf } from './menus';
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
/** How much of the way to the longest day the other long rides may go. */
const MOST_GROWTH = { beforePeak: 0.85, afterPeak: 0.4 } as const;

const SHARE_OF_SPARE_TEMPO = 0.7;

export function isLongRideKey({ goal }: PlanBrief): boolean {
  return goal.kind === 'event' || goal.focus === 'endurance';
}

export function buildsToDistance({ goal }: PlanBrief): boolean {
  return aimOf(goal) === 'gran_fondo' || aimOf(goal) === 'sportive';
}

export function isPeakLongDay(brief: PlanBrief, { isLongDay, daysToEnd, week }: PlanDay): boolean {
  const isBeforeRecovery = week.weekInBlock === week.blockWeeks - 2;
  const earliest = PEAK_DAYS_OUT.from + (isBeforeRecovery ? 7 : 0);
  return isLongDay && buildsToDistance(brief) && daysToEnd <= earliest && daysToEnd >= PEAK_DAYS_OUT.to;
}

/** The longest that any ride of the week of `day` may be. `fullness` is the week's, from 0 to 1. */
export function longestRideMinutes({ brief, ledger }: Stint, day: PlanDay, fullness: number): number {
  const longest = Math.max(...brief.availability.map(({ minutes }) => minutes));
  if (isPeakLongDay(brief, day)) return longest;
  const shareInUse =
    estimateWeeklyMinutes(ledger.fitness.ctl, basisFor(brief.calibration)) / usableMinutes(brief);
  const firstShare = clamp(shareInUse - FIRST.belowUse, FIRST.leastShare, FIRST.mostShare);
  const first = clamp(firstShare * longest, FIRST.leastMinutes, FIRST_AT_MOST[brief.level]);
  const mostGrowth = day.daysToEnd < PEAK_DAYS_OUT.to ? MOST_GROWTH.afterPeak : MOST_GROWTH.beforePeak;
  const growth = buildsToDistance(brief) ? mostGrowth * fullness : fullness;
  return Math.min(longest, toFives(first + growth * (longest - first), Math.ceil));
}

/** Tempo that the long ride may add while sweet spot and threshold still make up most of the week's work. */
export function spareTempoMinutes({ personaId }: PlanBrief, others: Ride[]): number {
  if (personaId === 'polarized') return 0;
  const steps = others.flatMap(({ session }) => session.steps);
  const nearThresholdSec = secondsAt(steps, 'sweet_spot', 'threshold');
  return (SHARE_OF_SPARE_TEMPO * (2 * nearThresholdSec - workSec(steps))) / 60;
}
