import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IntervalThumbnail } from '@/components/charts/interval-thumbnail';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Alternative, Workout } from '@/contract/workouts';
import { useAlternatives } from '@/hooks/use-alternatives';
import { formatSigned } from '@/lib/format/numbers';
import { formatWorkoutSize } from '@/lib/format/workouts';
import { swap } from '@/lib/offline/workout-action';

import { openLibrary } from '../links';
import type { ActionSheetProps } from './action-sheet-props';

function Outline({ workout }: { workout: Alternative }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="rowTitle">{workout.title}</Text>
        <Text variant="caption">{formatWorkoutSize(workout)}</Text>
      </View>
      <IntervalThumbnail workout={workout} />
    </View>
  );
}

function Differences({ original, alternative }: { original: Workout; alternative: Alternative }): ReactNode {
  const tss = alternative.plannedTss - original.plannedTss;
  const minutes = Math.round((alternative.plannedSec - original.plannedSec) / 60);
  return (
    <>
      <Chip label={tss === 0 ? 'Same TSS' : `${formatSigned(tss)} TSS`} />
      {minutes !== 0 && <Chip label={`${formatSigned(minutes)} min`} />}
    </>
  );
}

export function SwapSheet({ workout, onAction, onClose }: ActionSheetProps): ReactNode {
  const query = useAlternatives(workout);
  return (
    <Sheet
      title="Swap this workout"
      subtitle="For another of similar load"
      onClose={onClose}
      footer={
        <Button
          variant="quiet"
          icon="options-outline"
          label="Choose any workout"
          onPress={() => {
            onClose();
            openLibrary(workout.date, workout.id);
          }}
        />
      }
    >
      <SectionLabel>Planned now</SectionLabel>
      <Card outlined>
        <Outline workout={workout} />
      </Card>
      <SectionLabel icon="swap-horizontal-outline" className="mt-1">
        Swap for
      </SectionLabel>
      <QueryView query={query} skeleton={[110, 110, 110]}>
        {(alternatives) =>
          alternatives.length === 0 ? (
            <EmptyState
              icon="swap-horizontal-outline"
              tone="ink"
              title="Nothing close enough"
              message="No other workout of similar load fits this day. You can still choose any workout, move it or skip it."
            />
          ) : (
            alternatives.map((alternative, rank) => (
              <Card
                key={alternative.id}
                className="gap-2"
                onPress={() => onAction(swap(workout, alternative))}
              >
                <Outline workout={alternative} />
                <View className="flex-row flex-wrap gap-1.5">
                  {rank === 0 && <Chip tone="accent" label="Recommended" />}
                  <Differences original={workout} alternative={alternative} />
                </View>
              </Card>
            ))
          )
        }
      </QueryView>
    </Sheet>
  );
}
