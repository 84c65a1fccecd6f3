// What a rider tells the coach: goal, persona and weekly availability.
import { z } from 'zod';

import { daysBetween, type LocalDate } from '@/domain/calendar';
import {
  EVENT_RANGES,
  type EventFacts,
  IMPOSSIBLE_CLIMBING,
  isClimbingPossible,
} from '@/domain/events/event';
import { EVENT_TYPES, FOCUSES, PERSONA_IDS, RACE_FORMATS, RANGES } from '@/domain/rider';

import { dateField, riderText } from './fields';
import { LIMITS } from './limits';

export const personaIdField = z.enum(PERSONA_IDS, 'Choose a coach.');

function metresField(
  { min, max }: { min: number; max: number },
  errors: { unreadable: string; range: string },
): z.ZodOptional<z.ZodNullable<z.ZodNumber>> {
  return z
    .number(errors.unreadable)
    .min(min, errors.range)
    .max(max, errors.range)
    .overwrite(Math.round)
    .nullish();
}

export const eventNameField = riderText("The event's name", LIMITS.nameChars).min(
  1,
  "Enter the event's name.",
);
export const eventTypeField = z.enum(EVENT_TYPES, 'Choose the type of event.');

/** What any event may also say of itself. */
export const eventDetailsShape = {
  distanceM: metresField(EVENT_RANGES.distanceM, {
    unreadable: 'Give the distance like 170.5 or 1200, with no thousands mark.',
    range: 'The distance must be from 200 m to 2,000 km (1,242 miles).',
  }),
  climbM: metresField(EVENT_RANGES.climbM, {
    unreadable: 'Give the climbing as a number, such as 3400.',
    range: 'The climbing must be from 0 to 50,000 m (164,000 ft).',
  }),
  raceFormat: z.enum(RACE_FORMATS, 'A race is road, criterium, time_trial or hill_climb.').nullish(),
};

export function checkEventDetails(event: Partial<EventFacts>, context: z.RefinementCtx): void {
  if (event.raceFormat && event.type !== 'race')
    context.addIssue({ code: 'custom', path: ['raceFormat'], message: 'Only a race has a format.' });
  if (!isClimbingPossible(event))
    context.addIssue({ code: 'custom', path: ['climbM'], message: IMPOSSIBLE_CLIMBING });
}

export const goalSchema = z.discriminatedUnion(
  'kind',
  [
    z.object({ kind: z.literal('focus'), focus: z.enum(FOCUSES, 'Choose a focus.') }),
    z
      .object({
        kind: z.literal('event'),
        eventName: eventNameField,
        eventDate: dateField,
        eventType: eventTypeField,
        ...eventDetailsShape,
      })
      .superRefine((goal, context) => checkEventDetails({ ...goal, type: goal.eventType }, context)),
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
