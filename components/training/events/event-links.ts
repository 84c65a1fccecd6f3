import { router } from 'expo-router';

import type { LocalDate } from '@/domain/calendar';

export function openEvent(id: string): void {
  router.navigate({ pathname: '/events/[id]', params: { id } });
}

export function openNewEvent(date?: LocalDate): void {
  router.navigate({ pathname: '/events/edit', params: { date } });
}

export function openEventEditor(id: string): void {
  router.navigate({ pathname: '/events/edit', params: { id } });
}

export function openPlanSummary(): void {
  router.navigate('/plan-summary');
}
