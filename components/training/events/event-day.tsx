import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { EventSummary, RiderEvent } from '@/contract/events';
import { isRidden } from '@/domain/events/debrief';
import { useProfile } from '@/hooks/use-account';
import { useEvents } from '@/hooks/use-events';
import { joinFacts } from '@/lib/format/facts';
import { elevationIn, formatMeasure } from '@/lib/format/units';

import { SlimRow } from '../slim-row';
import { openEvent } from './event-links';
import {
  courseLength,
  describePace,
  eventAdvice,
  eventKindName,
  formatCarbs,
  formatEventTime,
} from './event-words';
import { ProfileChart } from './profile-chart';

function DayPlan({ event }: { event: RiderEvent }): ReactNode {
  const { units, isByFeel } = useProfile();
  const { expected, pacing, fuel } = event;
  if (!expected || !pacing || !fuel) return null;
  return (
    <>
      <ProfileChart event={event} units={units} />
      <View className="flex-row flex-wrap justify-between gap-3">
        <Stat value={formatEventTime(expected.movingSec)} label="Expected" />
        <Stat
          value={describePace(pacing.overall, expected.movingSec, isByFeel).figure}
          label="Overall effort"
        />
        {fuel.carbsG > 0 && <Stat value={formatCarbs(fuel)} label="Carbs an hour" />}
      </View>
    </>
  );
}

/** Leads Today on an event's day: the plan for it, and then the way to its debrief. */
export function EventDay({ event }: { event: EventSummary }): ReactNode {
  const { units } = useProfile();
  const details = useEvents().data?.find(({ id }) => id === event.id);
  const ride = isRidden(event) ? event.ride : null;
  const { distanceM, climbM } = event;
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <SectionLabel icon="flag" tone="accent">
          Event day
        </SectionLabel>
        <Text variant="title">{event.name}</Text>
        <Text variant="secondary">
          {joinFacts(
            eventKindName(event),
            distanceM !== null && formatMeasure(courseLength(units, distanceM)),
            climbM !== null && `${formatMeasure(elevationIn(units, climbM))} of climbing`,
          )}
        </Text>
      </View>
      {ride ? (
        <Stat
          size="hero"
          value={formatEventTime(ride.durationSec)}
          label="Ridden. Now eat, drink and rest."
        />
      ) : (
        <>
          {details && <DayPlan event={details} />}
          <Text variant="secondary">{eventAdvice(event)}</Text>
        </>
      )}
      <Button label={ride ? 'See how it went' : 'Open your event plan'} onPress={() => openEvent(event.id)} />
    </Card>
  );
}

export function EventDebriefRow({ event }: { event: EventSummary }): ReactNode {
  return <SlimRow icon="flag" label={`See how ${event.name} went`} onPress={() => openEvent(event.id)} />;
}
