import type { ReactNode } from 'react';

import { PERSONA_ICONS } from '@/components/rider-forms/wording';
import { Text } from '@/components/ui/text';
import type { Advice } from '@/domain/score/execution-score';

import { CoachCard } from './coach-card';

export function AdviceCard({ advice: { personaId, feedback } }: { advice: Advice }): ReactNode {
  return (
    <CoachCard label="Next time" icon={PERSONA_ICONS[personaId]}>
      <Text variant="secondary" tone="ink">
        {feedback}
      </Text>
    </CoachCard>
  );
}
