import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chevron, Icon } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { RiderEvent } from '@/contract/events';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useEvents } from '@/hooks/use-events';
import { joinFacts } from '@/lib/format/facts';

import { openEvent, openNewEvent } from './event-links';
import { formatEventDate } from './event-words';

interface RowProps {
  title: string;
  subtitle: string;
  onPress: () => void;
  /** The mark at its start. */
  children: ReactNode;
}

function Row({ title, subtitle, onPress, children }: RowProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} className="min-h-14 flex-row items-center gap-3 py-3">
      <View className="min-w-9 flex-row items-center gap-0.5">{children}</View>
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      <Chevron />
    </Touchable>
  );
}

/** The events ahead. A series shows only its next week. */
export function EventList(): ReactNode {
  const today = useCurrentDate();
  const ahead = useEvents().data?.filter(({ date }) => date >= today) ?? [];
  const rowKey = ({ id, seriesId }: RiderEvent): string => seriesId ?? id;

  return (
    <RowGroup>
      {uniqBy(ahead, rowKey).map((event) => {
        const laterWeeks = ahead.filter((other) => rowKey(other) === rowKey(event)).length - 1;
        return (
          <Row
            key={event.id}
            title={event.name}
            subtitle={joinFacts(
              formatEventDate(event.date, today),
              laterWeeks > 0 && `then ${laterWeeks} more`,
            )}
            onPress={() => openEvent(event.id)}
          >
            <Icon name="flag" tone="accent" />
            <Text variant="chip" weight="bold" tone="accent">
              {event.priority}
            </Text>
          </Row>
        );
      })}
      <Row title="Add an event" subtitle="A race, a sportive or a weekly series" onPress={openNewEvent}>
        <Icon name="add-circle-outline" size={24} />
      </Row>
    </RowGroup>
  );
}
