import { LEVEL_LIMITS } from '../level-limits';
import { testRecipe } from '../sessions/recipe';
import type { Allowance } from './key-sessions';
import { rulesOutHardDayAfter, type Stint } from './ledger';
import type { PlanDay } from './plan-days';
import { type Ride, rideOn } from './ride';

/** High enough that every other ride gives way before a test loses its full effort. */
const TEST_CORE_MINUTES = 55;

/** The stint's hard days, less any that the riding just before it, or an event in the same week, rules out. */
export function openHardDays({ brief, ledger, days }: Stint): PlanDay[] {
  const startsTired = ledger.days.slice(-1).some(rulesOutHardDayAfter);
  const wanted = days.slice(startsTired ? 1 : 0).filter(({ role }) => role !== 'easy' && role !== 'spin');
  return wanted.filter(({ week }, index) => {
    const ridden = ledger.days.slice(-7).filter((day) => day.isHard && day.date >= week.monday);
    const planned = wanted.slice(0, index).filter((day) => day.week === week);
    return ridden.length + planned.length + Number(week.hasEvent) < LEVEL_LIMITS[brief.level].hardDaysPerWeek;
  });
}

/** The tests and group rides among `hardDays`. A test that the allowance can't hold becomes the short one. */
export function appointments(stint: Stint, hardDays: PlanDay[], allowance: Partial<Allowance> = {}): Ride[] {
  const { hardMinutes, longestMinutes = Infinity } = allowance;
  return hardDays.flatMap((day) => {
    if (day.role === 'group') {
      const ride = rideOn(day, { family: 'group_ride' }, day.minutes, stint.brief);
      return { ...ride, coreMinutes: Math.min(day.minutes, 2 * ride.coreMinutes), isFixed: true };
    }
    if (day.role !== 'test') return [];
    const test = rideOn(day, testRecipe(hardMinutes), Math.min(day.minutes, longestMinutes), stint.brief);
    return { ...test, coreMinutes: TEST_CORE_MINUTES, isKey: true };
  });
}
