import type { ReactNode } from 'react';
import { View } from 'react-native';

import { zoneColor } from '@/components/charts/zone-colors';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Swatch } from '@/components/ui/swatch';
import { Text } from '@/components/ui/text';
import { secToGo } from '@/domain/player/progress';
import { formatClock, formatEffort } from '@/lib/format/durations';

import type { RidingView } from '../use-riding-screen';

export function StepHeading({ view }: { view: RidingView }): ReactNode {
  const { step, next, place, progress, isPastEnd } = view;
  const extraSec = -secToGo(progress);
  return (
    <View className="gap-2">
      <View className="min-h-11 flex-row items-end gap-3">
        <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
          {isPastEnd ? 'Workout complete' : step.title}
        </Text>
        {extraSec !== 0 && (
          <Text role="timer" tabular variant="hero">
            {isPastEnd ? `+${formatClock(extraSec)}` : formatClock(place.leftSec)}
            {!isPastEnd && <Text tone="muted"> left</Text>}
          </Text>
        )}
      </View>
      <ProgressBar
        label="This step"
        share={isPastEnd ? 1 : place.intoSec / progress.stepSecs[place.index]}
        tone={isPastEnd ? 'good' : zoneColor(step.zone)}
      />
      <View accessible className="flex-row items-center gap-2">
        <Text tone="muted">Next</Text>
        {next && <Swatch color={zoneColor(next.zone)} />}
        <Text tone="soft" numberOfLines={2} className="flex-1">
          {next
            ? `${next.label}, ${formatEffort(progress.stepSecs[place.index + 1])}${next.band ? ` at ${next.target}` : `, ${next.target.toLowerCase()}`}`
            : 'Finish, or ride on'}
        </Text>
      </View>
    </View>
  );
}
