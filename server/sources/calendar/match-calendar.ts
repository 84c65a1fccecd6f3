import { localDateAt, plusDays } from '@/domain/calendar';

import { deleteIfThere, type SourceApi } from '../wire/source-http';
import type { CalendarWorkout, SourceCalendar } from './source-calendar';

/** Either side of today: beyond the week ahead in any time zone, and back to what a long outage left. */
const REACH_DAYS = 14;

/** Works from what the source says it holds, so a sync that was cut short leaves no duplicate. */
export async function matchCalendar(
  calendar: SourceCalendar,
  api: SourceApi,
  wanted: CalendarWorkout[],
  now: Date,
): Promise<void> {
  const today = localDateAt(now, 'UTC');
  const missing = new Map(wanted.map((workout) => [workout.mark, workout]));
  for (const entry of await calendar.list(api, plusDays(today, -REACH_DAYS), plusDays(today, REACH_DAYS))) {
    const isWanted = missing.delete(entry.mark);
    if (!isWanted) for (const url of entry.urls) await deleteIfThere(api, url);
  }
  for (const workout of missing.values()) await calendar.add(api, workout, now);
}
