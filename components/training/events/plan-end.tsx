import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goalName } from '@/components/rider-forms/wording';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { Today } from '@/contract/today';
import { daysBetween, type LocalDate } from '@/domain/calendar';
import { RECOVERY_DAYS_AFTER_A } from '@/domain/events/recovery';
import { formatWhole } from '@/lib/format/numbers';

import { openPlanSummary } from './event-links';
import { NextBlockButtons, NextBlockStep, RecoveryStep } from './next-block';

/** Leads Today from the end of one plan until the start of the next. */
export function PlanEnd({
  today: { plan, planSummary, nextBlock },
  date,
}: {
  today: Today;
  date: LocalDate;
}): ReactNode {
  if (!planSummary) return null;
  const isEvent = plan.goal.kind === 'event';
  return (
    <Card className="gap-3">
      <View className="gap-0.5">
        <SectionLabel icon="ribbon-outline" tone="accent">
          Plan complete
        </SectionLabel>
        <Text variant="title">{goalName(plan.goal)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Stat
          className="grow"
          value={planSummary.workoutsDone}
          unit={`of ${planSummary.workoutsPlanned}`}
          label="Workouts done"
        />
        <Stat
          className="grow"
          value={formatWhole(planSummary.completedTss)}
          unit={`of ${formatWhole(planSummary.plannedTss)}`}
          label="TSS ridden"
        />
      </View>
      <Button
        variant="quiet"
        label={isEvent ? 'See how it went' : 'See your before and after'}
        onPress={openPlanSummary}
      />
      <View className="-my-2">
        {isEvent && daysBetween(plan.end, date) <= RECOVERY_DAYS_AFTER_A && (
          <RecoveryStep eventDate={plan.end} days={RECOVERY_DAYS_AFTER_A} />
        )}
        {nextBlock && <NextBlockStep block={nextBlock} />}
      </View>
      {nextBlock && <NextBlockButtons block={nextBlock} />}
    </Card>
  );
}
