import { and, between, eq, exists, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { RideMatch } from '@/contract/match';
import { hasEnoughHr } from '@/domain/load/tss';
import type { WorkoutFamily } from '@/domain/plan/workout';
import { rideChart } from '@/domain/ride/chart';

import type { Database } from '../db/database';
import { workouts } from '../db/schema/plans';
import { type RideRow, rides } from '../db/schema/rides';
import { subquery } from '../db/subquery';
import { rideEventName } from '../events/event-ride';
import { readSamples } from '../rides/streams';
import { withinReachOf } from './matching';
import { readJoinedSamples, storedScore } from './scoring';

const isTaken = sql<boolean>`${exists(
  subquery.select({ id: rides.id }).from(rides).where(eq(rides.plannedWorkoutId, workouts.id)),
)}`;

export async function readMatch(db: Database, ride: RideRow): Promise<RideMatch> {
  const { id, title, date, family, steps, plannedSec } = workouts;
  const { plannedWorkoutId } = ride;
  const [nearby, parts] = await Promise.all([
    db
      .select({ id, title, date, family, steps, plannedSec, isTaken })
      .from(workouts)
      .where(and(eq(workouts.userId, ride.userId), between(date, ...withinReachOf([ride.localDate]))))
      .orderBy(date, id),
    plannedWorkoutId
      ? db.select().from(rides).where(eq(rides.plannedWorkoutId, plannedWorkoutId)).orderBy(rides.startAt)
      : [],
  ]);
  const matched = nearby.find((workout) => workout.id === plannedWorkoutId);
  const sameDay = nearby.filter((workout) => workout.date === ride.localDate);
  const score = storedScore(parts.find(({ joinedTo }) => !joinedTo) ?? ride);
  const whyNot = (): Promise<string> =>
    matched ? whyUnscored(db, ride, matched.family) : whyUnmatched(db, ride, sameDay);
  return {
    score,
    noScoreReason: score ? null : await whyNot(),
    workout: matched ? pick(matched, ['id', 'title', 'family', 'steps']) : null,
    joined: parts.length > 1 ? await readJoined(db, parts) : null,
    // A workout of the ride's own day is offered even when taken, to join its ride or to replace it.
    linkableWorkouts: nearby
      .filter((workout) => workout !== matched && (!workout.isTaken || sameDay.includes(workout)))
      .map((workout) => pick(workout, ['id', 'title', 'date', 'plannedSec', 'isTaken'])),
  };
}

async function readJoined(db: Database, parts: RideRow[]): Promise<RideMatch['joined']> {
  return {
    rides: parts.map((part) => pick(part, ['id', 'localTime', 'durationSec'])),
    chart: rideChart(await readJoinedSamples(db, parts)),
  };
}

async function whyUnscored(db: Database, ride: RideRow, family: WorkoutFamily): Promise<string> {
  if (family === 'group_ride') return 'A group ride has no targets, so it counts as done without a score.';
  const { power, hr } = await readSamples(db, ride);
  const done = 'It still counts as done.';
  if (!power && !hr) {
    return ride.avgPower || ride.avgHr
      ? `This file holds only totals, so there is nothing to score. ${done}`
      : `There is no power or heart rate to score this ride by. ${done}`;
  }
  if (ride.tssBasis === 'power' || ride.tssBasis === 'hr' || (!power && !hasEnoughHr(ride))) {
    return `The sensor missed too much of the workout to score it. ${done}`;
  }
  return `Add your ${power ? 'FTP' : 'threshold heart rate'} to score this ride. ${done}`;
}

async function whyUnmatched(db: Database, ride: RideRow, planned: { isTaken: boolean }[]): Promise<string> {
  const [event] = await db.select({ name: rideEventName }).from(rides).where(eq(rides.id, ride.id));
  if (event?.name)
    return `This ride was ${event.name}. An event has no targets, so it gets a debrief instead.`;
  if (ride.isUnlinked) return 'You unlinked this ride from its workout.';
  if (planned.length === 0) return 'No workout was planned for this day.';
  if (planned.every((workout) => workout.isTaken)) return "Another ride completed this day's workout.";
  return "This ride was over 50% longer or shorter than the day's workout.";
}
