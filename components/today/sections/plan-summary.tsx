import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goalName } from '@/components/training/goal-name';
import { openCoaching } from '@/components/training/links';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { Today } from '@/contract/today';
import { formatDateRange } from '@/lib/format/dates';
import { formatWhole } from '@/lib/format/numbers';

interface PlanSummaryProps {
  plan: Today['plan'];
  summary: NonNullable<Today['planSummary']>;
}

export function PlanSummary({ plan, summary }: PlanSummaryProps): ReactNode {
  return (
    <Card className="gap-4">
      <View className="gap-0.5">
        <SectionLabel icon="ribbon-outline" tone="accent">
          Plan complete
        </SectionLabel>
        <Text variant="title">{goalName(plan.goal)}</Text>
        <Text variant="secondary">{formatDateRange(plan.start, plan.end)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Stat
          className="grow"
          value={summary.workoutsDone}
          unit={`of ${summary.workoutsPlanned}`}
          label="Workouts done"
        />
        <Stat
          className="grow"
          value={formatWhole(summary.completedTss)}
          unit={`of ${formatWhole(summary.plannedTss)}`}
          label="TSS ridden"
        />
      </View>
      <Button label="Create a plan" onPress={openCoaching} />
    </Card>
  );
}
