// What a rider tells the coach: goal, persona and weekly availability.
import { z } from 'zod';

import { daysBetween, type LocalDate } from '@/domain/calendar';
import { EVENT_TYPES, FOCUSES, PERSONA_IDS, RANGES } from '@/domain/rider';

import { dateField, riderText } from './fields';
import { LIMITS } from './limits';

export const personaIdField = z.enum(PERSONA_IDS, 'Choose a coach.');

export const goalSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({ kind: z.literal('focus'), focus: z.enum(FOCUSES, 'Choose a focus.') }),
    z.object({
      kind: z.literal('event'),
      eventName: riderText("The event's name", LIMITS.nameChars).min(1, "Enter the event's name."),
      eventDate: dateField,
      eventType: z.enum(EVENT_TYPES, 'Choose the type of event.'),
    }),
  ],
  'Choose a focus or an event.',
);

/** Why an event can't be set on that date, or null. It depends on the day, so no schema can hold it. */
export function eventDateProblem(eventDate: LocalDate, today: LocalDate): string | null {
  const { min, max } = RANGES.eventDaysAhead;
  const daysAhead = daysBetween(today, eventDate);
  return daysAhead >= min && daysAhead <= max
    ? null
    : `The event must be from ${min / 7} to ${max / 7} weeks ahead.`;
}

const { min, max } = RANGES.dayMinutes;
const MINUTES_ERROR = `A training day must be from ${min} to ${max} minutes.`;
const WEEKDAY_ERROR = 'A weekday must be from 0 (Sunday) to 6.';

export const dayAvailabilitySchema = z.object({
  weekday: z.int(WEEKDAY_ERROR).min(0, WEEKDAY_ERROR).max(6, WEEKDAY_ERROR),
  minutes: z.int(MINUTES_ERROR).min(min, MINUTES_ERROR).max(max, MINUTES_ERROR),
  isGroupRide: z.boolean().default(false),
});

export const availabilitySchema = z
  .array(dayAvailabilitySchema)
  .min(1, 'Choose at least one training day.')
  .refine((days) => new Set(days.map((day) => day.weekday)).size === days.length, 'List each weekday once.');
