import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { formatEventDate } from '@/components/training/events/event-words';
import { PushedScreen } from '@/components/ui/pushed-screen';
import type { RiderEvent } from '@/contract/events';
import { isRidden } from '@/domain/events/debrief';
import { useProfile } from '@/hooks/use-account';
import { useCurrentDate } from '@/hooks/use-current-date';
import { joinFacts } from '@/lib/format/facts';

import { DebriefScreen } from './debrief-screen';
import { CourseCard } from './sections/course-card';
import { FuelCard } from './sections/fuel-card';
import { PacingCard } from './sections/pacing-card';
import { VerdictCard } from './sections/verdict-card';
import { WithEvent } from './with-event';

export function EventPage({ event }: { event: RiderEvent }): ReactNode {
  const today = useCurrentDate();
  const profile = useProfile();
  const header = {
    title: event.name,
    subtitle: joinFacts(`Priority ${event.priority}`, formatEventDate(event.date, today)),
  };
  // The pacing stays all day, since the ride that has arrived may be only the one to the start.
  const cards = (
    <>
      <CourseCard event={event} units={profile.units} isPast={event.date < today} />
      {event.date > today && <VerdictCard event={event} />}
      {event.date >= today && <PacingCard event={event} profile={profile} />}
      {event.date >= today && event.fuel && <FuelCard fuel={event.fuel} />}
    </>
  );
  return event.date < today || isRidden(event) ? (
    <DebriefScreen {...header} date={event.date} event={event}>
      {cards}
    </DebriefScreen>
  ) : (
    <PushedScreen {...header}>{cards}</PushedScreen>
  );
}

export function EventScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithEvent id={id}>{(event) => <EventPage event={event} />}</WithEvent>;
}
