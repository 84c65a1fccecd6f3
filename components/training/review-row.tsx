import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { type LocalDate, plusDays } from '@/domain/calendar';
import { formatDateRange } from '@/lib/format/dates';

import { SlimRow } from './slim-row';

export function openReview(): void {
  router.navigate('/review');
}

export function ReviewRow({ monday }: { monday: LocalDate }): ReactNode {
  const dates = formatDateRange(monday, plusDays(monday, 6));
  return <SlimRow icon="calendar-clear" label="Your week in review" figure={dates} onPress={openReview} />;
}
