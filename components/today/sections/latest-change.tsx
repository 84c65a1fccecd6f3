import type { ReactNode } from 'react';

import { CoachCard } from '@/components/training/coach-card';
import { openChanges } from '@/components/training/links';
import { Text } from '@/components/ui/text';
import type { PlanChange } from '@/contract/plans';
import type { LocalDate } from '@/domain/calendar';

export function LatestChange({ change, date }: { change: PlanChange; date: LocalDate }): ReactNode {
  // The day's own card already marks a choice that touched nothing else.
  const isOnlyToday = change.after === '' && change.effects.every((effect) => effect.date === date);
  if (change.madeBy === 'rider' && isOnlyToday && change.effects.length > 0) return null;
  return (
    <CoachCard label="What changed and why" icon="shuffle-outline" onPress={openChanges}>
      <Text variant="rowTitle">{change.title}</Text>
      <Text variant="secondary">{change.cause}</Text>
    </CoachCard>
  );
}
