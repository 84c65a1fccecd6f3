import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';

const WORDS = {
  power: { label: 'Estimated FTP', unit: 'W', basis: 'Typical for your weight and experience.' },
  heartRate: { label: 'Estimated threshold', unit: 'bpm', basis: 'Your workouts will be set by heart rate.' },
  none: {
    label: 'Training by feel',
    unit: null,
    basis: 'Each step says how hard it should feel, out of 10. You can add a sensor at any time.',
  },
};

export type Equipment = keyof typeof WORDS;

export function EstimateCard({ equipment, value }: { equipment: Equipment; value?: number }): ReactNode {
  const { label, unit, basis } = WORDS[equipment];
  return (
    <Card outlined className="gap-1">
      <SectionLabel tone="accent">{label}</SectionLabel>
      {unit && value ? <Stat size="hero" value={value} unit={unit} /> : null}
      <Text variant="secondary">{basis}</Text>
    </Card>
  );
}
