import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Plan } from '@/contract/plans';
import { formatWhole } from '@/lib/format/numbers';

import type { ShownWeek } from '../use-shown-week';
import { WeeklyLoadChart } from './weekly-load-chart';

export function ProgressCard({ plan, shown }: { plan: Plan; shown: ShownWeek }): ReactNode {
  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="rowTitle">
          {formatWhole(plan.completedTss)}
          <Text variant="chip" tone="muted">{` of ${formatWhole(plan.plannedTss)} TSS ridden`}</Text>
        </Text>
        <Text variant="caption">
          {shown.todayIndex < 0 ? 'Finished' : `Week ${shown.todayIndex + 1} of ${plan.weeks.length}`}
        </Text>
      </View>
      <WeeklyLoadChart {...shown} />
    </Card>
  );
}
