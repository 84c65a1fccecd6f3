import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { RiderEvent } from '@/contract/events';

import { explainVerdict } from '../verdict-words';
import { LongerDays } from './longer-days';

const VERDICTS = {
  ready: { title: 'This plan prepares you', icon: 'checkmark-circle', tone: 'good' },
  hard_finish: { title: 'Expect a hard finish', icon: 'alert-circle', tone: 'caution' },
  unprepared: { title: "These hours can't prepare you", icon: 'warning', tone: 'bad' },
  afterPlan: { title: 'Your plan ends before it', icon: 'calendar-clear-outline', tone: 'soft' },
} as const;

export function VerdictCard({
  event: { readiness, preparation, expected },
}: {
  event: RiderEvent;
}): ReactNode {
  if (!preparation || !expected) return null;
  const { title, icon, tone } = VERDICTS[preparation.isAfterPlan ? 'afterPlan' : readiness];
  return (
    <Card outlined className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} tone={tone} />
        <Text role="heading" aria-level={2} variant="rowTitle" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="secondary">{explainVerdict(readiness, preparation, expected)}</Text>
      {preparation.longerDays.length > 0 && <LongerDays days={preparation.longerDays} />}
    </Card>
  );
}
