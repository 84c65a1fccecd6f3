// test/releases/1.json.gz holds a database that release 1.0 wrote, and what that release answered from it. Its rider
// has ridden a week, changed coach, missed a workout, made one choice of each kind and booked a trip.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { pick } from 'es-toolkit';
import { Client } from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { prescribe } from '@/domain/plan/prescribe';
import { apiClient } from '@/test/server/api-client';
import { actionOn } from '@/test/server/planning';
import { createScratchDatabase } from '@/test/server/scratch-database';
import { startTestServer } from '@/test/server/test-server';

const { dump, replies: old } = JSON.parse(gunzipSync(readFileSync('test/releases/1.json.gz')).toString());
const SEEN = [
  'id',
  'date',
  'title',
  'intervals',
  'plannedTss',
  'plannedSec',
  'status',
  'skipReason',
  'movedFrom',
  'ride',
];

let database, server, call;

beforeAll(async () => {
  database = await createScratchDatabase();
  const client = new Client(database.url);
  await client.connect();
  await client.query(dump).finally(() => client.end());
  server = await startTestServer({ environment: { DATABASE_URL: database.url } });
  await server.travelTo('2027-03-11T09:00:00Z');
  ({ call } = apiClient(server.api, old.token));
});
afterAll(() => server.close().then(database.drop));

const workoutsOn = async (date) =>
  (await call('getPlan')).workouts.filter((workout) => workout.date === date);

test('past workouts, the coming fortnight and the choices in it are as the rider saw them', async () => {
  const plan = await call('getPlan');
  const near = ({ workouts }) =>
    workouts.filter(({ date }) => date <= '2027-03-24').map((workout) => pick(workout, SEEN));
  expect(near(plan)).toEqual(near(old.plan));
  expect(plan).toMatchObject(
    pick(old.plan, ['status', 'start', 'end', 'version', 'goal', 'completedTss', 'timeOff']),
  );
  expect(plan.workouts.slice(0, 4)).toMatchObject(
    old.plan.workouts.slice(0, 4).map(({ note }) => ({ note, personaId: 'polarized' })),
  );
  expect(plan.workouts.at(-1).calibration.factor).toBe(1.03);
});

test('each workout gains the repeats, zone and level that the planner would give it', async () => {
  const { workouts } = await call('getPlan');
  for (const workout of workouts)
    expect(workout).toMatchObject(
      pick(prescribe(workout, workout.calibration), ['steps', 'intervals', 'zone', 'level']),
    );
  expect(workouts[0].structure).toContainEqual(expect.objectContaining({ times: expect.any(Number) }));
});

test('rides, scores, fitness and records are unchanged', async () => {
  for (const ride of old.rides) {
    expect(await call('getRide', { params: ride })).toMatchObject({
      ...pick(ride, ['name', 'localDate', 'durationSec', 'np', 'tss', 'bestPower', 'plannedWorkoutId']),
      score: pick(ride.score, ['total', 'power', 'duration', 'zones', 'feedback']),
    });
  }
  expect((await call('getFitness', { query: { range: '6w' } })).days).toEqual(old.fitness);
  expect((await call('getRecords')).records).toEqual(old.records);
  expect((await call('getEvents')).events).toMatchObject([{ name: 'Three Valleys', priority: 'A' }]);
  expect((await call('getAbility')).levels).not.toEqual([]);
});

test('changes keep their ids and their words, under one that tells of the new plan', async () => {
  const standing = old.changes.filter(({ isUndone }) => !isUndone);
  const [latest, ...earlier] = (await call('getPlanChanges', { query: {} })).changes;
  expect(latest).toMatchObject({
    title: 'Plan updated',
    madeBy: 'coach',
    madeOn: '2027-03-11',
    canUndo: false,
  });
  expect(earlier).toMatchObject(
    standing.map((change) => pick(change, ['id', 'madeOn', 'madeBy', 'title', 'cause', 'before', 'after'])),
  );
});

test('actions that a device had queued still apply', async () => {
  const [today, sunday] = ['2027-03-11', '2027-03-21'].map((day) =>
    old.plan.workouts.find(({ date }) => date === day),
  );
  const [alternativeId] = old.alternatives.find(({ workoutId }) => workoutId === today.id).ids;
  await call('swapWorkout', actionOn(today, { alternativeId }));
  await call('rescheduleWorkout', actionOn(sunday, { date: '2027-03-19' }));
  expect(await workoutsOn('2027-03-11')).toMatchObject([{ id: today.id, family: alternativeId }]);
  expect(await workoutsOn('2027-03-19')).toMatchObject([pick(sunday, ['id', 'title', 'intervals'])]);
});

test('the old choices outlast a new coach, and each can be taken back', async () => {
  await call('changeCoaching', { body: { personaId: 'motivational' } });
  await server.drain();
  for (const day of ['2027-03-13', '2027-03-14', '2027-03-15', '2027-03-16', '2027-03-18'])
    expect(await workoutsOn(day)).toMatchObject(
      old.plan.workouts.filter(({ date }) => date === day).map((workout) => pick(workout, SEEN)),
    );

  for (const change of old.changes.filter(({ title }) => /moved to|skipped|^Away/.test(title)))
    await call('undoPlanChange', { params: change });
  expect(await workoutsOn('2027-03-15')).toEqual([]);
  for (const day of ['2027-03-14', '2027-03-16', '2027-03-30'])
    expect(await workoutsOn(day)).toMatchObject([{ status: 'planned' }]);
});
