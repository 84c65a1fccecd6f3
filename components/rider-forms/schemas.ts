// The contract's rules, plus the two things that a form knows and a schema can't: the rider's units and today's date.
import type { z } from 'zod';

import { eventDateProblem, goalSchema } from '@/contract/coaching';
import { quantity } from '@/contract/fields';
import type { LocalDate } from '@/domain/calendar';
import { type Goal, RANGES, type Units } from '@/domain/rider';
import { WEIGHT_UNITS } from '@/lib/format/units';

/** Takes a weight typed in the rider's units, and gives kilograms. */
export function weightTypedIn(units: Units): z.ZodType<number, number | string> {
  const { unit, kg } = WEIGHT_UNITS[units];
  const range = { min: Math.ceil(RANGES.weightKg.min / kg), max: Math.floor(RANGES.weightKg.max / kg) };
  return quantity({ label: 'Weight', unit, ...range }).transform(
    (typed) => Math.round(typed * kg * 100) / 100,
  );
}

/** An event that the rider already trains for may be nearer than a new one can be. */
export function goalSetOn(today: LocalDate, current: Goal | null): typeof goalSchema {
  const keptDate = current?.kind === 'event' ? current.eventDate : null;
  return goalSchema.superRefine((goal, context) => {
    const message =
      goal.kind === 'event' && goal.eventDate !== keptDate && eventDateProblem(goal.eventDate, today);
    if (message) context.addIssue({ code: 'custom', path: ['eventDate'], message });
  });
}
