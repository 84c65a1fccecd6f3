import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Cell, TableRow } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import type { LongerDay } from '@/domain/events/preparation';
import { usePendingActions, useQueueAction } from '@/hooks/use-actions';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatDate } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/durations';

export function LongerDays({ days }: { days: LongerDay[] }): ReactNode {
  const queueAction = useQueueAction();
  const isOnline = useIsOnline();
  const isPending = usePendingActions('setDay').some(({ input }) =>
    days.some(({ date }) => date === input.params.date),
  );
  const offer =
    days.length === 1 ? `Add one ${formatDuration(days[0].minutes * 60)} day` : 'Add these two days';

  function accept(): void {
    for (const { date, minutes } of days) {
      const refusal = `${formatDate(date, 'longWithWeekday')} wasn't made longer.`;
      queueAction({
        route: 'setDay',
        input: { params: { date }, body: { minutes, isGroupRide: false } },
        refusal,
      });
    }
  }

  return (
    <View className="gap-2 pt-1">
      <View>
        {days.map(({ date, minutes, replacesGroupRide }) => (
          <TableRow key={date}>
            <View className="shrink grow">
              <Text variant="secondary" tone="ink">
                {formatDate(date, 'longWithWeekday')}
              </Text>
              {replacesGroupRide && <Text variant="caption">In place of your group ride</Text>}
            </View>
            <Cell weight="bold" tone="ink">
              {formatDuration(minutes * 60)}
            </Cell>
          </TableRow>
        ))}
      </View>
      <Button
        label={isPending && !isOnline ? 'Waiting to sync' : offer}
        busy={isPending && isOnline}
        disabled={isPending && !isOnline}
        onPress={accept}
      />
      <Text variant="caption" className="text-center">
        You can give any other day more time in Plan.
      </Text>
    </View>
  );
}
