import {
  and,
  between,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  isNull,
  max,
  min,
  ne,
  notInArray,
  or,
  type SQL,
  sql,
  type SQLWrapper,
  sum,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';

import type { Ability } from '@/domain/ability/ability';
import {
  EVIDENCE_DAYS,
  type RideEvidence,
  SCORE_FIGURES,
  WITHOUT_DIFFICULTY,
  type WorkoutEvidence,
} from '@/domain/ability/evidence';
import type { OfferEvidence } from '@/domain/ability/open-offer';
import { type LocalDate, plusDays } from '@/domain/calendar';
import { thresholdsOn } from '@/domain/load/thresholds';

import { oncePerConnection, type Queryable } from '../db/database';
import { jsonRow, jsonRows } from '../db/json-select';
import { abilities, offerAnswers } from '../db/schema/ability';
import { timeOff, workouts } from '../db/schema/plans';
import { profiles } from '../db/schema/riders';
import { rides } from '../db/schema/rides';
import { thresholdEntries } from '../db/schema/training';
import { subquery } from '../db/subquery';
import { signedOut } from '../http/api-error';

const [riderId, since, ridesSince, until] = ['riderId', 'since', 'ridesSince', 'until'].map(sql.placeholder);

const rideEvidence = subquery
  .select({
    ...pick(getTableColumns(rides), ['id', 'bestWatts', 'hrAtBest10Min', 'best20MinHr', 'isHistory']),
    date: rides.localDate,
    tss: sql<number>`case when ${rides.isEbike} then 0 else ${rides.tss} end`,
    workoutId: sql<string | null>`${subquery
      .select({ id: workouts.id })
      .from(workouts)
      .where(and(eq(workouts.id, rides.plannedWorkoutId), ne(workouts.family, 'group_ride')))}`,
    testResult: sql<RideEvidence['testResult']>`${rides.score} -> 'testResult'`,
  })
  .from(rides)
  .where(and(eq(rides.userId, riderId), between(rides.localDate, ridesSince, until)))
  .orderBy(rides.localDate, rides.startAt, rides.id);

const parts = alias(rides, 'parts');
/** Over the recordings that together carried out the workout. */
const ofParts = (value: SQL): SQLWrapper =>
  subquery.select({ value }).from(parts).where(eq(parts.plannedWorkoutId, workouts.id));

const scoreFigures = SCORE_FIGURES.map((name) => sql`${name}::text, ${rides.score} -> ${name}::text`);

const workoutEvidence = subquery
  .select({
    ...pick(getTableColumns(workouts), [
      'id',
      'plannedTss',
      'isKey',
      'calibration',
      'zone',
      'difficulty',
      'isEased',
    ]),
    effortSec: sql<number>`coalesce((${workouts.recipe} #>> '{set,repeats}')::int * (${workouts.recipe} #>> '{set,effortSec}')::float, 0)`,
    date: sql<LocalDate>`coalesce(${rides.localDate}, ${workouts.date})`.as('done_on'),
    timeShare: sql<number>`coalesce(${ofParts(sum(parts.durationSec))}::float / ${workouts.plannedSec}, 1)`,
    score: sql<
      WorkoutEvidence['score']
    >`case when ${isNotNull(rides.score)} then json_build_object(${sql.join(scoreFigures, sql`, `)}) end`,
    feel: sql<number | null>`${ofParts(max(parts.feel))}`,
  })
  .from(workouts)
  .leftJoin(rides, and(eq(rides.plannedWorkoutId, workouts.id), isNull(rides.joinedTo)))
  .where(
    and(
      eq(workouts.userId, riderId),
      between(workouts.date, since, until),
      or(isNotNull(rides.id), workouts.isDoneByHand),
      notInArray(workouts.family, WITHOUT_DIFFICULTY),
    ),
  )
  .orderBy(sql`done_on`, rides.startAt);

const entries = jsonRows(
  subquery
    .select(pick(getTableColumns(thresholdEntries), ['kind', 'value', 'effectiveDate']))
    .from(thresholdEntries)
    .where(eq(thresholdEntries.userId, riderId))
    .orderBy(thresholdEntries.effectiveDate, thresholdEntries.sequence),
);

const evidenceStatement = oncePerConnection((db) =>
  db
    .select({
      ...pick(getTableColumns(profiles), ['level', 'maxHr']),
      rides: jsonRows(rideEvidence),
      workouts: jsonRows(workoutEvidence),
      illnesses: jsonRows(
        subquery
          .select(pick(getTableColumns(timeOff), ['from', 'to']))
          .from(timeOff)
          .where(and(eq(timeOff.userId, riderId), gte(timeOff.to, since), eq(timeOff.kind, 'ill')))
          .orderBy(timeOff.from),
      ),
      thresholdEntries: entries,
      answers: jsonRows(
        subquery
          .select(pick(getTableColumns(offerAnswers), ['offer', 'isAccepted', 'date']))
          .from(offerAnswers)
          .where(and(eq(offerAnswers.userId, riderId), gte(offerAnswers.date, since)))
          .orderBy(offerAnswers.sequence),
      ),
      declinedFtpW: sql<number>`coalesce(${subquery
        .select({ watts: max(rides.impliedFtpW) })
        .from(rides)
        .where(and(eq(rides.userId, riderId), rides.isFtpDeclined))}, 0)`,
      firstRideDate: sql<LocalDate | null>`${subquery
        .select({ date: min(rides.localDate) })
        .from(rides)
        .where(eq(rides.userId, riderId))}`,
      stored: jsonRow(
        subquery
          .select(pick(getTableColumns(abilities), ['date', 'thresholdEntries', 'weeklyEstimates']))
          .from(abilities)
          .where(eq(abilities.userId, riderId)),
      ),
    })
    .from(profiles)
    .where(eq(profiles.userId, riderId))
    .prepare('ability_evidence'),
);

export type StoredAbility = Omit<typeof abilities.$inferSelect, 'userId' | 'reviewedWeek'>;

export interface EvidenceRead {
  evidence: OfferEvidence;
  /** Reaching EVIDENCE_DAYS back from `replayFrom`. */
  replayRides: RideEvidence[];
  firstRideDate: LocalDate | null;
  stored: Pick<StoredAbility, 'date' | 'thresholdEntries' | 'weeklyEstimates'> | null;
}

/** All that the model rests on as of `today`, in one statement. */
export async function readEvidence(
  db: Queryable,
  id: string,
  today: LocalDate,
  replayFrom = today,
): Promise<EvidenceRead> {
  const oldest = plusDays(today, 1 - EVIDENCE_DAYS);
  const [row] = await evidenceStatement(db).execute({
    riderId: id,
    since: oldest,
    ridesSince: plusDays(replayFrom, 1 - EVIDENCE_DAYS),
    // A ride just finished east of the rider's own time zone can be dated tomorrow.
    until: plusDays(today, 1),
  });
  if (!row) throw signedOut();
  const { stored, firstRideDate, maxHr, ...facts } = row;
  const calibration = {
    ...thresholdsOn(facts.thresholdEntries, plusDays(today, 1)),
    maxHr,
  };
  return {
    evidence: {
      ...facts,
      today,
      calibration,
      rides: facts.rides.filter((ride) => ride.date >= oldest),
    },
    replayRides: facts.rides,
    firstRideDate,
    stored,
  };
}

const standingStatement = oncePerConnection((db) =>
  db
    .select({ ability: abilities.ability })
    .from(abilities)
    .where(
      and(
        eq(abilities.userId, riderId),
        eq(abilities.fingerprint, sql.placeholder('fingerprint')),
        eq(abilities.thresholdEntries, sql`${entries}::jsonb`),
      ),
    )
    .prepare('standing_ability'),
);

/** The stored model, if it was worked out from these facts and from the threshold entries as they now stand. */
export async function readStandingAbility(
  db: Queryable,
  id: string,
  fingerprint: string,
): Promise<Ability | null> {
  const [row] = await standingStatement(db).execute({ riderId: id, fingerprint });
  return row?.ability ?? null;
}
