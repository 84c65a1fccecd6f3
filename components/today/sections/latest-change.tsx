import type { ReactNode } from 'react';

import { CoachCard } from '@/components/training/coach-card';
import { openChanges } from '@/components/training/links';
import { Text } from '@/components/ui/text';
import type { PlanChange } from '@/contract/plans';

export function LatestChange({ change }: { change: PlanChange }): ReactNode {
  return (
    <CoachCard label="What changed and why" icon="shuffle-outline" onPress={openChanges}>
      <Text variant="rowTitle">{change.title}</Text>
      <Text variant="secondary">{change.cause}</Text>
    </CoachCard>
  );
}
