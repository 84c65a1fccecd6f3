import { z } from 'zod';

import { daysBetween, type LocalDate } from '@/domain/calendar';
import { COURSE_STEP_M, isCourse } from '@/domain/events/course';
import { EVENT_PRIORITIES, EVENT_RANGES } from '@/domain/events/event';
import { TIME_SOURCES } from '@/domain/events/expectation';
import { READINESSES } from '@/domain/events/readiness';
import { TARGET_BASES, TRAINING_ZONES } from '@/domain/plan/workout';
import { FOCUSES, RACE_FORMATS, RANGES } from '@/domain/rider';

import { checkEventDetails, eventDetailsShape, eventNameField, eventTypeField } from './coaching';
import { dateField, idField, idParams, orBlank, quantity } from './fields';
import type { Routes } from './route';

/** It is read while the rider waits. A ten-hour recording in the wordiest format fits. */
export const MAX_COURSE_FILE_BYTES = 25 * 2 ** 20;

/** A course travels as text, since it has more altitudes than a request may have list items. */
export function altitudesOf(course: string): number[] {
  return course.trim().split(/\s+/).map(Number);
}

const COURSE_ERROR = 'That course is damaged. Choose its file again.';
const courseField = z
  .string(COURSE_ERROR)
  .refine((course) => isCourse(altitudesOf(course)), COURSE_ERROR)
  .describe(`Altitudes in metres, every ${COURSE_STEP_M} m from the start, with spaces between.`);

const enteredShape = {
  name: eventNameField,
  date: dateField,
  type: eventTypeField,
  ...eventDetailsShape,
  minutes: orBlank(quantity({ label: 'The time', unit: 'min', whole: true, ...EVENT_RANGES.minutes }))
    .optional()
    .describe('Takes the place of the predicted time.'),
};

export const newEventSchema = z
  .object({
    ...enteredShape,
    priority: z.enum(['B', 'C'], 'Choose priority B or C. Your A event is your goal.'),
    course: courseField.nullish(),
    repeatUntil: dateField.nullish().describe('Repeats weekly, leaving out later days that have an event.'),
  })
  .superRefine(checkEventDetails)
  .superRefine(({ priority, date, repeatUntil }, context) => {
    const message = repeatUntil && seriesProblem(priority, daysBetween(date, repeatUntil));
    if (message) context.addIssue({ code: 'custom', path: ['repeatUntil'], message });
  });
export type NewEvent = z.output<typeof newEventSchema>;

function seriesProblem(priority: string, days: number): string | null {
  if (priority !== 'C') return 'Only a C event can repeat.';
  const { max } = RANGES.eventDaysAhead;
  return days >= 7 && days <= max ? null : `A series must end from 1 to ${max / 7} weeks after it starts.`;
}

export const eventChangeSchema = z
  .object({
    ...enteredShape,
    priority: z.enum(EVENT_PRIORITIES, 'Choose a priority.'),
    course: courseField.nullish().describe('Leave it out to keep the course, or send null to remove it.'),
    withLaterWeeks: z.boolean().optional().describe('Also changes the rest of its series.'),
  })
  .superRefine(checkEventDetails);
export type EventChange = z.output<typeof eventChangeSchema>;

/** Why a B or C event can't be put on that date, or null. */
export function pastDateProblem(date: LocalDate, today: LocalDate): string | null {
  return date < today ? 'An event must be today or later.' : null;
}

const eventSummarySchema = z.object({
  id: idField,
  name: z.string(),
  date: dateField,
  priority: z.enum(EVENT_PRIORITIES),
  type: eventTypeField,
  raceFormat: z.enum(RACE_FORMATS).nullable(),
  distanceM: z.int().nullable(),
  climbM: z.int().nullable(),
  minutes: z.int().nullable(),
  seriesId: idField.nullable().describe('Shared by the weeks of a series.'),
  ride: z.object({ id: idField, durationSec: z.int(), distanceM: z.int(), tss: z.number() }).nullable(),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

const paceTargetSchema = z.object({
  pct: z.int().describe('Of FTP.'),
  watts: z.int().nullable(),
  bpm: z.int().nullable(),
});

const eventSchema = eventSummarySchema.extend({
  expected: z
    .object({
      movingSec: z.int(),
      lowSec: z.int(),
      highSec: z.int(),
      tss: z.int(),
      source: z.enum(TIME_SOURCES),
    })
    .nullable()
    .describe('Null for an unknown size, as are pacing and fuel. Once past, as it stood that morning.'),
  tss: z.int().describe('The expected load, or one typical of its kind where the size is unknown.'),
  readiness: z.enum(READINESSES).describe('Ready unless `preparation` shows otherwise.'),
  preparation: z
    .object({
      longestRideSec: z.int(),
      neededRideSec: z.int(),
      ctl: z.number().describe("Projected for the event's morning."),
      neededCtl: z.number(),
      isAfterPlan: z.boolean().describe("It falls after the plan's end, and is judged from there."),
      longerDays: z
        .array(z.object({ date: dateField, minutes: z.int(), replacesGroupRide: z.boolean() }))
        .describe('For PUT /days/:date.'),
    })
    .nullable()
    .describe('Null for an unknown size, and once past.'),
  profileM: z.array(z.number()).nullable().describe('Altitudes at even steps along the course, for drawing.'),
  courseM: z.int().nullable().describe("The course's length."),
  pacing: z
    .object({
      overall: paceTargetSchema,
      anyClimbs: z
        .array(z.object({ sec: z.int(), target: paceTargetSchema }))
        .describe('For want of a course.'),
      climbs: z.array(
        z.object({
          startM: z.int(),
          lengthM: z.int(),
          gainM: z.int(),
          sec: z.int(),
          target: paceTargetSchema,
        }),
      ),
    })
    .nullable(),
  fuel: z.object({ carbsG: z.int(), practisedCarbsG: z.int() }).nullable().describe('Grams an hour.'),
});
export type RiderEvent = z.infer<typeof eventSchema>;

const courseSchema = z.object({
  name: z.string().nullable(),
  distanceM: z.int(),
  climbM: z.int(),
  course: courseField,
});
export type CourseFile = z.infer<typeof courseSchema>;

const nextBlockSchema = z.object({ focus: z.enum(FOCUSES), reason: z.string() });

const beforeAndAfter = z.object({ before: z.number().nullable(), after: z.number().nullable() });
const debriefSchema = z.object({
  pacing: z
    .object({
      basis: z.enum(TARGET_BASES),
      thirds: z.array(z.int()).describe('NP or mean heart rate in each third of the riding time.'),
      target: z.int().nullable(),
      lesson: z.string(),
    })
    .nullable(),
  season: z
    .object({
      start: dateField,
      ftpW: beforeAndAfter,
      ctl: beforeAndAfter,
      levels: z.array(beforeAndAfter.extend({ zone: z.enum(TRAINING_ZONES) })),
      rides: z.int(),
      riddenSec: z.int(),
    })
    .nullable()
    .describe('Set where a plan ended on that day.'),
});
export type Debrief = z.infer<typeof debriefSchema>;

export const todayEventsShape = {
  events: z
    .array(eventSummarySchema)
    .describe('Those of the last two days and the next seven, and the A event.'),
  nextBlock: nextBlockSchema.nullable().describe('The goal proposed once the plan is over.'),
};

const oneEvent = { path: '/events/:id', access: 'subscriber', params: idParams } as const;

export const eventRoutes = {
  getEvents: {
    method: 'GET',
    path: '/events',
    summary: "The events of the last year and those ahead, the goal's included, in date order",
    access: 'subscriber',
    reply: z.object({ events: z.array(eventSchema) }),
  },
  addEvent: {
    method: 'POST',
    path: '/events',
    summary: 'Add a B or C event, or a weekly series',
    access: 'subscriber',
    body: newEventSchema,
    reply: idParams,
  },
  changeEvent: {
    ...oneEvent,
    method: 'PUT',
    summary: 'Change an event. A new date, type or format for the A event regenerates the plan',
    body: eventChangeSchema,
  },
  removeEvent: {
    ...oneEvent,
    method: 'DELETE',
    summary: "Remove any event but the goal's",
    query: z.object({
      withLaterWeeks: z.stringbool().optional().describe('Also removes the rest of its series.'),
    }),
  },
  readCourse: {
    method: 'POST',
    path: '/courses',
    summary: 'Read a GPX, TCX or FIT route or ride as a course. Nothing is stored',
    access: 'subscriber',
    body: 'multipart',
    reply: courseSchema,
  },
  getDebrief: {
    method: 'GET',
    path: '/debriefs/:date',
    summary: 'How the event on that day went, and the plan that ended on it',
    access: 'subscriber',
    params: z.object({ date: dateField }),
    reply: debriefSchema,
  },
} as const satisfies Routes;
