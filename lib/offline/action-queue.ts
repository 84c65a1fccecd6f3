import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Action, Maker, QueuedAction } from './action';
import { readStoredAction } from './stored-action';

/** Each action has a key of its own, so that no browser tab can write over another's. */
const KEY_PREFIX = 'action:';

/** Unsent actions, oldest first. Each names its rider, so that it outlives a session and reaches no one else. */
export const useActionQueue = create<{ actions: QueuedAction[] }>(() => ({ actions: [] }));

export function useQueuedActions(riderId: string): QueuedAction[] {
  return useActionQueue(useShallow(({ actions }) => actions.filter((action) => action.riderId === riderId)));
}

export async function restoreActions(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const stored = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  const actions = stored.flatMap((json) => (json ? readStoredAction(json) : []));
  useActionQueue.setState({ actions: actions.sort((a, b) => a.place - b.place) });
}

export function removeActions(isRemoved: (action: QueuedAction) => boolean): void {
  const { actions } = useActionQueue.getState();
  useActionQueue.setState({ actions: actions.filter((action) => !isRemoved(action)) });
  for (const { actionId } of actions.filter(isRemoved)) void AsyncStorage.removeItem(KEY_PREFIX + actionId);
}

/** The action is in the queue at once. The promise says whether it has also been stored. */
export function addAction(action: Action, maker: Maker): Promise<void> {
  const place = (useActionQueue.getState().actions.at(-1)?.place ?? 0) + 1;
  const queued = { ...action, ...maker, actionId: randomUUID(), place };
  useActionQueue.setState(({ actions }) => ({ actions: [...actions, queued] }));
  return AsyncStorage.setItem(KEY_PREFIX + queued.actionId, JSON.stringify(queued));
}
