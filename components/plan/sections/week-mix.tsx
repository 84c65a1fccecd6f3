import type { ReactNode } from 'react';
import { View } from 'react-native';

import { zoneColor } from '@/components/charts/zone-colors';
import { ZoneShareBar } from '@/components/charts/zone-share-bar';
import { GlossaryButton } from '@/components/training/glossary-button';
import { Card } from '@/components/ui/card';
import { Swatch } from '@/components/ui/swatch';
import { Text } from '@/components/ui/text';
import type { PlanWeek } from '@/contract/plans';
import { intensityMix } from '@/domain/plan/intensity';
import type { Day } from '@/hooks/use-days';

import { weekWords } from '../phase-words';
import { plannedWorkouts } from '../week-totals';

export function WeekMix({ week, days }: { week: PlanWeek; days: Day[] }): ReactNode {
  const { name, purpose } = weekWords(week);
  const { easySec, moderateSec, hardSec } = intensityMix(plannedWorkouts(days).flatMap(({ steps }) => steps));
  const plannedSec = easySec + moderateSec + hardSec;
  if (plannedSec === 0) return null;

  const hardPct = Math.round((100 * hardSec) / plannedSec);
  const moderatePct = Math.round((100 * moderateSec) / plannedSec);
  const efforts = [
    { effort: 'easy', zone: 2, pct: 100 - moderatePct - hardPct },
    { effort: 'moderate', zone: 3, pct: moderatePct },
    { effort: 'hard', zone: 5, pct: hardPct },
  ] as const;
  const shares = efforts.filter(({ pct }) => pct > 0);

  return (
    <Card className="gap-2">
      <View className="mb-1 flex-row items-start gap-2">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="rowTitle">{`${name} week`}</Text>
            <Text variant="chip" tone="muted">
              as planned
            </Text>
          </View>
          <Text variant="secondary">{purpose}</Text>
        </View>
        <GlossaryButton terms={['TSS', 'Key', 'Z1–Z7']} />
      </View>
      <ZoneShareBar shares={shares} />
      <View accessible className="flex-row flex-wrap gap-x-4">
        {shares.map(({ effort, zone, pct }) => (
          <View key={zone} className="flex-row items-center gap-1.5">
            <Swatch color={zoneColor(zone)} />
            <Text variant="caption" tone="soft">{`${pct}% ${effort}`}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
