import type { Coach, PlanBrief, PlanDraft } from '../coach';
import { calendarWeeks } from '../safety/timeline';
import { annotate } from './annotate';
import { enterRides, openLedger, type Stint } from './ledger';
import { planLoadingWeek } from './loading-week';
import { withRoomForPeakRide } from './long-ride';
import { seasonWeeks, taperDays } from './outline';
import { type PlanDay, planDays } from './plan-days';
import { planRecoveryWeek } from './recovery-week';
import type { Ride } from './ride';
import { weeklyRoutine } from './routine';
import { planTaper } from './taper';
import { withTests } from './test-days';
import { tradeOffs } from './trade-offs';

/** Consecutive days that are planned together, and what plans them. */
interface Part {
  days: PlanDay[];
  plan(stint: Stint): Ride[];
}

function partsOf(brief: PlanBrief, days: PlanDay[]): Part[] {
  const hasEvent = brief.goal.kind === 'event';
  const beforeTaper = hasEvent ? days.filter(({ daysToEnd }) => daysToEnd > taperDays(brief)) : days;
  const taper = days.slice(beforeTaper.length, -1);
  const weeks = calendarWeeks(beforeTaper).map((weekDays) => {
    const { isRecovery, phase } = weekDays[0].week;
    const isLight = isRecovery || (phase === 'taper' && !hasEvent);
    return { days: weekDays, plan: isLight ? planRecoveryWeek : planLoadingWeek };
  });
  return taper.length > 0 ? [...weeks, { days: taper, plan: planTaper }] : weeks;
}

/** The same brief always gives the same plan. */
export function draftPlan(brief: PlanBrief): PlanDraft {
  const weeks = seasonWeeks(brief);
  const routine = weeklyRoutine(brief);
  const season = withTests(brief, withRoomForPeakRide(brief, planDays(brief, weeks, routine)));
  const daysLeft = season.filter(({ date }) => date >= brief.from);

  const rides: Ride[] = [];
  let ledger = openLedger(brief);
  for (const { days, plan } of partsOf(brief, daysLeft)) {
    const stint = { brief, ledger, days };
    const planned = plan(stint);
    ledger = enterRides(stint, planned);
    rides.push(...planned.sort((a, b) => b.day.daysToEnd - a.day.daysToEnd));
  }

  return {
    outline: weeks.map(({ monday, phase, isRecovery }) => ({ monday, phase, isRecovery })),
    workouts: annotate(brief, rides),
    tradeOffs: tradeOffs(
      brief,
      routine,
      ledger.days.filter(({ date }) => date >= brief.from),
    ),
    modelWroteThrough: null,
  };
}

export const builtInCoach: Coach = { kind: 'built_in', draft: async (brief) => draftPlan(brief) };
