import type { ReactNode } from 'react';
import { View } from 'react-native';

import { zoneColor } from '@/components/charts/zone-colors';
import { RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import type { Workout } from '@/contract/workouts';
import { groupStepsForReading, type LabelledStep } from '@/domain/plan/step-groups';
import type { Calibration } from '@/domain/plan/workout';
import { useColors } from '@/hooks/use-colors';
import { formatEffort } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { formatRelativeTarget, formatTarget } from '@/lib/format/targets';

function StepRow({
  label,
  zone,
  feel,
  interval,
  calibration,
}: LabelledStep & { calibration: Calibration }): ReactNode {
  const guide = interval.basis === 'hr' && feel ? 'Ignore heart rate' : formatTarget(interval, calibration);
  return (
    <View accessible className="flex-row gap-3">
      <View className="my-0.5 w-1 rounded-bar" style={{ backgroundColor: useColors()[zoneColor(zone)] }} />
      <View className="shrink grow">
        <Text variant="secondary" weight="bold" tone="ink">
          {label}
        </Text>
        <Text variant="caption">{joinFacts(formatEffort(interval.sec), `Z${zone}`)}</Text>
      </View>
      <View className="shrink">
        <Text tabular variant="secondary" weight="bold" tone="ink" className="text-right">
          {feel ?? formatRelativeTarget(interval)}
        </Text>
        <Text tabular variant="caption" className="text-right">
          {guide}
        </Text>
      </View>
    </View>
  );
}

export function StepList({ workout }: { workout: Workout }): ReactNode {
  return (
    <RowGroup>
      {groupStepsForReading(workout).map(({ times, steps, between }) => (
        <View key={steps[0].index} className="gap-2.5 py-3">
          {times > 1 && <SectionLabel icon="repeat-outline">{`Repeat ${times} times`}</SectionLabel>}
          {steps.concat(between ?? []).map((step) => (
            <StepRow key={step.index} {...step} calibration={workout.calibration} />
          ))}
        </View>
      ))}
    </RowGroup>
  );
}
