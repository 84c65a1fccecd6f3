// The demo rider's past, lived day by day through the product's own code on a clock of its own.
import { addHours } from 'date-fns/addHours';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { parseISO } from 'date-fns/parseISO';
import { and, eq, isNotNull, lt } from 'drizzle-orm';

import { onboardingSchema } from '@/contract/account';
import {
  datesThrough,
  daysBetween,
  type LocalDate,
  mondayOf,
  plusDays,
  toLocalDate,
  weekdayOf,
} from '@/domain/calendar';
import { onboard } from '@/server/account/onboarding';
import { signUp } from '@/server/auth/passwords';
import type { ServerContext } from '@/server/context';
import { type WorkoutRow, workouts } from '@/server/db/schema/plans';
import { celebrations } from '@/server/db/schema/records';
import { generatePlan } from '@/server/plans/generate-plan';
import { passMidnight } from '@/server/plans/midnight';
import { withRider } from '@/server/riders/rider-scope';
import { extendAccess } from '@/server/subscription/purchases';
import { addEntry } from '@/server/thresholds/changes';
import { settle, storeRide } from '@/server/training/ride-path';

import type { RideStyle } from '../rides/workout-ride';
import { withNewId } from '../sources/athletes';
import {
  localUpload,
  type Recipe,
  recordingOf,
  type RideUpload,
  type StandInRide,
  STOCK_FTP_W,
  stockRides,
} from '../sources/stand-in-ride';
import { DEMO_LOGIN } from './demo-login';

const HISTORY_DAYS = 140;
const PLAN_WEEKS = { ridden: 5, inAll: 14 };
/** Days are counted from the plan's start. */
const FTP_HISTORY = [
  { day: -HISTORY_DAYS, watts: 228 },
  { day: -70, watts: 235 },
  { day: 20, watts: 247 },
];
const TRUE_FTP_W = 258;
const MISSES_A_WORKOUT_FROM_DAY = 28;
const MINUTES_FROM_SUNDAY = [120, 60, 75, 60, 75, 60, 180];
const HILL_CLIMB: Recipe = { kind: 'record', sec: 300, watts: 318 };

interface Season {
  ctx: ServerContext;
  riderId: string;
  start: LocalDate;
  rides: StandInRide[];
}

async function startPlan({ ctx, riderId, start }: Season): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const answers = onboardingSchema.parse({
    profile: {
      weightKg: 72,
      level: 'intermediate',
      timeZone,
      ftpW: STOCK_FTP_W,
      thresholdHr: 165,
      maxHr: 186,
    },
    availability: MINUTES_FROM_SUNDAY.map((minutes, weekday) => ({ weekday, minutes })),
    goal: {
      kind: 'event',
      eventName: 'Three Valleys Sportive',
      eventDate: plusDays(start, 7 * PLAN_WEEKS.inAll - 1),
      eventType: 'sportive',
    },
    personaId: 'data',
  });
  await onboard(ctx, riderId, answers);
}

function addRides({ ctx, riderId, rides }: Season, uploads: RideUpload[]): Promise<void> {
  return withRider(ctx, riderId, async (scope) => {
    for (const ride of uploads.map(withNewId)) {
      rides.push(ride);
      await storeRide(scope, { provider: 'strava', externalId: ride.id, recording: recordingOf(ride) });
    }
    await settle(scope);
  });
}

async function noteFtp({ ctx, riderId, start }: Season, isDue: (day: number) => boolean): Promise<void> {
  for (const { day, watts } of FTP_HISTORY.filter((entry) => isDue(entry.day))) {
    const entry = { kind: 'ftp', value: watts, effectiveDate: plusDays(start, day) } as const;
    await withRider(ctx, riderId, (scope) => addEntry(scope, entry, 'manual'));
  }
}

function styleFor({ date, family, isKey }: WorkoutRow): RideStyle {
  if (family === 'long_ride' || weekdayOf(date) % 6 === 0) return 'outdoors';
  return isKey && getDayOfYear(parseISO(date)) % 3 === 0 ? 'fading' : 'trainer';
}

/** Null on a rest day, and on key days from a point on until one of them has been made up. */
async function workoutToRide(
  { ctx: { db }, riderId, start }: Season,
  date: LocalDate,
): Promise<WorkoutRow | null> {
  const isOwn = eq(workouts.userId, riderId);
  const [workout] = await db
    .select()
    .from(workouts)
    .where(and(isOwn, eq(workouts.date, date)));
  if (!workout?.isKey || daysBetween(start, date) < MISSES_A_WORKOUT_FROM_DAY) return workout ?? null;
  return (await db.$count(workouts, and(isOwn, isNotNull(workouts.madeUpOn)))) ? workout : null;
}

async function rideDay(season: Season, date: LocalDate, isLast: boolean): Promise<void> {
  const outing = { seed: daysBetween(season.start, date), ftpW: TRUE_FTP_W, trueFtpW: TRUE_FTP_W };
  const workout = await workoutToRide(season, date);
  if (workout) {
    const { steps, calibration, title: name } = workout;
    const recipe: Recipe = { kind: 'workout', workout: { steps, calibration }, style: styleFor(workout) };
    const start = addHours(parseISO(date), 7);
    await addRides(season, [
      localUpload(recipe, { ...outing, start, name, ftpW: calibration.ftpW ?? STOCK_FTP_W }),
    ]);
  }
  if (isLast)
    await addRides(season, [
      localUpload(HILL_CLIMB, { ...outing, start: addHours(parseISO(date), 18), name: 'Club hill climb' }),
    ]);
}

export async function liveDemoSeason(today: ServerContext): Promise<Pick<Season, 'riderId' | 'rides'>> {
  const yesterday = plusDays(toLocalDate(today.clock.now()), -1);
  const start = plusDays(mondayOf(yesterday), -7 * PLAN_WEEKS.ridden);
  let now = parseISO(start);
  const ctx = { ...today, clock: { now: () => now } };

  const { riderId } = await signUp(ctx, DEMO_LOGIN);
  const season: Season = { ctx, riderId, start, rides: [] };
  await startPlan(season);
  await noteFtp(season, (day) => day < 0);
  await addRides(season, stockRides(now, HISTORY_DAYS));
  await generatePlan(ctx, { riderId }, { number: 1, isLast: true });

  for (const date of datesThrough(start, yesterday)) {
    now = addHours(parseISO(date), 21);
    await passMidnight(ctx, { riderId });
    await rideDay(season, date, date === yesterday);
    await noteFtp(season, (day) => day === daysBetween(start, date));
  }

  await passMidnight(today, { riderId });
  await extendAccess(today, DEMO_LOGIN.email, 365);
  await today.db
    .update(celebrations)
    .set({ state: 'dismissed' })
    .where(and(eq(celebrations.userId, riderId), lt(celebrations.date, yesterday)));
  return season;
}
