import '@/test/seed-properties';

import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { ERROR_STATUS, type ErrorCode } from '@/contract/errors';
import type { Workout } from '@/contract/workouts';
import { beginSession } from '@/lib/session/session';
import { showToast } from '@/lib/toast';
import { aSession, RIDER_ID } from '@/test/builders/account';
import { anAlternative, aWorkout, idOf } from '@/test/builders/training';

import type { Action } from '../action';
import { addAction, restoreActions, useActionQueue } from '../action-queue';
import { replayActions } from '../replay';
import { reschedule, skip, swap, withQueuedActions } from '../workout-action';

jest.mock('@/lib/toast', () => ({ ...jest.requireActual('@/lib/toast'), showToast: jest.fn() }));

const MISHAPS = [
  'none',
  'lost request',
  'lost reply',
  'server_fault',
  'too_many_tries',
  'signed_out',
] as const;
const SKIP = (workout: Workout) => skip(workout, null);
const SWAP = (workout: Workout) => swap(workout, anAlternative({ id: 'other', title: 'Over-unders' }));
const RESCHEDULE = (workout: Workout) => reschedule(workout, '2027-05-16');
const ACTIONS = [SKIP, SWAP, RESCHEDULE];
const WORKOUT = aWorkout();
const OTHER_WORKOUT = { ...WORKOUT, id: idOf(2) };

const queue = (action: Action) => void addAction(action, { riderId: RIDER_ID, madeOn: '2027-05-10' });
const queued = () => useActionQueue.getState().actions;
const notices = () => jest.mocked(showToast).mock.calls.map(([message]) => message);
const refusal = (code: ErrorCode) =>
  Response.json({ code, message: 'The plan has changed.' }, { status: ERROR_STATUS[code] });

/** A server that logs the id of each action it accepts, behind a connection that has the given mishaps. */
function serve(mishaps: (typeof MISHAPS)[number][] = [], regenerated: string[] = []) {
  const accepted: string[] = [];
  globalThis.fetch = async (url, request) => {
    const mishap = mishaps.shift() ?? 'none';
    if (mishap === 'lost request') throw new TypeError(mishap);
    if (mishap !== 'none' && mishap !== 'lost reply') return refusal(mishap);
    const isGone = regenerated.some((id) => String(url).includes(id));
    if (!isGone) accepted.push(JSON.parse(String(request?.body)).actionId);
    if (mishap === 'lost reply') throw new TypeError(mishap);
    return isGone ? refusal('no_longer_applies') : Response.json({ warnings: [] });
  };
  return accepted;
}

/** Empties memory, and reads back what the device had stored. */
async function restart() {
  useActionQueue.setState({ actions: [] });
  await restoreActions();
}

async function startAfresh() {
  jest.mocked(showToast).mockClear();
  await beginSession(aSession());
}

jest.useFakeTimers();
beforeEach(startAfresh);

test('through lost replies, 401s and restarts, each action arrives in order under one id, or is dropped with a notice', async () => {
  const deeds = fc.array(fc.record({ action: fc.constantFrom(...ACTIONS), isRegenerated: fc.boolean() }), {
    minLength: 1,
  });
  const mishaps = fc.array(fc.constantFrom(...MISHAPS), { maxLength: 30 });
  const closings = fc.array(fc.boolean());

  await fc.assert(
    fc.asyncProperty(deeds, mishaps, closings, async (deeds, mishaps, [...closings]) => {
      await startAfresh();
      deeds.forEach(({ action }, n) => queue(action({ ...WORKOUT, id: idOf(n), title: `#${n}` })));
      const stale = queued().filter((_, n) => deeds[n].isRegenerated);
      const valid = queued().filter((_, n) => !deeds[n].isRegenerated);
      const accepted = serve(
        [...mishaps],
        deeds.flatMap(({ isRegenerated }, n) => (isRegenerated ? idOf(n) : [])),
      );
      const refreshUnlessClosed = async () => {
        if (closings.shift()) throw new Error('The app was closed after the reply came.');
      };

      while (queued().length > 0) {
        await beginSession(aSession());
        await replayActions(RIDER_ID, refreshUnlessClosed).catch(restart);
      }

      const withoutRepeats = accepted.filter((actionId, n) => actionId !== accepted[n - 1]);
      expect(withoutRepeats).toEqual(valid.map(({ actionId }) => actionId));
      expect(notices()).toEqual(stale.map((action) => `${action.refusal} The plan has changed.`));
    }),
  );
});

async function requestsSent() {
  const sent: unknown[] = [];
  globalThis.fetch = async (url, request) => {
    sent.push([String(url), JSON.parse(String(request?.body))]);
    return new Response(null, { status: 204 });
  };
  await replayActions(RIDER_ID, async () => {});
  return sent;
}

test('an action says on which day it was made, however late it is sent', async () => {
  queue(RESCHEDULE(WORKOUT));
  await restart();

  expect(await requestsSent()).toEqual([
    [
      `/workouts/${WORKOUT.id}/reschedule`,
      { actionId: expect.any(String), date: '2027-05-16', madeOn: '2027-05-10' },
    ],
  ]);
});

test('what version 1.0 queued shows as pending, and is sent first under its own ids', async () => {
  const kinds = [
    { kind: 'swap', alternative: { id: 'other', title: 'Over-unders', steps: [{ sec: 600 }] } },
    { kind: 'reschedule', date: '2027-05-16' },
    { kind: 'skip', reason: 'Weather' },
  ];
  for (const [n, kind] of kinds.entries()) {
    const stamp = { actionId: idOf(n), place: n + 1, riderId: RIDER_ID };
    const stored = { ...kind, ...stamp, workoutId: WORKOUT.id, workoutTitle: WORKOUT.title };
    await AsyncStorage.setItem(`action:${idOf(n)}`, JSON.stringify(stored));
  }
  await restart();
  queue(SKIP(OTHER_WORKOUT));

  expect(withQueuedActions(WORKOUT, queued())).toMatchObject({
    title: 'Over-unders',
    steps: WORKOUT.steps,
    date: '2027-05-16',
    status: 'skipped',
  });
  expect(await requestsSent()).toEqual([
    [`/workouts/${WORKOUT.id}/swap`, { actionId: idOf(0), alternativeId: 'other' }],
    [`/workouts/${WORKOUT.id}/reschedule`, { actionId: idOf(1), date: '2027-05-16' }],
    [`/workouts/${WORKOUT.id}/skip`, { actionId: idOf(2), reason: 'Weather' }],
    [`/workouts/${OTHER_WORKOUT.id}/skip`, expect.objectContaining({ madeOn: '2027-05-10' })],
  ]);
  await restart();
  expect(queued()).toEqual([]);
});

test("one rider's actions are never sent in another's session", async () => {
  queue(SKIP(WORKOUT));
  const accepted = serve();
  await beginSession(aSession({ riderId: idOf(99) }));

  await replayActions(RIDER_ID, async () => {});
  await replayActions(idOf(99), async () => {});

  expect(accepted).toEqual([]);
  expect(queued()).toHaveLength(1);
});

test("a tab that hasn't heard of another tab's action doesn't write over it", async () => {
  queue(SKIP(WORKOUT));
  useActionQueue.setState({ actions: [] });
  queue(RESCHEDULE(OTHER_WORKOUT));
  serve();
  await replayActions(RIDER_ID, async () => {});

  await restart();
  expect(queued()).toMatchObject([SKIP(WORKOUT)]);
});

test('an action stays pending until the screens have been refreshed', async () => {
  queue(SKIP(WORKOUT));
  serve();
  const pendingAtRefresh: number[] = [];

  await replayActions(RIDER_ID, async () => void pendingAtRefresh.push(queued().length));

  expect(pendingAtRefresh).toEqual([1]);
  expect(queued()).toEqual([]);
});

test('queued actions show on their workout in order, and it keeps its id', () => {
  for (const action of [SWAP, RESCHEDULE, SKIP]) queue(action(WORKOUT));

  expect(withQueuedActions(WORKOUT, queued())).toMatchObject({
    id: WORKOUT.id,
    title: 'Over-unders',
    date: '2027-05-16',
    status: 'skipped',
    isPending: true,
  });
  expect(withQueuedActions(OTHER_WORKOUT, queued())).toMatchObject({
    status: 'planned',
    isPending: false,
  });
});

test('a queued skip does not hide a ride that arrived meanwhile', () => {
  queue(SKIP(WORKOUT));

  expect(withQueuedActions({ ...WORKOUT, status: 'done' }, queued()).status).toBe('done');
});
