import { randomUUID } from 'node:crypto';

import { and, eq, gte, sql } from 'drizzle-orm';
import { isEqual, pick } from 'es-toolkit';

import { altitudesOf, type EventChange, type NewEvent, pastDateProblem } from '@/contract/events';
import { datesThrough, daysBetween, type LocalDate, plusDays } from '@/domain/calendar';
import { findClimbs, terrainOf } from '@/domain/events/course';
import { type EventGoal, goalOfEvent, IMPOSSIBLE_CLIMBING, isClimbingPossible } from '@/domain/events/event';

import { type EventRow, events } from '../db/schema/events';
import { goals } from '../db/schema/plans';
import { ApiError, found } from '../http/api-error';
import { readGoal } from '../plans/goals';
import { requestPlan } from '../plans/request-plan';
import type { RiderScope } from '../riders/rider-scope';
import { dayTaken } from './goal-event';

/** Every change replans around all of them. */
const MOST_EVENTS_AHEAD = 200;

type EnteredEvent = Omit<EventRow, 'id' | 'userId' | 'seriesId'>;

function refuse(problem: string | false | null): void {
  if (problem) throw new ApiError('invalid_input', problem);
}

/** A course gives the figures that the rider leaves out. */
function entered(event: EventChange, savedAltitudesM: number[] | null = null): EnteredEvent {
  const kept = event.course === undefined ? savedAltitudesM : null;
  const altitudesM = event.course ? altitudesOf(event.course) : kept;
  const course = altitudesM && terrainOf(altitudesM);
  const size = {
    distanceM: event.distanceM ?? course?.distanceM ?? null,
    climbM: event.climbM ?? course?.climbM ?? null,
  };
  refuse(!isClimbingPossible(size) && IMPOSSIBLE_CLIMBING);
  return {
    ...pick(event, ['name', 'date', 'priority', 'type']),
    ...size,
    raceFormat: event.raceFormat ?? null,
    minutes: event.minutes ?? null,
    altitudesM,
    climbs: altitudesM ? findClimbs(altitudesM) : [],
  };
}

/** The first row names the change. A ride that becomes an event, or stops being one, must be matched again. */
function note(
  scope: RiderScope,
  action: 'added' | 'changed' | 'removed',
  rows: Pick<EventRow, 'id' | 'name' | 'date'>[],
): void {
  const [{ id, name, date }] = rows;
  scope.causes.push({ kind: 'event', action, eventId: id, name, date });
  scope.workoutDates.push(...rows.map((row) => row.date).filter((day) => day <= scope.today));
}

async function eventsFrom(
  { tx, riderId }: RiderScope,
  from: LocalDate,
): Promise<Pick<EventRow, 'date' | 'name'>[]> {
  return tx
    .select({ date: events.date, name: events.name })
    .from(events)
    .where(and(eq(events.userId, riderId), gte(events.date, from)));
}

/** Deletes an event, or it and the rest of its series, and gives them back with it first. */
async function takeOut(scope: RiderScope, id: string, withLaterWeeks = false): Promise<EventRow[]> {
  const { tx, riderId } = scope;
  const own = eq(events.userId, riderId);
  const [row] = await tx
    .delete(events)
    .where(and(own, eq(events.id, id)))
    .returning();
  const { seriesId, date } = found(row, 'event');
  const later =
    withLaterWeeks && seriesId
      ? await tx
          .delete(events)
          .where(and(own, eq(events.seriesId, seriesId), gte(events.date, date)))
          .returning()
      : [];
  return [row, ...later];
}

/** The goal, if this is its event. */
async function goalBehind(
  { tx, riderId }: RiderScope,
  { priority, date }: EventRow,
): Promise<EventGoal | null> {
  const goal = priority === 'A' ? await readGoal(tx, riderId) : null;
  return goal?.kind === 'event' && goal.eventDate === date ? goal : null;
}

/** A new name or size leaves the plan in force, which bends to it as it does to any event. */
async function changeGoal(scope: RiderScope, before: EventGoal, goal: EventGoal): Promise<void> {
  const aimOf = ({ eventDate, eventType, raceFormat }: EventGoal): unknown => [
    eventDate,
    eventType,
    raceFormat ?? null,
  ];
  const isAhead = goal.eventDate > scope.today;
  if (goal.eventDate !== before.eventDate || (isAhead && !isEqual(aimOf(before), aimOf(goal))))
    return requestPlan(scope, { goal });
  await scope.tx
    .update(goals)
    .set({ goal })
    .where(and(eq(goals.userId, scope.riderId), sql`${goals.goal} ->> 'eventDate' = ${goal.eventDate}`));
}

/** Gives the id of the event, or of a series' first week. */
export async function addEvent(scope: RiderScope, event: NewEvent): Promise<string> {
  const { date, repeatUntil } = event;
  refuse(pastDateProblem(date, scope.today));
  const ahead = await eventsFrom(scope, scope.today);
  const other = ahead.find((each) => each.date === date);
  if (other) throw dayTaken(other);

  const dates = datesThrough(date, repeatUntil ?? date).filter(
    (day, index) => index % 7 === 0 && !ahead.some((each) => each.date === day),
  );
  refuse(
    ahead.length + dates.length > MOST_EVENTS_AHEAD &&
      `You can have at most ${MOST_EVENTS_AHEAD} events ahead.`,
  );
  const shared = {
    ...entered(event),
    userId: scope.riderId,
    seriesId: repeatUntil && randomUUID(),
  };
  const rows = dates.map((day) => ({ ...shared, id: randomUUID(), date: day }));
  await scope.tx.insert(events).values(rows);
  note(scope, 'added', rows);
  return rows[0].id;
}

/** Later weeks move by as many days as this one does. */
export async function changeEvent(scope: RiderScope, id: string, change: EventChange): Promise<void> {
  const before = await takeOut(scope, id, change.withLaterWeeks);
  const [saved] = before;
  const goal = await goalBehind(scope, saved);
  const shift = daysBetween(saved.date, change.date);
  refuse(
    (saved.priority === 'A') !== (change.priority === 'A') &&
      'Your A event is your goal. Choose it in Goal & coach.',
  );
  refuse(before.length > 1 && change.priority !== 'C' && 'Only a C event can repeat.');
  refuse(shift !== 0 && saved.priority === 'A' && !goal && "An earlier goal's event can't be moved.");
  refuse(shift !== 0 && pastDateProblem(change.date, scope.today));

  const event = entered(change, saved.altitudesM);
  const seriesId = change.priority === 'C' ? saved.seriesId : null;
  const rows = before.map((row) => ({ ...row, ...event, seriesId, date: plusDays(row.date, shift) }));
  const other = (await eventsFrom(scope, change.date)).find((each) =>
    rows.some(({ date }) => date === each.date),
  );
  if (other) throw dayTaken(other);
  await scope.tx.insert(events).values(rows);
  note(scope, 'changed', [...rows, ...before]);
  if (goal) await changeGoal(scope, goal, goalOfEvent(event));
}

export async function removeEvent(scope: RiderScope, id: string, withLaterWeeks?: boolean): Promise<void> {
  const removed = await takeOut(scope, id, withLaterWeeks);
  note(scope, 'removed', removed);
  refuse(
    (await goalBehind(scope, removed[0])) &&
      'This event is your goal. To drop it, choose another in Goal & coach.',
  );
}
