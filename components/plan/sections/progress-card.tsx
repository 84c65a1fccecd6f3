import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goalName } from '@/components/rider-forms/wording';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { mondayOf } from '@/domain/calendar';
import { formatDate } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';
import { formatWhole } from '@/lib/format/numbers';

import type { PeriodProps } from './period-switcher';
import { WeeklyLoadChart } from './weekly-load-chart';

export function ProgressCard({ season, period, today, onShow }: PeriodProps): ReactNode {
  const { goal, weeks } = season;
  const lastDay = formatDate(season.end, 'long');
  const todayIndex = weeks.findIndex(({ monday }) => monday === mondayOf(today));
  return (
    <Card className="gap-1">
      <Text variant="caption">
        {joinFacts(goalName(goal), goal.kind === 'event' ? lastDay : `to ${lastDay}`)}
      </Text>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="rowTitle">
          {formatWhole(season.completedTss)}
          <Text variant="chip" tone="muted">{` of ${formatWhole(season.plannedTss)} planned TSS done`}</Text>
        </Text>
        {todayIndex >= 0 && <Text variant="caption">{`Week ${todayIndex + 1} of ${weeks.length}`}</Text>}
      </View>
      <WeeklyLoadChart
        weeks={weeks}
        index={weeks.findIndex(({ monday }) => period.unit === 'week' && monday === period.from)}
        todayIndex={todayIndex}
        show={(index) => onShow(index === todayIndex ? null : weeks[index].monday)}
      />
    </Card>
  );
}
