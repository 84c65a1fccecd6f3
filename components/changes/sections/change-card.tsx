import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Effects } from '@/components/training/effects';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import type { PlanChange } from '@/contract/plans';
import type { LocalDate } from '@/domain/calendar';
import { formatDay } from '@/lib/format/dates';

const AUTHORS = {
  coach: { children: 'Your coach', icon: 'shuffle-outline', tone: 'accent' },
  rider: { children: 'You', icon: 'person-outline', tone: 'muted' },
} as const;

function Side({ label, text, isInForce }: { label: string; text: string; isInForce: boolean }): ReactNode {
  return (
    <View accessible className="flex-row items-baseline gap-3">
      <Text variant="chip" tone="muted" className="min-w-[20%]">
        {label}
      </Text>
      <Text
        variant="secondary"
        weight={isInForce ? 'bold' : 'medium'}
        tone={isInForce ? 'ink' : 'muted'}
        className="flex-1"
      >
        {text}
      </Text>
    </View>
  );
}

interface ChangeCardProps {
  change: PlanChange;
  today: LocalDate;
  isUndoing: boolean;
  onUndo: () => void;
}

export function ChangeCard({ change, today, isUndoing, onUndo }: ChangeCardProps): ReactNode {
  const { title, before, after, effects } = change;
  return (
    <Card outlined={change.madeBy === 'coach'} className="gap-3">
      <View className="gap-0.5">
        <View className="mb-1 flex-row flex-wrap justify-between gap-x-3">
          <SectionLabel {...AUTHORS[change.madeBy]} />
          <Text variant="caption">{formatDay(change.madeOn, today)}</Text>
        </View>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="secondary">{change.cause}</Text>
      </View>
      {(after !== '' || effects.length > 0) && (
        <View className="gap-2 border-t border-line pt-3">
          {before !== '' && <Side label="Before" text={before} isInForce={false} />}
          {after !== '' && <Side label="After" text={after} isInForce />}
          <Effects effects={effects} />
        </View>
      )}
      {change.canUndo && (
        <Button
          variant="quiet"
          icon="arrow-undo-outline"
          label="Undo"
          spokenLabel={`Undo: ${title}`}
          busy={isUndoing}
          onPress={onUndo}
        />
      )}
    </Card>
  );
}
