import { TZDate } from '@date-fns/tz';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { setHours } from 'date-fns/setHours';
import { and, eq, getTableColumns, lte, not } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { reminderOf } from '@/domain/ability/reminder';
import { type LocalDate, localDateAt, midnightOf, plusDays } from '@/domain/calendar';

import type { ServerContext } from '../context';
import { reminders } from '../db/schema/ability';
import { devices } from '../db/schema/auth';
import { workouts } from '../db/schema/plans';
import { profiles, subscriptions } from '../db/schema/riders';
import { rides } from '../db/schema/rides';
import { enqueue, type Job, job, type JobKind } from '../jobs/job';
import { replanIfNewDay } from '../plans/midnight';
import { isDormant } from '../riders/dormant';
import { type RiderScope, withRider } from '../riders/rider-scope';
import { subscriptionAt } from '../subscription/subscription-state';

/** After downtime, a reminder later than this is dropped. */
const LATEST_MINUTES = 120;

const QUEUE_REMINDERS: JobKind<Record<string, never>> = { name: 'queue_reminders', cron: '*/5 * * * *' };
const SEND_REMINDER: JobKind<{ riderId: string }> = {
  name: 'send_reminder',
  lane: 'messages',
  key: ({ riderId }) => riderId,
};

function hourOn(date: LocalDate, hour: number, timeZone: string): Date {
  return new Date(setHours(new TZDate(midnightOf(date, timeZone), timeZone), hour).getTime());
}

function nextDue(now: Date, hour: number, timeZone: string): Date {
  const today = localDateAt(now, timeZone);
  const due = hourOn(today, hour, timeZone);
  return due > now ? due : hourOn(plusDays(today, 1), hour, timeZone);
}

export function setReminder(ctx: ServerContext, riderId: string, hour: number | null): Promise<void> {
  return withRider(ctx, riderId, async ({ tx, now, profile }) => {
    await tx.delete(reminders).where(eq(reminders.userId, riderId));
    if (hour !== null)
      await tx
        .insert(reminders)
        .values({ userId: riderId, hour, dueAt: nextDue(now, hour, profile.timeZone) });
  });
}

/** Before the profile takes the new zone. The reminder keeps its day, so that travel neither drops nor repeats it. */
export async function moveReminder({ tx, riderId, profile }: RiderScope, timeZone: string): Promise<void> {
  const isTheirs = eq(reminders.userId, riderId);
  const [reminder] = await tx.select().from(reminders).where(isTheirs);
  if (!reminder) return;
  const dueAt = hourOn(localDateAt(reminder.dueAt, profile.timeZone), reminder.hour, timeZone);
  await tx.update(reminders).set({ dueAt }).where(isTheirs);
}

/** At most once: the reminder moves on to its next day before the gateway is called. */
async function sendReminder(ctx: ServerContext, { riderId }: { riderId: string }): Promise<void> {
  const { db, clock, push, log } = ctx;
  const now = clock.now();
  const isDue = and(eq(reminders.userId, riderId), lte(reminders.dueAt, now));
  const [due] = await db
    .select({
      hour: reminders.hour,
      ...pick(getTableColumns(profiles), ['timeZone', 'notificationsOn']),
      terms: subscriptions,
    })
    .from(reminders)
    .innerJoin(profiles, eq(profiles.userId, reminders.userId))
    .innerJoin(subscriptions, eq(subscriptions.userId, reminders.userId))
    .where(isDue);
  if (!due) return;
  const { hour, timeZone } = due;
  const claimed = await db
    .update(reminders)
    .set({ dueAt: nextDue(now, hour, timeZone) })
    .where(isDue);

  const today = localDateAt(now, timeZone);
  // Negative for one that was due on an earlier day.
  const minutesLate = differenceInMinutes(now, hourOn(today, hour, timeZone));
  const isWanted = due.notificationsOn && subscriptionAt(now, due.terms).state !== 'expired';
  if (!claimed.rowCount || !isWanted || minutesLate < 0 || minutesLate > LATEST_MINUTES) return;

  await replanIfNewDay(ctx, { id: riderId, today });
  const planned = await db
    .select(pick(getTableColumns(workouts), ['title', 'plannedSec']))
    .from(workouts)
    .where(and(eq(workouts.userId, riderId), eq(workouts.date, today), eq(workouts.status, 'planned')));
  if (
    planned.length === 0 ||
    (await db.$count(rides, and(eq(rides.userId, riderId), eq(rides.localDate, today))))
  )
    return;

  const phones = await db
    .select({ token: devices.pushToken, platform: devices.pushPlatform })
    .from(devices)
    .where(eq(devices.userId, riderId));
  for (const { token, platform } of phones) {
    if (!token || !platform) continue;
    await push
      ?.send({ token, platform, ...reminderOf(planned), data: {} })
      .catch((err: unknown) => log.warn({ err }, 'A reminder may not have arrived'));
  }
}

function dueRiders({ db, clock }: ServerContext): Promise<{ riderId: string }[]> {
  const now = clock.now();
  return db
    .select({ riderId: reminders.userId })
    .from(reminders)
    .where(and(lte(reminders.dueAt, now), not(isDormant(reminders.userId, now))));
}

/** Does the jobs' work without the queue, and resolves when it is done. */
export async function sendDueReminders(ctx: ServerContext): Promise<void> {
  for (const rider of await dueRiders(ctx)) await sendReminder(ctx, rider);
}

export const reminderJobs: Job[] = [
  job(QUEUE_REMINDERS, async (ctx) => {
    for (const rider of await dueRiders(ctx)) await enqueue(ctx.db, SEND_REMINDER, rider);
  }),
  job(SEND_REMINDER, sendReminder),
];
