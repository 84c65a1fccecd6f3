import { useState } from 'react';

import type { PlanWeek } from '@/contract/plans';
import { type LocalDate, mondayOf } from '@/domain/calendar';

export interface ShownWeek {
  weeks: PlanWeek[];
  index: number;
  /** Of the week that holds today, or -1 once the plan is over. */
  todayIndex: number;
  show: (index: number) => void;
}

/** The calendar follows today until the rider picks another week. */
export function useShownWeek(weeks: PlanWeek[], today: LocalDate): ShownWeek {
  const [pickedMonday, setPickedMonday] = useState<LocalDate | null>(null);
  const indexOf = (monday: LocalDate | null): number => weeks.findIndex((week) => week.monday === monday);
  const todayIndex = indexOf(mondayOf(today));
  return {
    weeks,
    index: [indexOf(pickedMonday), todayIndex].find((index) => index >= 0) ?? weeks.length - 1,
    todayIndex,
    show: (index) => setPickedMonday(index === todayIndex ? null : weeks[index].monday),
  };
}
