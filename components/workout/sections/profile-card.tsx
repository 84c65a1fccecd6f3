import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IntervalChart } from '@/components/charts/interval-chart';
import { GlossaryButton } from '@/components/training/glossary-button';
import { LevelChip } from '@/components/training/level-chip';
import { statusLook } from '@/components/training/workout-status';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Stat } from '@/components/ui/stat';
import type { Workout } from '@/contract/workouts';
import { trainingStress } from '@/domain/load/tss';
import { formatDuration } from '@/lib/format/durations';

export function ProfileCard({ workout }: { workout: Workout }): ReactNode {
  // TSS grows with the square of intensity.
  const intensity = Math.sqrt(workout.plannedTss / trainingStress(workout.plannedSec, 1));
  return (
    <Card className="gap-2">
      <View className="flex-row items-start">
        <View className="flex-1 flex-row flex-wrap gap-2">
          <Stat className="min-w-[30%] grow" value={formatDuration(workout.plannedSec)} label="Duration" />
          <Stat className="min-w-[30%] grow" value={workout.plannedTss} unit="TSS" label="Load" />
          <Stat className="min-w-[30%] grow" value={intensity.toFixed(2)} unit="IF" label="Intensity" />
        </View>
        <GlossaryButton terms={['TSS', 'IF', 'FTP', 'Z1–Z7', 'Key']} />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Chip {...statusLook(workout)} />
        <LevelChip workout={workout} />
      </View>
      <IntervalChart withAxis workout={workout} />
    </Card>
  );
}
