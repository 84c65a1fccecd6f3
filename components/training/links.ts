import { router } from 'expo-router';

import type { LocalDate } from '@/domain/calendar';

export function openWorkout(id: string): void {
  router.navigate({ pathname: '/workouts/[id]', params: { id } });
}

/** To add a workout to that day, or to choose one in place of `workoutId`. */
export function openLibrary(date: LocalDate, workoutId?: string): void {
  router.navigate({ pathname: '/library', params: { date, workoutId } });
}

export function openRide(id: string): void {
  router.navigate({ pathname: '/rides/[id]', params: { id } });
}

export function openChanges(): void {
  router.navigate('/changes');
}

export function openCoaching(): void {
  router.navigate('/settings/coaching');
}

export function openAvailability(): void {
  router.navigate('/settings/availability');
}

export function openConnect(): void {
  router.navigate('/connect');
}

/** The way out of a screen that is empty for want of rides. */
export const ADD_RIDES = { label: 'Add your rides', onPress: openConnect };

export function openPaywall(): void {
  router.navigate('/subscribe');
}
