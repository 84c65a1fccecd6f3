import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Headline } from '@/components/ui/headline';
import { Notice } from '@/components/ui/notice';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { Plan } from '@/contract/plans';
import { daysBetween } from '@/domain/calendar';
import { PERSONAS } from '@/domain/plan/personas';
import { formatDate } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/durations';

export function PlanPreview({ plan, hasSources }: { plan: Plan; hasSources: boolean }): ReactNode {
  const { start, end, weeks, workouts, personaId } = plan;
  const weekCount = (daysBetween(start, end) + 1) / 7;
  const weeklySec = sumBy(workouts, (workout) => workout.plannedSec) / weekCount;
  const peakTss = Math.max(1, ...weeks.map((week) => week.plannedTss));

  return (
    <>
      <Headline
        title="Your plan is ready"
        lead={`${PERSONAS[personaId].name} takes you to ${formatDate(end, 'long')}.`}
      />
      <Card className="gap-2">
        <View className="flex-row flex-wrap justify-between gap-3">
          <Stat size="title" value={weeks.length} label="Calendar weeks" />
          <Stat size="title" value={workouts.length} label="Workouts" />
          <Stat size="title" value={formatDuration(weeklySec)} label="Average week" />
        </View>
        <View
          accessible
          role="img"
          aria-label={`Training load by week, up to ${peakTss} TSS`}
          className="mt-3 h-36 flex-row items-end gap-0.5"
        >
          {weeks.map(({ monday, plannedTss, isRecovery, phase }) => (
            <View
              key={monday}
              className={`min-h-1 flex-1 rounded-bar ${isRecovery || phase === 'taper' ? 'bg-edge' : 'bg-ink'}`}
              style={{ height: `${(plannedTss / peakTss) * 100}%` }}
            />
          ))}
        </View>
        <View className="flex-row justify-between">
          <Text variant="axis">{formatDate(start, 'short')}</Text>
          <Text variant="axis" tone="accent">
            {formatDate(end, 'short')}
          </Text>
        </View>
        <Text variant="secondary">
          Each bar is a week of training. The grey ones are easier, so the work can sink in.
        </Text>
      </Card>
      <Notice
        icon="link-outline"
        tone="accent"
        title="Next, bring your rides"
        message={`${hasSources ? 'Link a source, and new rides arrive by themselves.' : 'Add files from your bike computer or training app.'} Your past rides tell the coach where you start.`}
      />
    </>
  );
}
