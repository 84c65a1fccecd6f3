import { and, eq, getTableColumns, gte, not, notInArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { asyncNoop, omit, pick } from 'es-toolkit';

import type { ReplyOf } from '@/contract/routes';
import { WITHOUT_DIFFICULTY } from '@/domain/ability/evidence';
import { levelOn } from '@/domain/ability/report';
import { rideEffect } from '@/domain/ability/ride-effect';
import type { LocalDate } from '@/domain/calendar';
import { TRAINING_ZONES, type TrainingZone } from '@/domain/plan/workout';

import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';
import { abilities } from '../db/schema/ability';
import { workouts } from '../db/schema/plans';
import type { RideRow } from '../db/schema/rides';
import { subquery } from '../db/subquery';
import { changeRider } from '../riders/rider-scope';
import { readEvidence, type StoredAbility } from './evidence';

export async function readAbility(ctx: ServerContext, riderId: string): Promise<ReplyOf<'getAbility'>> {
  const [stored] = await ctx.db
    .select(pick(getTableColumns(abilities), ['report', 'offer']))
    .from(abilities)
    .where(eq(abilities.userId, riderId));
  if (stored) return { ...stored.report, offer: stored.offer };
  // A rider who joined before there was a model has none until their next change or midnight.
  await changeRider(ctx, riderId, asyncNoop);
  return readAbility(ctx, riderId);
}

export function storedAbility<Field extends keyof StoredAbility>(
  riderId: string | SQLWrapper,
  field: Field,
): SQL<StoredAbility[Field] | null> {
  return sql`${subquery.select({ value: abilities[field] }).from(abilities).where(eq(abilities.userId, riderId))}`;
}

/** Only the zones that rides had shown by then. */
export async function readLevelsOn(
  db: Queryable,
  riderId: string,
  date: LocalDate,
): Promise<{ zone: TrainingZone; level: number }[]> {
  const { evidence } = await readEvidence(db, riderId, date);
  return TRAINING_ZONES.flatMap((zone) => {
    const level = levelOn(date, zone, evidence);
    return level ? { zone, level } : [];
  });
}

export async function readRideEffect(
  db: Queryable,
  ride: RideRow,
  today: LocalDate,
): Promise<ReplyOf<'getRideEffect'>> {
  const { workout, ...found } = rideEffect(ride.id, (await readEvidence(db, ride.userId, today)).evidence);
  const effect = { ...found, feel: ride.feel, zone: workout?.zone ?? null };
  if (!workout || effect.role !== 'sets_next') return { ...effect, next: null };
  const [next] = await db
    .select(pick(getTableColumns(workouts), ['id', 'date', 'title', 'difficulty']))
    .from(workouts)
    .where(
      and(
        eq(workouts.userId, ride.userId),
        gte(workouts.date, today),
        eq(workouts.status, 'planned'),
        eq(workouts.zone, workout.zone),
        workouts.isKey,
        not(workouts.isEased),
        notInArray(workouts.family, WITHOUT_DIFFICULTY),
      ),
    )
    .orderBy(workouts.date)
    .limit(1);
  return {
    ...effect,
    next: next ? { ...omit(next, ['difficulty']), step: next.difficulty / workout.difficulty } : null,
  };
}
