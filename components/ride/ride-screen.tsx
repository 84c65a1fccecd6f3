import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { QueryView } from '@/components/ui/query-view';
import { useRideEffect } from '@/hooks/use-ability';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useRide } from '@/hooks/use-rides';
import { formatDateFrom } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { formatTss } from '@/lib/format/numbers';

import { EditRideSheet } from './edit-ride-sheet';
import { RideReport } from './ride-report';

export function RideScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRide(id);
  const effect = useRideEffect(id);
  const today = useCurrentDate();
  const [isEditing, setIsEditing] = useState(false);
  const edit = (): void => setIsEditing(true);
  const ride = query.data;
  const facts =
    ride &&
    joinFacts(
      formatDateFrom(today, ride.localDate, 'shortWithWeekday'),
      formatDuration(ride.durationSec),
      ride.working && formatTss(ride.tss),
    );

  return (
    <PushedScreen
      title={ride?.name ?? 'Ride'}
      subtitle={facts}
      accessory={ride && <IconButton icon="create-outline" label="Edit name and note" onPress={edit} />}
    >
      <QueryView query={query} isWaiting={effect.isLoading} skeleton={[116, 88, 320]}>
        {(loaded) => <RideReport key={loaded.id} ride={loaded} onEdit={edit} />}
      </QueryView>
      {ride && isEditing && <EditRideSheet ride={ride} onClose={() => setIsEditing(false)} />}
    </PushedScreen>
  );
}
