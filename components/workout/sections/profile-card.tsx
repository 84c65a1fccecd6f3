import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IntervalChart } from '@/components/charts/interval-chart';
import type { WorkoutActionProps } from '@/components/training/actions/action-row';
import { BeforeRiding } from '@/components/training/actions/before-riding';
import { GlossaryButton } from '@/components/training/glossary-button';
import { Card } from '@/components/ui/card';
import { Stat } from '@/components/ui/stat';
import { trainingStress } from '@/domain/load/tss';
import { formatDuration } from '@/lib/format/durations';

export function ProfileCard({ workout, onOpen }: WorkoutActionProps): ReactNode {
  // TSS grows with the square of intensity.
  const intensity = Math.sqrt(workout.plannedTss / trainingStress(workout.plannedSec, 1));
  return (
    <Card className="gap-1">
      <View className="flex-row items-start">
        <View className="flex-1 flex-row flex-wrap gap-2">
          <Stat className="min-w-[30%] grow" value={formatDuration(workout.plannedSec)} label="Duration" />
          <Stat className="min-w-[30%] grow" value={workout.plannedTss} unit="TSS" label="Load" />
          <Stat className="min-w-[30%] grow" value={intensity.toFixed(2)} unit="IF" label="Intensity" />
        </View>
        <GlossaryButton terms={['TSS', 'IF', 'FTP', 'Z1–Z7', 'Key']} />
      </View>
      <IntervalChart withAxis workout={workout} />
      {workout.status === 'planned' && (
        <View className="mt-2 border-t border-line pt-1">
          <BeforeRiding workout={workout} onOpen={onOpen} />
        </View>
      )}
    </Card>
  );
}
