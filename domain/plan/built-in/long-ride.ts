import type { Level } from '@/domain/rider';

import type { PlanBrief } from '../coach';
import { secondsAt, workSec } from '../intensity';
import { toFives } from '../sessions/steps';
import { aimOf } from './menus';
import type { PlanDay } from './plan-days';
import type { Ride } from './ride';

/** A season's first long ride: this share of the longest day, within these minutes. */
const FIRST = { share: 0.65, least: 60 } as const;
const FIRST_AT_MOST: Record<Level, number> = {
  beginner: 105,
  intermediate: 165,
  advanced: 210,
  competitive: 240,
};
/** The longest ride of all falls in this span before the end, or a week earlier when that is a recovery week. */
const PEAK_DAYS_OUT = { from: 21, to: 15 } as const;
const SHARE_AFTER_PEAK = 0.5;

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
export function longestRideMinutes(brief: PlanBrief, day: PlanDay, fullness: number): number {
  const longest = Math.max(...brief.availability.map(({ minutes }) => minutes));
  if (isPeakLongDay(brief, day)) return longest;
  const first = Math.min(FIRST_AT_MOST[brief.level], Math.max(FIRST.least, FIRST.share * longest));
  const mostGrowth = day.daysToEnd < PEAK_DAYS_OUT.to ? SHARE_AFTER_PEAK : 0.85;
  const growth = buildsToDistance(brief) ? mostGrowth * fullness : fullness;
  return Math.min(longest, toFives(first + growth * (longest - first), Math.ceil));
}

/** Tempo that the long ride may add while sweet spot and threshold still make up most of the week's work. */
export function spareTempoMinutes({ personaId }: PlanBrief, others: Ride[]): number {
  if (personaId === 'polarized') return 0;
  const steps = others.flatMap(({ session }) => session.steps);
  const nearThresholdSec = secondsAt(steps, 'sweet_spot', 'threshold');
  return (0.7 * (2 * nearThresholdSec - workSec(steps))) / 60;
}
