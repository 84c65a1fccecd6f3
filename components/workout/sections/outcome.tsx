import type { ReactNode } from 'react';
import { View } from 'react-native';

import { WorkoutChoices } from '@/components/training/choices';
import { CountRideButton, longestUnplanned } from '@/components/training/count-ride';
import { Warnings } from '@/components/training/effects';
import { openRide } from '@/components/training/links';
import { PENDING_LOOK } from '@/components/training/workout-status';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { StatusMark } from '@/components/ui/status-mark';
import type { Day } from '@/hooks/use-days';
import { joinFacts } from '@/lib/format/facts';
import { formatWhole } from '@/lib/format/numbers';
import { formatMakeUp, formatRideSize } from '@/lib/format/workouts';
import type { ShownWorkout } from '@/lib/offline/workout-action';

/** What has become of the workout, where there is more to say than its status. */
export function Outcome({ workout, day }: { workout: ShownWorkout; day: Day | undefined }): ReactNode {
  const { ride, status, isPending, choices } = workout;
  const makeUp = formatMakeUp(workout);
  const warnings = status === 'planned' && day ? day.warnings : [];
  const hasMarks = isPending || makeUp !== null || warnings.length > 0;
  const unplanned = status !== 'done' && day && !day.event && longestUnplanned(day.rides);
  return (
    <>
      {(hasMarks || choices.length > 0) && (
        <View
          className={`rounded-row border px-4 ${isPending ? 'border-dashed border-caution' : 'border-line'}`}
        >
          {hasMarks && (
            <View className="gap-1 py-2.5">
              {isPending && <StatusMark {...PENDING_LOOK} />}
              {makeUp && <StatusMark icon="shuffle-outline" tone="soft" label={makeUp} />}
              <Warnings warnings={warnings} />
            </View>
          )}
          <WorkoutChoices workout={workout} />
        </View>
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
      {unplanned && (
        <RowGroup>
          <ListRow
            icon="bicycle-outline"
            title={unplanned.name}
            subtitle={joinFacts('Ridden that day', formatRideSize(unplanned))}
            trailing={<CountRideButton ride={unplanned} workout={workout} />}
          />
        </RowGroup>
      )}
    </>
  );
}
