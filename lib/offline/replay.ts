import type { ActionResult } from '@/contract/workouts';
import { api } from '@/lib/backend/api';
import { hasCode, messageOf } from '@/lib/backend/api-error';
import { useSession } from '@/lib/session/session';
import { showToast } from '@/lib/toast';

import { removeActions, useActionQueue } from './action-queue';
import type { QueuedAction } from './workout-action';

const DONE_WORDS = { skip: 'skipped', swap: 'swapped', reschedule: 'moved' };

function send(action: QueuedAction): Promise<ActionResult> {
  const { actionId } = action;
  const params = { id: action.workoutId };
  switch (action.kind) {
    case 'skip':
      return api('skipWorkout', { params, body: { actionId, reason: action.reason } });
    case 'swap':
      return api('swapWorkout', { params, body: { actionId, alternativeId: action.alternative.id } });
    case 'reschedule':
      return api('rescheduleWorkout', { params, body: { actionId, date: action.date } });
  }
}

/** What the rider should hear, if anything, of the server's last word on an action. It throws when there was none. */
async function settle(action: QueuedAction): Promise<string> {
  try {
    return (await send(action)).warnings.join(' ');
  } catch (error) {
    if (!hasCode(error, 'no_longer_applies', 'not_found', 'invalid_input')) throw error;
    return `${action.workoutTitle} wasn't ${DONE_WORDS[action.kind]}. ${messageOf(error)}`;
  }
}

function nextAction(riderId: string): QueuedAction | undefined {
  if (useSession.getState().riderId !== riderId) return undefined;
  return useActionQueue.getState().actions.find((action) => action.riderId === riderId);
}

/**
 * Sends a rider's actions in order, and rejects at the first that has to be tried again. Each stays queued
 * until `refresh` has fetched its result, so that no screen falls back to how things were before it.
 */
export async function replayActions(riderId: string, refresh: () => Promise<void>): Promise<void> {
  for (let action = nextAction(riderId); action; action = nextAction(riderId)) {
    const { actionId } = action;
    const notice = await settle(action);
    await refresh();
    removeActions((queued) => queued.actionId === actionId);
    if (notice) showToast(notice);
  }
}
