import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon-disc';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import type { EventType } from '@/domain/rider';

const LAST_WORDS: Record<EventType, string> = {
  gran_fondo: 'Ride the first climb easier than you want to, and eat from the first hour.',
  sportive: 'Start easier than feels right, eat and drink early, and enjoy the day.',
  race: 'Warm up well, stay near the front, and save your hardest effort for when it counts.',
};

export function EventDay({ name, type }: { name: string; type: EventType }): ReactNode {
  return (
    <Card className="items-center gap-2">
      <IconDisc large name="flag" tone="accent" />
      <SectionLabel tone="accent" className="mt-1">
        Event day
      </SectionLabel>
      <Text variant="title" className="w-full text-center">
        {name}
      </Text>
      <Text variant="secondary" className="text-center">
        {`The training is done. ${LAST_WORDS[type]}`}
      </Text>
    </Card>
  );
}
