import type { PlanBrief, Violation } from '../coach';
import { LEVEL_LIMITS } from '../level-limits';
import { prescribe } from '../prescribe';
import type { DatedWorkout } from '../workout';
import { dayViolations } from './day-rules';
import { figureFaults } from './figure-rules';
import { illnesses, illnessViolations } from './illness';
import { afterOneRaise } from './raise';
import { sessionFaults } from './session-rules';
import { calendarWeeks, comingDays, dayName, pastDays } from './timeline';
import { weekViolations } from './week-rules';

function workoutViolations({ level, from, end }: PlanBrief, workout: DatedWorkout): Violation[] {
  const { date, title, calibration } = workout;
  const faults = [...figureFaults(workout), ...sessionFaults(workout, level, calibration)];
  if (date < from || date > end) faults.push({ rule: 'S1', fault: "is outside the plan's dates" });
  return faults.map(({ rule, fault }) => ({ rule, date, message: `${title} on ${dayName(date)} ${fault}.` }));
}

/**
 * Every safety rule that the planned `workouts` break, in date order. Ridden days count towards the rules but
 * are never blamed: each violation bears the date of one of `workouts`, the one to ease first.
 */
export function findViolations(brief: PlanBrief, workouts: DatedWorkout[]): Violation[] {
  const past = pastDays(brief);
  const coming = comingDays(brief, workouts);
  const days = [...past, ...coming];
  return [
    ...workouts.flatMap((workout) => workoutViolations(brief, workout)),
    ...dayViolations(brief, coming, past.at(-1)),
    ...calendarWeeks(days).flatMap((week) => weekViolations(week, LEVEL_LIMITS[brief.level])),
    ...illnesses(brief.timeOff).flatMap((illness) => illnessViolations(illness, days)),
  ].sort((a, b) => a.date.localeCompare(b.date));
}

/** A new plan must also stay safe after one raise of its targets. */
export function findDraftViolations(brief: PlanBrief, workouts: DatedWorkout[]): Violation[] {
  const violations = findViolations(brief, workouts);
  if (violations.length > 0) return violations;
  const calibration = afterOneRaise(brief.calibration);
  const raised = workouts.map((workout) => prescribe(workout, calibration));
  return findViolations(brief, raised);
}
