import { router } from 'expo-router';

export function openWorkout(id: string): void {
  router.navigate({ pathname: '/workouts/[id]', params: { id } });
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

export function openConnect(): void {
  router.navigate('/connect');
}

export function openPaywall(): void {
  router.navigate('/subscribe');
}
