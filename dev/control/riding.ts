import { tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import { getUnixTime } from 'date-fns/getUnixTime';
import { max as latest } from 'date-fns/max';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subSeconds } from 'date-fns/subSeconds';
import { and, between, eq, max } from 'drizzle-orm';

import { localDateAt, midnightOf, plusDays } from '@/domain/calendar';
import { estimateFtp } from '@/domain/plan/estimates';
import { workouts } from '@/server/db/schema/plans';
import { records } from '@/server/db/schema/records';
import type { ProfileRow } from '@/server/db/schema/riders';
import { rideCopies } from '@/server/db/schema/rides';

import type { SteadyEffort } from '../rides/steady-ride';
import type { RideStyle } from '../rides/workout-ride';
import type { SourceTools } from '../sources/link-athlete';
import type { Recipe } from '../sources/stand-in-ride';
import type { LinkedRider } from './linked-rider';

const EASY_HOUR = {
  name: 'Easy spin',
  sec: 3600,
  recipe: { kind: 'free', sec: 3600, intensity: 0.62 },
} as const;
const RECORD_GAIN_W = 8;

function ftpOf({ ftpW, level, weightKg }: ProfileRow): number {
  return ftpW ?? estimateFtp(level, weightKg);
}

/** The ride ends about now, unless it would then begin yesterday or overlap another and count as its copy. */
async function sendRide(
  { ctx, sources }: SourceTools,
  { profile, connection }: LinkedRider,
  ride: { name: string; sec: number; recipe: Recipe },
): Promise<string> {
  const { userId, timeZone } = profile;
  const now = ctx.clock.now();
  const [dayStart, dayEnd] = [0, 1].map((days) =>
    midnightOf(plusDays(localDateAt(now, timeZone), days), timeZone),
  );
  const [{ lastEnd }] = await ctx.db
    .select({ lastEnd: max(rideCopies.endAt) })
    .from(rideCopies)
    .where(and(eq(rideCopies.userId, userId), between(rideCopies.startAt, dayStart, dayEnd)));
  const start = latest([subSeconds(now, ride.sec), addMinutes(lastEnd ?? dayStart, 5)]);

  const sensors = {
    ftpW: ftpOf(profile),
    thresholdHr: profile.thresholdHr ?? undefined,
    hasPower: profile.ftpW !== null || ride.recipe.kind === 'record',
  };
  await sources[connection.provider].addRide(connection.externalAthleteId, {
    recipe: ride.recipe,
    outing: { ...sensors, start: startOfMinute(start), seed: getUnixTime(start), name: ride.name },
    utcOffsetSec: 60 * tzOffset(timeZone, start),
  });
  return `Sent “${ride.name}” through ${connection.provider}.`;
}

export async function rideToday(
  tools: SourceTools,
  rider: LinkedRider,
  { style }: { style: RideStyle },
): Promise<string> {
  const { db, clock } = tools.ctx;
  const { userId, date, status } = workouts;
  const today = localDateAt(clock.now(), rider.profile.timeZone);
  const [workout] = await db
    .select()
    .from(workouts)
    .where(and(eq(userId, rider.profile.userId), eq(date, today), eq(status, 'planned')));
  if (!workout) return `No workout is left today. ${await sendRide(tools, rider, EASY_HOUR)}`;
  return sendRide(tools, rider, {
    name: workout.title,
    sec: workout.plannedSec,
    recipe: { kind: 'workout', workout, style },
  });
}

export function rideSteadyHour(
  tools: SourceTools,
  rider: LinkedRider,
  { watts, bpm }: SteadyEffort,
): Promise<string> {
  return sendRide(tools, rider, {
    name: 'Steady hour',
    sec: 3600,
    recipe: { kind: 'steady', sec: 3600, watts, bpm },
  });
}

export async function setRecord(
  tools: SourceTools,
  rider: LinkedRider,
  asked: { watts?: number },
): Promise<string> {
  const [{ best }] = await tools.ctx.db
    .select({ best: max(records.value) })
    .from(records)
    .where(and(eq(records.userId, rider.profile.userId), eq(records.metric, 'p20m')));
  const watts = asked.watts ?? Math.max(best ?? 0, ftpOf(rider.profile)) + RECORD_GAIN_W;
  const sent = await sendRide(tools, rider, {
    name: `Twenty minutes at ${watts} W`,
    sec: 3600,
    recipe: { kind: 'record', sec: 1200, watts },
  });
  return best ? sent : `${sent} A first value is only a baseline, so do it again for a record.`;
}
