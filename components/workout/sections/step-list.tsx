import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { zoneColor } from '@/components/charts/zone-colors';
import { RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import type { Workout } from '@/contract/workouts';
import { type LabelledPart, type LabelledStep, labelStructure } from '@/domain/plan/step-groups';
import { useColors } from '@/hooks/use-colors';
import { useIsOneColumn } from '@/hooks/use-room-for-text';
import { formatEffort } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { formatFreePace, formatRelativeTarget, formatTarget } from '@/lib/format/targets';

/** What to ride to, and beneath it whatever else is a guide. */
function targetLines(workout: Workout, labelled: LabelledStep): [string, string | null] {
  const { calibration } = workout;
  const figures = formatTarget(labelled.interval, calibration);
  const freePace = formatFreePace(workout, labelled);
  if (!freePace) return [figures, formatRelativeTarget(labelled.interval)];
  if (calibration.isByFeel) return [freePace, null];
  return [freePace, labelled.feel ? 'Ignore heart rate' : `As a guide, ${figures}`];
}

function StepRow({ workout, labelled }: { workout: Workout; labelled: LabelledStep }): ReactNode {
  const { label, zone, step } = labelled;
  const [target, guide] = targetLines(workout, labelled);
  const isOneColumn = useIsOneColumn();
  const align = isOneColumn ? '' : 'text-right';
  return (
    <View accessible className="flex-row gap-3">
      <View className="my-0.5 w-1 rounded-bar" style={{ backgroundColor: useColors()[zoneColor(zone)] }} />
      <View className="flex-1 gap-0.5">
        <View className={isOneColumn ? '' : 'flex-row gap-3'}>
          <View className="shrink grow">
            <Text variant="secondary" weight="bold" tone="ink">
              {label}
            </Text>
            <Text variant="caption">
              {joinFacts(
                formatEffort(step.sec),
                `Z${zone}`,
                step.cadence && `${step.cadence.low}–${step.cadence.high} rpm`,
              )}
            </Text>
          </View>
          <View className="shrink">
            <Text tabular variant="secondary" weight="bold" tone="ink" className={align}>
              {target}
            </Text>
            {guide && (
              <Text tabular variant="caption" className={align}>
                {guide}
              </Text>
            )}
          </View>
        </View>
        {step.cue && (
          <Text variant="caption" tone="soft">
            {step.cue}
          </Text>
        )}
      </View>
    </View>
  );
}

function PartRows({
  workout,
  part,
  isNested,
}: {
  workout: Workout;
  part: LabelledPart;
  isNested?: boolean;
}): ReactNode {
  if (!('times' in part)) return <StepRow workout={workout} labelled={part} />;
  const { times, parts, rest } = part;
  const isSets = parts.some((inner) => 'times' in inner);
  return (
    <View className={`gap-2.5 ${isNested ? 'border-l border-line pl-3' : ''}`}>
      <SectionLabel icon="repeat-outline">{isSets ? `${times} sets` : `Repeat ${times} times`}</SectionLabel>
      {parts.map((inner) => (
        <PartRows key={inner.index} isNested workout={workout} part={inner} />
      ))}
      {rest && (
        <StepRow
          workout={workout}
          labelled={{ ...rest, label: `${rest.step.label ?? 'Recover'} between${isSets ? ' sets' : ''}` }}
        />
      )}
    </View>
  );
}

export function StepList({ workout }: { workout: Workout }): ReactNode {
  const [warmUp, rest] = partition(
    labelStructure(workout),
    ({ index }) => workout.steps[index].role === 'warm_up',
  );
  const sections = [warmUp, ...rest.map((part) => [part])].filter((parts) => parts.length > 0);
  return (
    <RowGroup>
      {sections.map((parts) => (
        <View key={parts[0].index} className="gap-2.5 py-3">
          {parts.map((part) => (
            <PartRows key={part.index} workout={workout} part={part} isNested={parts === warmUp} />
          ))}
        </View>
      ))}
    </RowGroup>
  );
}
