import type { ReactNode } from 'react';

import { PERSONA_ICONS } from '@/components/rider-forms/wording';
import { CoachCard } from '@/components/training/coach-card';
import { Deferred } from '@/components/ui/deferred';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { PERSONAS } from '@/domain/plan/personas';
import type { Day } from '@/hooks/use-days';
import type { ShownWorkout } from '@/lib/offline/workout-action';

import { Outcome } from './sections/outcome';
import { ProfileCard } from './sections/profile-card';
import { StepList } from './sections/step-list';

export function WorkoutDetails({ workout, day }: { workout: ShownWorkout; day: Day | undefined }): ReactNode {
  const { personaId, note, family, carbsG, plannedSec } = workout;
  const allCarbsG = 10 * Math.round((carbsG * plannedSec) / 3600 / 10);
  return (
    <>
      <Outcome workout={workout} day={day} />
      <ProfileCard workout={workout} />
      <CoachCard label={PERSONAS[personaId].name} icon={PERSONA_ICONS[personaId]}>
        <Text variant="secondary" tone="ink">
          {note}
        </Text>
      </CoachCard>
      <Deferred>
        {carbsG > 0 && (
          <RowGroup>
            <ListRow
              icon="nutrition-outline"
              title={`${carbsG} g of carbohydrate an hour`}
              subtitle={`Take about ${allCarbsG} g with you, and drink to thirst.`}
            />
          </RowGroup>
        )}
        {family !== 'group_ride' && <StepList workout={workout} />}
      </Deferred>
    </>
  );
}
