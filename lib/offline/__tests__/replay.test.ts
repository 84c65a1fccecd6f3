import '@/test/seed-properties';

import fc from 'fast-check';

import { ERROR_STATUS, type ErrorCode } from '@/contract/errors';
import { beginSession } from '@/lib/session/session';
import { showToast } from '@/lib/toast';
import { aSession, RIDER_ID } from '@/test/builders/account';
import { anAlternative, aWorkout, idOf } from '@/test/builders/training';

import { queueAction, restoreActions, useActionQueue } from '../action-queue';
import { replayActions } from '../replay';
import { withQueuedActions, type WorkoutAction } from '../workout-action';

jest.mock('@/lib/toast', () => ({ ...jest.requireActual('@/lib/toast'), showToast: jest.fn() }));

const MISHAPS = [
  'none',
  'lost request',
  'lost reply',
  'server_fault',
  'too_many_tries',
  'signed_out',
] as const;
const ACTIONS: WorkoutAction[] = [
  { kind: 'skip', reason: null },
  { kind: 'swap', alternative: anAlternative({ id: 'other', title: 'Over-unders' }) },
  { kind: 'reschedule', date: '2027-05-16' },
];
const [SKIP, SWAP, RESCHEDULE] = ACTIONS;
const WORKOUT = aWorkout();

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
      deeds.forEach(({ action }, n) =>
        queueAction(RIDER_ID, { ...WORKOUT, id: idOf(n), title: `#${n}` }, action),
      );
      const stale = queued().filter((_, n) => deeds[n].isRegenerated);
      const valid = queued().filter((_, n) => !deeds[n].isRegenerated);
      const accepted = serve(
        [...mishaps],
        stale.map(({ workoutId }) => workoutId),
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
      expect(notices().map((notice) => notice.split(' ')[0])).toEqual(
        stale.map(({ workoutTitle }) => workoutTitle),
      );
    }),
  );
});

test("one rider's actions are never sent in another's session", async () => {
  queueAction(RIDER_ID, WORKOUT, SKIP);
  const accepted = serve();
  await beginSession(aSession({ riderId: idOf(99) }));

  await replayActions(RIDER_ID, async () => {});
  await replayActions(idOf(99), async () => {});

  expect(accepted).toEqual([]);
  expect(queued()).toHaveLength(1);
});

test("a tab that hasn't heard of another tab's action doesn't write over it", async () => {
  queueAction(RIDER_ID, WORKOUT, SKIP);
  useActionQueue.setState({ actions: [] });
  queueAction(RIDER_ID, { ...WORKOUT, id: idOf(2) }, RESCHEDULE);
  serve();
  await replayActions(RIDER_ID, async () => {});

  await restart();
  expect(queued()).toMatchObject([SKIP]);
});

test('a second swap of one workout replaces the first, and no other action', async () => {
  const second = { kind: 'swap', alternative: anAlternative({ id: 'second' }) } as const;
  queueAction(RIDER_ID, { ...WORKOUT, id: idOf(2) }, SWAP);
  for (const action of [SWAP, RESCHEDULE, second]) queueAction(RIDER_ID, WORKOUT, action);

  await restart();
  expect(queued()).toMatchObject([{ workoutId: idOf(2) }, RESCHEDULE, second]);
});

test('an action stays pending until the screens have been refreshed', async () => {
  queueAction(RIDER_ID, WORKOUT, SKIP);
  serve();
  const pendingAtRefresh: number[] = [];

  await replayActions(RIDER_ID, async () => void pendingAtRefresh.push(queued().length));

  expect(pendingAtRefresh).toEqual([1]);
  expect(queued()).toEqual([]);
});

test('queued actions show on their workout in order, and it keeps its id', () => {
  for (const action of [SWAP, RESCHEDULE, SKIP]) queueAction(RIDER_ID, WORKOUT, action);

  expect(withQueuedActions(WORKOUT, queued())).toMatchObject({
    id: WORKOUT.id,
    title: 'Over-unders',
    date: '2027-05-16',
    status: 'skipped',
    isPending: true,
  });
  expect(withQueuedActions({ ...WORKOUT, id: idOf(2) }, queued())).toMatchObject({
    status: 'planned',
    isPending: false,
  });
});

test('a queued skip does not hide a ride that arrived meanwhile', () => {
  queueAction(RIDER_ID, WORKOUT, SKIP);

  expect(withQueuedActions({ ...WORKOUT, status: 'done' }, queued()).status).toBe('done');
});
