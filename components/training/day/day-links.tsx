import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { LocalDate } from '@/domain/calendar';
import type { Day } from '@/hooks/use-days';
import { joinFacts } from '@/lib/format/facts';
import { formatRideSize, formatWorkoutSize } from '@/lib/format/workouts';

import { openEvent, openNewEvent } from '../events/event-links';
import { eventKindName } from '../events/event-words';
import { openLibrary, openRide, openWorkout } from '../links';
import { statusLook } from '../workout-status';

interface DayLinksProps {
  day: Day;
  /** Closes the sheet, before another screen opens. */
  onLeave: () => void;
}

function leaving(onLeave: () => void, open: (key: string) => void, key: string): () => void {
  return () => {
    onLeave();
    open(key);
  };
}

export function DayEntries({ day: { event, rides, workouts }, onLeave }: DayLinksProps): ReactNode {
  if (!event && rides.length + workouts.length === 0) return null;
  return (
    <RowGroup>
      {event && (
        <ListRow
          icon="flag-outline"
          title={event.name}
          subtitle={joinFacts(`Priority ${event.priority}`, eventKindName(event))}
          onPress={leaving(onLeave, openEvent, event.id)}
        />
      )}
      {rides.map((ride) => (
        <ListRow
          key={ride.id}
          icon="bicycle-outline"
          title={ride.name}
          subtitle={joinFacts('Your ride', formatRideSize(ride))}
          onPress={leaving(onLeave, openRide, ride.id)}
        />
      ))}
      {workouts.map((workout) => (
        <ListRow
          key={workout.id}
          icon="stats-chart-outline"
          title={workout.title}
          subtitle={joinFacts(statusLook(workout).label, formatWorkoutSize(workout))}
          onPress={leaving(onLeave, openWorkout, workout.id)}
        />
      ))}
    </RowGroup>
  );
}

interface DayAdditionsProps extends DayLinksProps {
  today: LocalDate;
  takesWorkouts: boolean;
  onLog: () => void;
}

export function DayAdditions({ day, today, takesWorkouts, onLeave, onLog }: DayAdditionsProps): ReactNode {
  const { date, event } = day;
  const takesEvent = date >= today && !event;
  if (!takesWorkouts && !takesEvent && date > today) return null;
  return (
    <RowGroup>
      {takesWorkouts && (
        <ListRow
          icon="add-circle-outline"
          title="Add a workout"
          onPress={leaving(onLeave, openLibrary, date)}
        />
      )}
      {takesEvent && (
        <ListRow icon="flag-outline" title="Add an event" onPress={leaving(onLeave, openNewEvent, date)} />
      )}
      {date <= today && <ListRow icon="create-outline" title="Log a ride" onPress={onLog} />}
    </RowGroup>
  );
}
