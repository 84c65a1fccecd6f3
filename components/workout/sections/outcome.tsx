import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openChanges, openRide } from '@/components/training/links';
import { PENDING_LOOK } from '@/components/training/workout-status';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import type { LocalDate } from '@/domain/calendar';
import { formatDate } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';
import { formatWhole } from '@/lib/format/numbers';
import type { ShownWorkout } from '@/lib/offline/workout-action';

function historyOf({ status, ride, movedFrom, madeUpOn, skipReason }: ShownWorkout): string {
  return joinFacts(
    movedFrom && `Moved here from ${formatDate(movedFrom, 'shortWithWeekday')}`,
    status === 'done' && !ride && 'Marked as done by you',
    status === 'skipped' && skipReason && `Your reason: ${skipReason}`,
    madeUpOn && `Make-up on ${formatDate(madeUpOn, 'shortWithWeekday')}`,
  );
}

/** What has become of the workout, where there is more to say than its status. */
export function Outcome({ workout, today }: { workout: ShownWorkout; today: LocalDate }): ReactNode {
  const { ride, isPending } = workout;
  const history = historyOf(workout);
  return (
    <>
      {(isPending || history !== '') && (
        <View
          className={`gap-1 rounded-row border px-4 py-2.5 ${isPending ? 'border-dashed border-caution' : 'border-line'}`}
        >
          {isPending && <StatusMark {...PENDING_LOOK} />}
          {history !== '' && <Text variant="secondary">{history}</Text>}
        </View>
      )}
      {workout.status === 'skipped' && workout.date >= today && !isPending && (
        <RowGroup>
          <ListRow
            icon="arrow-undo-outline"
            title="Changed your mind?"
            subtitle="A skip can be taken back in the list of changes"
            onPress={openChanges}
          />
        </RowGroup>
      )}
      {ride && (
        <RowGroup>
          <ListRow
            icon="bicycle-outline"
            title="See the ride"
            subtitle={joinFacts(
              `${formatWhole(ride.tss)} TSS ridden`,
              ride.score !== null && `Execution Score ${ride.score}`,
            )}
            onPress={() => openRide(ride.id)}
          />
        </RowGroup>
      )}
    </>
  );
}
