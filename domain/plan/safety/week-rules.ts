import { mondayOf } from '@/domain/calendar';
import { sumOf } from '@/domain/numbers';

import type { Violation } from '../coach';
import { cappedHardSec } from '../intensity';
import type { LevelLimits } from '../level-limits';
import { dayName, mostExpendable, type TimelineDay } from './timeline';

/** Nothing is reported where none of the `suspects` can change any more. */
function blame(rule: string, suspects: TimelineDay[], fault: string): Violation[] {
  const date = mostExpendable(suspects)?.date;
  return date ? [{ rule, date, message: `The week of ${dayName(mondayOf(date))} ${fault}.` }] : [];
}

/** S3, S4 and the weekly caps of S6, for the known days of one calendar week. */
export function weekViolations(week: TimelineDay[], limits: LevelLimits): Violation[] {
  const { ctlRisePerWeek, hardDaysPerWeek, hoursPerWeek, hardMinutesPerWeek } = limits;
  const workouts = week.flatMap((day) => day.workouts);
  const ridingDays = week.filter((day) => day.tss > 0 || day.workouts.length > 0 || day.isEvent);
  const hardDays = week.filter((day) => day.isHard);
  const violations: Violation[] = [];

  if (ridingDays.length === 7) violations.push(...blame('S3', week, 'has no day off'));
  if (week[week.length - 1].ctl - week[0].ctlBefore > ctlRisePerWeek) {
    violations.push(...blame('S4', week, `adds load too fast: over ${ctlRisePerWeek} points of fitness`));
  }
  if (hardDays.length > hardDaysPerWeek) {
    violations.push(
      ...blame('S6', hardDays, `has more hard days than the ${hardDaysPerWeek} your level allows`),
    );
  }
  if (sumOf(workouts, ({ plannedSec }) => plannedSec) > hoursPerWeek * 3600) {
    violations.push(...blame('S6', week, `holds more than the ${hoursPerWeek} hours your level allows`));
  }
  if (sumOf(workouts, cappedHardSec) > hardMinutesPerWeek * 60) {
    const intenseDays = week.filter((day) => sumOf(day.workouts, cappedHardSec) > 0);
    violations.push(
      ...blame('S6', intenseDays, `holds over ${hardMinutesPerWeek} min at threshold or above`),
    );
  }
  return violations;
}
