import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PushedScreen } from '@/components/ui/pushed-screen';
import { QueryView } from '@/components/ui/query-view';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useRide } from '@/hooks/use-rides';
import { formatDateFrom } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { formatTss } from '@/lib/format/numbers';

import { RideReport } from './ride-report';

export function RideScreen(): ReactNode {
  const query = useRide(useLocalSearchParams<{ id: string }>().id);
  const today = useCurrentDate();
  const ride = query.data;
  const facts =
    ride &&
    joinFacts(
      formatDateFrom(today, ride.localDate, 'shortWithWeekday'),
      formatDuration(ride.durationSec),
      ride.working && formatTss(ride.tss),
    );

  return (
    <PushedScreen title={ride?.name ?? 'Ride'} subtitle={facts}>
      <QueryView query={query} skeleton={[116, 88, 320]}>
        {(loaded) => <RideReport key={loaded.id} ride={loaded} />}
      </QueryView>
    </PushedScreen>
  );
}
