import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';

import type { Workout } from '@/contract/workouts';

import type { QueuedAction, WorkoutAction } from './workout-action';

/** Unsent actions, oldest first. Each names its rider, so that it outlives a session and reaches no one else. */
export const useActionQueue = create<{ actions: QueuedAction[] }>()(
  persist(() => ({ actions: [] as QueuedAction[] }), {
    name: 'action-queue',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useQueuedActions(riderId: string): QueuedAction[] {
  return useActionQueue(useShallow(({ actions }) => actions.filter((action) => action.riderId === riderId)));
}

export function queueAction(riderId: string, workout: Workout, action: WorkoutAction): void {
  const queued = {
    ...action,
    actionId: randomUUID(),
    riderId,
    workoutId: workout.id,
    workoutTitle: workout.title,
  };
  useActionQueue.setState(({ actions }) => ({ actions: [...actions, queued] }));
}

export function removeAction(actionId: string): void {
  useActionQueue.setState(({ actions }) => ({
    actions: actions.filter((action) => action.actionId !== actionId),
  }));
}

export function forgetActions(riderId: string): void {
  useActionQueue.setState(({ actions }) => ({
    actions: actions.filter((action) => action.riderId !== riderId),
  }));
}
