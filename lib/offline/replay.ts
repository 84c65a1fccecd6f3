import { pick } from 'es-toolkit';

import type { ActionResult } from '@/contract/workouts';
import type { LocalDate } from '@/domain/calendar';
import { api, type InputArgs } from '@/lib/backend/api';
import { hasCode, messageOf } from '@/lib/backend/api-error';
import { useSession } from '@/lib/session/session';
import { showToast } from '@/lib/toast';

import type { ActionRoute, Call, QueuedAction } from './action';
import { removeActions, useActionQueue } from './action-queue';

/** Calls the route, with `stamp` added to its body. */
export function sendAction(
  { route, input }: Call,
  stamp: { actionId: string; madeOn?: LocalDate; isPreview?: boolean },
): Promise<Partial<ActionResult> | void> {
  const stamped = { ...input, body: { ...input.body, ...stamp } };
  return api(route, ...([stamped] as InputArgs<ActionRoute>)) as Promise<Partial<ActionResult> | void>;
}

/** What the rider should hear, if anything, of the server's last word on an action. It throws when there was none. */
async function deliver(action: QueuedAction): Promise<string | undefined> {
  try {
    return (await sendAction(action, pick(action, ['actionId', 'madeOn'])))?.warnings?.join(' ');
  } catch (error) {
    if (!hasCode(error, 'no_longer_applies', 'not_found', 'invalid_input', 'too_large')) throw error;
    return `${action.refusal} ${messageOf(error)}`;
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
    const notice = await deliver(action);
    await refresh();
    removeActions((queued) => queued.actionId === actionId);
    if (notice) showToast(notice);
  }
}
