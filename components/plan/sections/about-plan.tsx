import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PERSONA_ICONS } from '@/components/rider-forms/wording';
import { CoachCard } from '@/components/training/coach-card';
import { openChanges, openCoaching } from '@/components/training/links';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import type { Plan } from '@/contract/plans';
import type { CoachKind } from '@/domain/plan/coach';
import { PERSONAS } from '@/domain/plan/personas';

const AUTHORSHIP: Record<CoachKind, string> = {
  built_in: "Written by Pacewright's built-in coach, from training rules",
  model: "Coming weeks written by a language model, and checked against Pacewright's safety rules",
};

export function AboutPlan({ plan: { personaId, writtenBy, tradeOffs } }: { plan: Plan }): ReactNode {
  return (
    <>
      <RowGroup>
        <ListRow
          icon="shuffle-outline"
          title="What changed and why"
          subtitle="Every change to this plan, with its reason"
          onPress={openChanges}
        />
        <ListRow
          icon={PERSONA_ICONS[personaId]}
          title={PERSONAS[personaId].name}
          subtitle={AUTHORSHIP[writtenBy]}
          onPress={openCoaching}
        />
      </RowGroup>
      {tradeOffs.length > 0 && (
        <CoachCard label="What this plan gives up" icon="git-compare-outline">
          <View className="gap-2">
            {tradeOffs.map((tradeOff) => (
              <Text key={tradeOff} variant="secondary">
                {tradeOff}
              </Text>
            ))}
          </View>
        </CoachCard>
      )}
    </>
  );
}
