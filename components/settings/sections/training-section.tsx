import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { describeWeek, goalName, LEVEL_CHOICES } from '@/components/rider-forms/wording';
import { openCoaching, openConnect, openPaywall } from '@/components/training/links';
import { ListRow } from '@/components/ui/list-row';
import type { Profile } from '@/contract/account';
import { PERSONAS } from '@/domain/plan/personas';
import type { DayAvailability, Goal } from '@/domain/rider';
import { formatMeasure, weightIn } from '@/lib/format/units';

import { SettingsGroup } from './settings-group';

interface TrainingSectionProps {
  profile: Profile;
  goal: Goal;
  availability: DayAvailability[];
  hasSources: boolean;
  /** Access has ended, so no plan can be built and no file added. */
  isLocked: boolean;
}

export function TrainingSection({
  profile,
  goal,
  availability,
  hasSources,
  isLocked,
}: TrainingSectionProps): ReactNode {
  return (
    <SettingsGroup title="Training">
      <ListRow
        icon="person-outline"
        title="Profile"
        subtitle={`${formatMeasure(weightIn(profile.units, profile.weightKg))} · ${LEVEL_CHOICES[profile.level].title}`}
        onPress={() => router.navigate('/settings/profile')}
      />
      <ListRow
        icon="calendar-clear-outline"
        title="Availability"
        subtitle={describeWeek(availability)}
        onPress={() => router.navigate('/settings/availability')}
      />
      <ListRow
        icon="flag-outline"
        title="Goal & coach"
        subtitle={`${goalName(goal)} · ${PERSONAS[profile.personaId].name}`}
        onPress={isLocked ? openPaywall : openCoaching}
      />
      {(hasSources || !isLocked) && (
        <ListRow
          icon="link-outline"
          title="Connect rides"
          subtitle={
            hasSources ? 'Link a source, or import your history' : 'Add ride files, or a whole export'
          }
          onPress={openConnect}
        />
      )}
    </SettingsGroup>
  );
}
