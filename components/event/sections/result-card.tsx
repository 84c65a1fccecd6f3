import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import {
  courseLength,
  formatEventTime,
  TIMED_TO_THE_SECOND_UNDER_SEC,
} from '@/components/training/events/event-words';
import { openRide } from '@/components/training/links';
import { LogRideSheet } from '@/components/training/log-ride-sheet';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { RiderEvent } from '@/contract/events';
import { coverageOf } from '@/domain/events/debrief';
import type { Units } from '@/domain/rider';
import { useIsAddingFiles, useRideUpload } from '@/hooks/use-ride-upload';
import { formatEffort } from '@/lib/format/durations';
import { formatTss } from '@/lib/format/numbers';
import { formatMeasure } from '@/lib/format/units';

function describeGap(riddenSec: number, predictedSec: number): string {
  const stepSec = predictedSec < TIMED_TO_THE_SECOND_UNDER_SEC ? 1 : 60;
  const gapSec = (Math.round(riddenSec / stepSec) - Math.round(predictedSec / stepSec)) * stepSec;
  return gapSec === 0
    ? 'Right on time'
    : `${formatEffort(Math.abs(gapSec))} ${gapSec < 0 ? 'faster' : 'slower'}`;
}

function NoRide({ event }: { event: RiderEvent }): ReactNode {
  const [isLogging, setIsLogging] = useState(false);
  const { pickFiles } = useRideUpload();
  const isAddingFiles = useIsAddingFiles();
  return (
    <>
      <Notice
        icon="bicycle"
        title="No ride on this day"
        message="If you rode it, add the ride to see how it went."
        actions={[
          { label: 'Add a ride file', onPress: pickFiles, busy: isAddingFiles },
          { label: 'Log a ride', onPress: () => setIsLogging(true) },
        ]}
      />
      {isLogging && <LogRideSheet date={event.date} onClose={() => setIsLogging(false)} />}
    </>
  );
}

/** Time is held against the prediction only where the ride covered the course. */
export function ResultCard({ event, units }: { event: RiderEvent; units: Units }): ReactNode {
  const { ride, expected } = event;
  if (!ride) return <NoRide event={event} />;
  const coverage = coverageOf(event, ride);
  const isComparable = coverage === 'whole' || coverage === 'unmeasured';
  const predictedSec = isComparable && expected?.source !== 'stated' ? expected?.movingSec : undefined;
  const [headline, caption] = predictedSec
    ? [
        coverage === 'whole' && describeGap(ride.durationSec, predictedSec),
        `Predicted ${formatEventTime(predictedSec)}`,
      ]
    : [
        ride.distanceM > 0 && formatMeasure(courseLength(units, ride.distanceM)),
        ride.tss > 0 && formatTss(ride.tss),
      ];

  return (
    <Touchable
      accessibilityHint="Opens the ride"
      onPress={() => openRide(ride.id)}
      className="gap-1 rounded-card bg-accent p-4"
    >
      <View className="flex-row items-center gap-2">
        <Icon name="flag" size={16} tone="onInk" />
        <Text variant="label" tone="onInk" className="flex-1">
          {coverage === 'whole' ? 'You finished' : 'You rode'}
        </Text>
        <Icon name="chevron-forward" size={18} tone="onInk" />
      </View>
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <Text variant="hero" tone="onInk">
          {formatEventTime(ride.durationSec)}
        </Text>
        <View className="ml-auto items-end">
          {headline && (
            <Text variant="secondary" weight="bold" tone="onInk">
              {headline}
            </Text>
          )}
          {caption && (
            <Text variant="secondary" tone="onInk">
              {caption}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}
