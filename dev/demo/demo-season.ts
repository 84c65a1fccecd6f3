// The demo rider's past, lived day by day through the product's own code on a clock of its own.
import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { and, eq, lt } from 'drizzle-orm';
import { range } from 'es-toolkit';

import { onboardingSchema } from '@/contract/account';
import { eventChangeSchema, newEventSchema } from '@/contract/events';
import { datesThrough, mondayOf, plusDays, toLocalDate } from '@/domain/calendar';
import { onboard } from '@/server/account/onboarding';
import { signUp } from '@/server/auth/passwords';
import type { ServerContext } from '@/server/context';
import { events } from '@/server/db/schema/events';
import { celebrations } from '@/server/db/schema/records';
import { addEvent, changeEvent } from '@/server/events/edit-events';
import { generatePlan } from '@/server/plans/generate-plan';
import { passMidnight } from '@/server/plans/midnight';
import { changeRider } from '@/server/riders/rider-scope';
import { extendAccess } from '@/server/subscription/purchases';
import { addEntry } from '@/server/thresholds/changes';

import { STOCK_FTP_W, stockRides } from '../sources/stand-in-ride';
import { addRides, liveDay, rideHillClimb, type Season } from './demo-day';
import { DEMO_LOGIN } from './demo-login';

const HISTORY_DAYS = 120;
const PLAN_WEEKS = { ridden: 5, inAll: 20 };
const PAST_FTPS = [
  { daysBefore: HISTORY_DAYS, watts: 228 },
  { daysBefore: 56, watts: 235 },
];
const AVAILABILITY = [
  { weekday: 2, minutes: 90 },
  { weekday: 3, minutes: 90 },
  { weekday: 5, minutes: 90 },
  { weekday: 6, minutes: 120 },
  { weekday: 0, minutes: 240 },
];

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
    availability: AVAILABILITY,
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

/** Every 100 m along 120 km, over three hills. */
function courseAltitudesM(): number[] {
  const hill = (km: number, topKm: number, heightM: number, widthKm: number): number =>
    heightM * Math.exp(-(((km - topKm) / widthKm) ** 2));
  return range(1201).map((place) => {
    const km = place / 10;
    return Math.round(
      120 + 12 * Math.sin(km) + hill(km, 28, 380, 4.5) + hill(km, 63, 560, 6) + hill(km, 101, 300, 3),
    );
  });
}

async function addEvents({ ctx, riderId, start }: Season): Promise<void> {
  await changeRider(ctx, riderId, async (scope) => {
    const [goal] = await scope.tx.select().from(events).where(eq(events.userId, riderId));
    await changeEvent(
      scope,
      goal.id,
      eventChangeSchema.parse({ ...goal, course: courseAltitudesM().join(' ') }),
    );
    const race = {
      name: 'Club time trial',
      type: 'race',
      raceFormat: 'time_trial',
      priority: 'B',
      distanceM: 40_000,
      climbM: 180,
    };
    await addEvent(
      scope,
      newEventSchema.parse({ ...race, date: plusDays(start, 7 * (PLAN_WEEKS.ridden + 3) - 1) }),
    );
  });
}

async function addPastFtps({ ctx, riderId, start }: Season): Promise<void> {
  for (const { daysBefore, watts } of PAST_FTPS) {
    const entry = { kind: 'ftp', value: watts, effectiveDate: plusDays(start, -daysBefore) } as const;
    await changeRider(ctx, riderId, (scope) => addEntry(scope, entry, 'manual'));
  }
}

export async function liveDemoSeason(today: ServerContext): Promise<Pick<Season, 'riderId' | 'rides'>> {
  const yesterday = plusDays(toLocalDate(today.clock.now()), -1);
  const start = plusDays(mondayOf(yesterday), -7 * PLAN_WEEKS.ridden);
  let now = parseISO(start);
  const ctx = { ...today, clock: { now: () => now } };

  const { riderId } = await signUp(ctx, DEMO_LOGIN);
  const season: Season = { ctx, riderId, start, rides: [] };
  await startPlan(season);
  await addPastFtps(season);
  await addRides(season, stockRides(now, HISTORY_DAYS));
  await generatePlan(ctx, { riderId }, { number: 1, isLast: true });

  await addEvents(season);

  for (const date of datesThrough(start, yesterday)) {
    now = addHours(parseISO(date), 21);
    await passMidnight(ctx, { riderId });
    await liveDay(season, date);
  }
  await rideHillClimb(season, yesterday);

  await passMidnight(today, { riderId });
  await extendAccess(today, DEMO_LOGIN.email, 365);
  await today.db
    .update(celebrations)
    .set({ state: 'dismissed' })
    .where(and(eq(celebrations.userId, riderId), lt(celebrations.date, yesterday)));
  return season;
}
