import type { LocalDate } from '@/domain/calendar';
import { sumOf } from '@/domain/numbers';
import type { TimeOff } from '@/domain/rider';

import type { PlanBrief, Violation } from '../coach';
import { isHard } from '../intensity';
import { LEVEL_LIMITS } from '../level-limits';
import { type ComingDay, dayName, type TimelineDay } from './timeline';

const BIG_RIDE = { tss: 150, timesCtl: 3 } as const;

/** A ride that needs an easy day after it, however gentle its pace. */
export function isBigRide(tss: number, ctl: number): boolean {
  return tss > BIG_RIDE.tss && tss > BIG_RIDE.timesCtl * ctl;
}

export function timeOffOn(timeOff: TimeOff[], date: LocalDate): TimeOff | undefined {
  return timeOff.find(({ from, to }) => from <= date && date <= to);
}

function availabilityFault({ availability, timeOff }: PlanBrief, day: TimelineDay): string | null {
  const absence = timeOffOn(timeOff, day.date);
  if (absence) return `is a day when you are ${absence.kind}`;
  if (day.isEvent) return 'is the day of your event';
  const minutes = availability.find(({ weekday }) => weekday === day.weekday)?.minutes;
  if (minutes === undefined) return "isn't one of your training days";
  const fits = sumOf(day.workouts, ({ plannedSec }) => plannedSec) <= minutes * 60;
  return fits ? null : `holds more riding than the ${minutes} min you have that day`;
}

function spacingFault(day: TimelineDay, before?: TimelineDay, after?: TimelineDay): string | null {
  if (after?.isEvent && (day.isHard || isBigRide(day.tss, day.ctlBefore))) {
    return 'is too demanding for the day before your event';
  }
  if (!day.isHard) return null;
  if (day.workouts.filter(isHard).length > 1) return 'holds more than one hard workout';
  if (before?.isHard) return 'is a hard day straight after another';
  return before && isBigRide(before.tss, before.ctlBefore)
    ? 'is a hard day straight after a very big ride'
    : null;
}

function fatigueFault({ level }: PlanBrief, day: ComingDay): string | null {
  const { lowestTsb } = LEVEL_LIMITS[level];
  return day.nextMorningTsb > lowestTsb ? null : `would leave you too tired, with form under −${-lowestTsb}`;
}

/** S1, S5 and S7. `yesterday` is the day before the first of `days`. */
export function dayViolations(brief: PlanBrief, days: ComingDay[], yesterday?: TimelineDay): Violation[] {
  return days.flatMap((day, index) => {
    if (!day.canChange) return [];
    const faults = {
      S1: availabilityFault(brief, day),
      S5: fatigueFault(brief, day),
      S7: spacingFault(day, days[index - 1] ?? yesterday, days[index + 1]),
    };
    return Object.entries(faults)
      .filter(([, fault]) => fault !== null)
      .map(([rule, fault]) => ({ rule, date: day.date, message: `${dayName(day.date)} ${fault}.` }));
  });
}
