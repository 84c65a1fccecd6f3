import { sumBy } from 'es-toolkit';

import type { IconName } from '@/components/ui/icon';
import type { DayAvailability, EventType, Focus, Goal, Level, PersonaId } from '@/domain/rider';
import { formatDuration } from '@/lib/format/durations';
import { formatCount } from '@/lib/format/numbers';

export const LEVEL_CHOICES: Record<Level, { title: string; subtitle: string }> = {
  beginner: { title: 'Beginner', subtitle: 'New to training, or back after a long break' },
  intermediate: { title: 'Intermediate', subtitle: 'Riding most weeks for a year or more' },
  advanced: { title: 'Advanced', subtitle: 'Used to intervals and long rides' },
  competitive: { title: 'Competitive', subtitle: 'Racing, with years of training' },
};

export const FOCUS_CHOICES: Record<Focus, { title: string; subtitle: string; icon: IconName }> = {
  ftp: { title: 'Raise FTP', subtitle: 'Hold more power for an hour', icon: 'speedometer-outline' },
  climbing: { title: 'Climbing power', subtitle: 'Get up long hills faster', icon: 'trending-up' },
  endurance: { title: 'Endurance', subtitle: 'Ride further and finish strong', icon: 'infinite' },
  sprint: { title: 'Sprint', subtitle: 'Sharpen your jump and top speed', icon: 'flash-outline' },
};

export const EVENT_TYPE_NAMES: Record<EventType, string> = {
  gran_fondo: 'Gran fondo',
  sportive: 'Sportive',
  race: 'Race',
};

export const PERSONA_ICONS: Record<PersonaId, IconName> = {
  data: 'analytics',
  polarized: 'contrast',
  motivational: 'flame',
};

/** Of every stepper that sets a day's time. */
export const STEP_MINUTES = 15;

export function goalName(goal: Goal): string {
  return goal.kind === 'event' ? goal.eventName : FOCUS_CHOICES[goal.focus].title;
}

export function describeWeek(availability: Pick<DayAvailability, 'minutes'>[]): string {
  const sec = sumBy(availability, ({ minutes }) => minutes * 60);
  return `${formatCount(availability.length, 'day')} · up to ${formatDuration(sec)} a week`;
}
