import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openEventEditor } from '@/components/training/events/event-links';
import { courseLength, eventKindName, formatEventTime } from '@/components/training/events/event-words';
import { ProfileChart } from '@/components/training/events/profile-chart';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { RiderEvent } from '@/contract/events';
import { isBunchRace } from '@/domain/events/event';
import type { Expectation } from '@/domain/events/expectation';
import type { Units } from '@/domain/rider';
import { elevationIn } from '@/lib/format/units';

const SOURCES = {
  rides: 'Moving time, tuned to your own outdoor rides.',
  ftp: 'Moving time, from your FTP and weight.',
  level: 'Moving time, guessed from your experience and weight.',
};

/** To five minutes from an hour up: the ends of a range are not known any better. */
function roughly(sec: number): string {
  return formatEventTime(sec < 3600 ? sec : Math.round(sec / 300) * 300);
}

function ExpectedTime({ event, expected }: { event: RiderEvent; expected: Expectation }): ReactNode {
  const { movingSec, lowSec, highSec, source } = expected;
  return (
    <View className="gap-1.5 border-t border-line pt-3">
      <View className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-1">
        <View accessible>
          <Text variant="caption">{source === 'stated' ? 'The time you gave' : 'Expected time'}</Text>
          <Text variant="headline">{formatEventTime(movingSec)}</Text>
        </View>
        {source !== 'stated' && (
          <View accessible className="ml-auto pb-1">
            <Text variant="caption" className="text-right">
              Likely range
            </Text>
            <Text variant="secondary" weight="bold" tone="ink">
              {`${roughly(lowSec)} – ${roughly(highSec)}`}
            </Text>
          </View>
        )}
      </View>
      {source !== 'stated' && (
        <Text variant="caption">
          {SOURCES[source]}
          {event.climbM === null && ' It assumes flat roads.'}
          {isBunchRace(event) ? ' A bunch can be faster, and stops come on top.' : ' Stops come on top.'}
        </Text>
      )}
    </View>
  );
}

interface CourseCardProps {
  event: RiderEvent;
  units: Units;
  isPast: boolean;
}

export function CourseCard({ event, units, isPast }: CourseCardProps): ReactNode {
  const { distanceM, climbM, expected } = event;
  const edit = (): void => openEventEditor(event.id);
  return (
    <Card className="gap-3">
      <View className="-my-2 -mr-2 flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-4">
          <Stat {...(distanceM ? courseLength(units, distanceM) : { value: eventKindName(event) })} />
          {climbM !== null && (
            <Stat
              value={elevationIn(units, climbM).value}
              unit={`${elevationIn(units, climbM).unit} of climbing`}
            />
          )}
        </View>
        <IconButton plain icon="create-outline" tone="soft" label="Edit event" onPress={edit} />
      </View>
      <ProfileChart event={event} units={units} />
      {!isPast && expected && <ExpectedTime event={event} expected={expected} />}
      {!isPast && !expected && (
        <>
          <Text variant="secondary">
            Add its distance, its time or a course file to get pacing, food and drink, and a verdict on your
            plan.
          </Text>
          <Button label="Add its size" onPress={edit} />
        </>
      )}
    </Card>
  );
}
