import type { ReactNode } from 'react';
import { View } from 'react-native';

import { zoneColor } from '@/components/charts/zone-colors';
import { Chip } from '@/components/ui/chip';
import type { Workout } from '@/contract/workouts';
import { mainStep } from '@/domain/plan/intensity';
import { labelSteps } from '@/domain/plan/step-groups';
import { joinFacts } from '@/lib/format/facts';
import { formatTarget } from '@/lib/format/targets';

/** The main effort's zone with its target, then the other zones from the hardest down. */
export function ZoneChips({ workout }: { workout: Workout }): ReactNode {
  if (workout.family === 'group_ride')
    return <Chip className="self-start" icon="people-outline" label="No targets today" />;

  const steps = labelSteps(workout);
  const main = steps[workout.steps.indexOf(mainStep(workout.steps))];
  const target = main.feel ?? formatTarget(main.interval, workout.calibration);
  const zones = new Set([main.zone, ...steps.map(({ zone }) => zone).sort((a, b) => b - a)]);
  return (
    <View className="flex-row flex-wrap gap-2">
      {[...zones].map((zone) => (
        <Chip
          key={zone}
          swatch={zoneColor(zone)}
          label={joinFacts(`Z${zone}`, zone === main.zone && target)}
        />
      ))}
    </View>
  );
}
