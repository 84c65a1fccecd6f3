import type { LocalDate } from '@/domain/calendar';
import type { Day } from '@/hooks/use-days';

import { TIME_OFF_WORDS } from '../time-off/time-off-words';

/** What to call a day that holds no workout, ride or event. */
export function emptyDayName(day: Day, today: LocalDate): string | undefined {
  if (day.event || day.workouts.length + day.rides.length + day.unsentRides.length > 0) return undefined;
  if (day.timeOff) return TIME_OFF_WORDS[day.timeOff.kind].name;
  if (day.isInPlan) return 'Rest day';
  return day.date < today ? 'No ride' : 'Nothing planned';
}
