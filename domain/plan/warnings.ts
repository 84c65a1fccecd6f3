import { dayName } from '../calendar';
import type { Rule, Violation } from './safety';

/** "45m" or "2h 30m". */
export function minutesText(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), Math.round(minutes % 60)];
  if (hours === 0) return `${rest}m`;
  return rest === 0 ? `${hours}h` : `${hours}h ${rest}m`;
}

const weekOf = ({ from }: Violation): string => `The week from ${dayName(from)}`;

const WARNINGS: Record<Rule, (violation: Violation) => string> = {
  step_range: ({ to }) => `A step on ${dayName(to)} is too short, too long or too hard.`,
  warm_up: ({ to }) => `The hard workout on ${dayName(to)} has too short a warm-up.`,
  cool_down: ({ to }) => `The hard workout on ${dayName(to)} has too short a cool-down.`,
  dose: ({ to }) => `The workout on ${dayName(to)} holds more hard work than is usual with your experience.`,
  w_prime: ({ to }) => `The efforts on ${dayName(to)} may be too hard to finish on so little rest.`,
  day_minutes: ({ to, value, limit }) =>
    limit === 0
      ? `${dayName(to)} isn't one of your training days.`
      : `${dayName(to)} holds ${minutesText(value)} of riding, and you have ${minutesText(limit)}.`,
  back_to_back: ({ from, to }) => `${dayName(from)} and ${dayName(to)} are hard days in a row.`,
  event_day: ({ to }) => `${dayName(to)} holds a workout as well as your event.`,
  hard_before_event: ({ to }) => `${dayName(to)} is a hard day, and your event is the day after.`,
  hard_after_illness: ({ to, limit }) =>
    `${dayName(to)} is a hard day. After your illness, ${limit} easy days first would be safer.`,
  hard_days: (week) =>
    `${weekOf(week)} has ${week.value} hard days. With your experience, ${week.limit} is enough.`,
  day_off: (week) => `${weekOf(week)} has no day off.`,
  hard_minutes: (week) =>
    `${weekOf(week)} has ${minutesText(week.value)} at threshold or above. With your experience, ${minutesText(week.limit)} is enough.`,
  week_minutes: (week) =>
    `${weekOf(week)} holds ${minutesText(week.value)} of riding. With your experience, ${minutesText(week.limit)} is enough.`,
  hard_after_big_ride: ({ to }) => `${dayName(to)} is a hard day straight after a very big one.`,
  load_after_illness: ({ to }) =>
    `By ${dayName(to)} you will have ridden a lot for a first week after illness.`,
  form: ({ to }) => `You will be very tired after ${dayName(to)}.`,
  ramp: ({ to }) => `In the seven days to ${dayName(to)}, your load rises faster than is safe.`,
};

export function warningText(violation: Violation): string {
  return WARNINGS[violation.rule](violation);
}
