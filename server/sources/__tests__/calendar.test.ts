import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { plusDays } from '@/domain/calendar';
import { absoluteTarget } from '@/domain/plan/targets';
import { idOf } from '@/domain/workouts/library';
import { connections } from '@/server/db/schema/sources';
import { intervalRecipe } from '@/test/builders/player';
import { type LinkedRider, type SourceServer, startSourceServer } from '@/test/server/sources';

import { syncCalendar } from '../calendar/sync-calendar';
import { openLink } from '../links/link';

let server: SourceServer;
beforeAll(async () => {
  server = await startSourceServer();
  return server.close;
});
beforeEach(() => server.reset());

const WRITE_SCOPE = { garmin: 'WORKOUT_IMPORT', wahoo: 'workouts_write' };

const sentDates = ({ athlete }: LinkedRider) => athlete.calendar.map(({ date }) => date).sort();

async function weekAhead(rider: LinkedRider) {
  const { date: today } = await rider.call('getToday');
  const { workouts } = await rider.call('getPlan');
  return workouts.filter(({ date, status }) => status === 'planned' && date <= plusDays(today, 6));
}

async function expectWeekSent(rider: LinkedRider) {
  const dates = (await weekAhead(rider)).map(({ date }) => date);
  expect(dates).not.toEqual([]);
  expect(sentDates(rider)).toEqual(dates);
  expect(rider.athlete.library.size).toBe(dates.length);
}

describe.each(['garmin', 'wahoo'] as const)("%s's calendar", (provider) => {
  const consent = (rider: LinkedRider, sendsWorkouts = true) =>
    rider.call('sendWorkouts', { params: { provider }, body: { sendsWorkouts } });

  async function sendingRider() {
    const rider = await server.linked(provider);
    await consent(rider);
    await server.drain();
    return rider;
  }

  it('holds the next 7 days only while the rider consents', async () => {
    const rider = await server.linked(provider);
    expect(sentDates(rider)).toEqual([]);

    await consent(rider);
    await server.drain();
    await expectWeekSent(rider);

    await consent(rider, false);
    await server.drain();
    expect([sentDates(rider), rider.athlete.library.size]).toEqual([[], 0]);
  });

  it('follows a skip, a new FTP and the passing days', async () => {
    const rider = await sendingRider();
    const [first] = await weekAhead(rider);
    await rider.call('skipWorkout', { params: { id: first.id }, body: { actionId: first.id } });
    await rider.call('addThreshold', { body: { kind: 'ftp', value: 300 } });
    await server.drain();
    await expectWeekSent(rider);
    const [{ intervals }] = await weekAhead(rider);
    const watts = absoluteTarget(intervals[0].targetHighPct, 300);
    expect(JSON.stringify([...rider.athlete.library.values()])).toMatch(new RegExp(`high":${watts}\\b`, 'i'));

    await server.travelTo('2027-03-05T08:00:00Z');
    await expectWeekSent(rider);
  });

  it('holds sprints as a repeat, with no watts for a trainer to hold', async () => {
    const rider = await sendingRider();
    const [{ id }] = await weekAhead(rider);
    await rider.call('swapWorkout', {
      params: { id },
      body: { actionId: id, alternativeId: idOf(intervalRecipe('sprints', 5, 30)) },
    });
    await server.drain();
    const openRepeat = {
      garmin: /"repeatValue":4,"steps":\[\{[^}]*All out[^}]*"targetType":"OPEN"\}/,
      wahoo:
        /"repeat","exit_trigger_value":3,"intervals":\[\{[^}]*"targets":\[\{"type":"rpe","low":10,"high":10\}\]/,
    };
    expect(JSON.stringify([...rider.athlete.library.values()])).toMatch(openRepeat[provider]);
  });

  it('costs no call when the week is unchanged', async () => {
    const rider = await sendingRider();
    server.sources[provider].requests.length = 0;
    await consent(rider);
    await server.drain();

    expect(server.sources[provider].requests).toEqual([]);
  });

  it('gets no duplicate from two syncs at once, or from one that crashed before noting its work', async () => {
    const rider = await server.linked(provider);
    await consent(rider);
    const link = (await openLink(server.ctx, rider.connectionId, false))!;
    await Promise.all(
      [1, 2].map(() => syncCalendar(link, { riderId: rider.id, connectionId: rider.connectionId })),
    );
    await expectWeekSent(rider);

    await server.ctx.db.update(connections).set({ calendarMarks: null });
    await server.hurry();
    await expectWeekSent(rider);
  });

  it('is emptied on unlinking', async () => {
    const rider = await sendingRider();
    await rider.call('unlink', { params: { provider }, query: {} });

    await expect.poll(() => sentDates(rider)).toEqual([]);
  });

  it("is refused when the consent page didn't allow workouts", async () => {
    const rider = await server.linked(provider, { without: WRITE_SCOPE[provider] });

    await expect(consent(rider)).rejects.toMatchObject({ code: 'not_offered' });
  });

  it('is switched off, with the link intact, when that permission is withdrawn', async () => {
    const rider = await server.linked(provider);
    await server.sources[provider].withdrawScope(rider.athleteId, WRITE_SCOPE[provider]);
    await consent(rider);
    await server.drain();

    expect(await rider.connection()).toMatchObject({ status: 'linked', sendsWorkouts: false });
  });
});

it('never removes a Wahoo workout that has been ridden, or one from another app', async () => {
  const rider = await server.linked('wahoo');
  const params = { provider: 'wahoo' } as const;
  await rider.call('sendWorkouts', { params, body: { sendsWorkouts: true } });
  await server.drain();
  const [ridden, foreign] = rider.athlete.calendar;
  ridden.fields = { ...ridden.fields, 'workout[workout_summary][manual]': 'true' };
  foreign.fields = { ...foreign.fields, 'workout[workout_token]': 'another-app' };
  await rider.call('sendWorkouts', { params, body: { sendsWorkouts: false } });
  await server.drain();

  expect(rider.athlete.calendar).toEqual([ridden, foreign]);
});

it('refuses to send workouts to Strava, or to a source that is not linked', async () => {
  const rider = await server.linked('strava');
  const body = { sendsWorkouts: true };

  await expect(rider.call('sendWorkouts', { params: { provider: 'strava' }, body })).rejects.toMatchObject({
    code: 'not_offered',
  });
  await expect(rider.call('sendWorkouts', { params: { provider: 'wahoo' }, body })).rejects.toMatchObject({
    code: 'no_longer_applies',
  });
});
