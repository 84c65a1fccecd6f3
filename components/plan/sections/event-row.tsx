import type { ReactNode } from 'react';

import { openEvent } from '@/components/training/events/event-links';
import { eventKindName, formatEventTime } from '@/components/training/events/event-words';
import { type StatusLook, StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import type { RiderEvent } from '@/contract/events';
import { joinFacts } from '@/lib/format/facts';
import { formatRideSize } from '@/lib/format/workouts';

import { EntryCard } from './entry-card';

const RIDDEN_LOOK: StatusLook = { label: 'Ridden', icon: 'checkmark-circle', tone: 'good' };
const UNRIDDEN_LOOK: StatusLook = { label: 'Event day', icon: 'ellipse-outline', tone: 'soft' };

export function EventRow({ event }: { event: RiderEvent }): ReactNode {
  const { ride, expected } = event;
  return (
    <EntryCard
      frame={ride ? 'good' : 'event'}
      heading={
        <>
          <Text variant="rowTitle" numberOfLines={2} className="flex-1">
            {event.name}
          </Text>
          <StatusMark icon="flag" tone="accent" label={`Priority ${event.priority}`} />
        </>
      }
      facts={
        <Text variant="caption">
          {ride
            ? formatRideSize(ride)
            : joinFacts(eventKindName(event), expected && `about ${formatEventTime(expected.movingSec)}`)}
        </Text>
      }
      status={ride ? RIDDEN_LOOK : UNRIDDEN_LOOK}
      onPress={() => openEvent(event.id)}
    />
  );
}
