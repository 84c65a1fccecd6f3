import { formatDuration } from 'date-fns/formatDuration';
import { sumBy } from 'es-toolkit';

export function reminderOf(workouts: { title: string; plannedSec: number }[]): {
  title: string;
  body: string;
} {
  const minutes = Math.round(sumBy(workouts, ({ plannedSec }) => plannedSec) / 60);
  const length = formatDuration({ hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  return {
    title: `Today: ${workouts.map(({ title }) => title).join(' and ')}`,
    body: `${length}. If that doesn't fit, you can shorten or reschedule it.`,
  };
}
