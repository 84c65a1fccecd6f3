import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { openWorkout } from '@/components/training/links';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import type { Ride } from '@/contract/rides';
import type { TargetBasis } from '@/domain/plan/workout';
import { formatOrigin, SOURCE_NAMES } from '@/lib/format/origins';

function SourceRow({ source }: { source: Ride['sources'][number] }): ReactNode {
  const { provider, device, url } = source;
  if (provider === 'manual') return null;
  const name = provider === 'file' ? 'a ride file' : SOURCE_NAMES[provider];
  const subtitle = device ? formatOrigin(source) : undefined;
  if (url)
    return (
      <ListRow
        icon="open-outline"
        title={`View on ${name}`}
        subtitle={subtitle}
        onPress={() => openURL(url)}
      />
    );
  return <ListRow icon="download-outline" title={`From ${name}`} subtitle={subtitle} />;
}

interface RideOptionsProps {
  ride: Ride;
  onLink: () => void;
  onEdit: () => void;
  onExclude: (sensor: TargetBasis, isExcluded: boolean) => void;
  onDelete: () => void;
}

export function RideOptions({ ride, onLink, onEdit, onExclude, onDelete }: RideOptionsProps): ReactNode {
  const { workout, sources, isPowerExcluded, isHrExcluded } = ride;
  return (
    <RowGroup>
      {!ride.note && <ListRow icon="document-text-outline" title="Add a note" onPress={onEdit} />}
      {workout && (
        <ListRow
          icon="calendar-clear-outline"
          title="Planned workout"
          subtitle={workout.title}
          onPress={() => openWorkout(workout.id)}
        />
      )}
      {workout && <ListRow icon="link-outline" title="Change or unlink workout" onPress={onLink} />}
      {sources.map((source, index) => (
        <SourceRow key={index} source={source} />
      ))}
      {(ride.np !== null || isPowerExcluded) && (
        <SwitchRow
          icon="flash-off-outline"
          title="Exclude power as faulty"
          subtitle="Keeps it out of your load, curve and records"
          value={isPowerExcluded}
          onChange={(isExcluded) => onExclude('power', isExcluded)}
        />
      )}
      {(ride.avgHr !== null || isHrExcluded) && (
        <SwitchRow
          icon="heart-dislike-outline"
          title="Exclude heart rate as faulty"
          subtitle="Keeps it out of your load, score and estimates"
          value={isHrExcluded}
          onChange={(isExcluded) => onExclude('hr', isExcluded)}
        />
      )}
      <ListRow icon="trash-outline" tone="bad" title="Delete ride" trailing={null} onPress={onDelete} />
    </RowGroup>
  );
}
