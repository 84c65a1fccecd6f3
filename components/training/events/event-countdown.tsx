import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { Touchable } from '@/components/ui/touchable';
import type { EventSummary } from '@/contract/events';
import { daysBetween, type LocalDate } from '@/domain/calendar';
import { useIsNarrow } from '@/hooks/use-room-for-text';
import { formatCount } from '@/lib/format/numbers';

import { openEvent } from './event-links';

/** To the A event, or else to the next one. */
export function EventCountdown({ events, date }: { events: EventSummary[]; date: LocalDate }): ReactNode {
  const isNarrow = useIsNarrow();
  const ahead = events.filter((each) => each.date > date);
  const event = ahead.find(({ priority }) => priority === 'A') ?? ahead.at(0);
  if (!event) return null;
  const days = formatCount(daysBetween(date, event.date), 'day');
  return (
    <Touchable
      aria-label={`${days} to go until ${event.name}`}
      onPress={() => openEvent(event.id)}
      className="justify-center"
    >
      <Chip icon="flag" iconTone="accent" label={isNarrow ? days : `${days} to go`} className="min-h-9" />
    </Touchable>
  );
}
