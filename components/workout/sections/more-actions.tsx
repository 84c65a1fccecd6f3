import type { ReactNode } from 'react';

import type { WorkoutActionProps } from '@/components/training/actions/action-row';
import { canShorten } from '@/components/training/actions/shorter-times';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { LocalDate } from '@/domain/calendar';

export function MoreActions({
  workout,
  today,
  onOpen,
}: WorkoutActionProps & { today: LocalDate }): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon="share-outline"
        title="Send to bike"
        subtitle="For your bike computer or indoor app"
        onPress={() => onOpen({ sheet: 'send', workout })}
      />
      {canShorten(workout) && (
        <ListRow
          icon="timer-outline"
          title="Short on time"
          subtitle="Refit it to the minutes you have"
          onPress={() => onOpen({ sheet: 'shorten', workout })}
        />
      )}
      {workout.status !== 'done' && workout.date <= today && (
        <ListRow
          icon="checkmark-circle-outline"
          title="I did this"
          subtitle="For a ride that nothing recorded"
          onPress={() => onOpen({ sheet: 'complete', workout })}
        />
      )}
    </RowGroup>
  );
}
