import type { ReactNode } from 'react';

import { FitnessTrio } from '@/components/training/fitness-trio';
import { Card } from '@/components/ui/card';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import type { CurrentFitness } from '@/contract/fitness';

export function FitnessCard({
  fitness,
  hasReading,
}: {
  fitness: CurrentFitness;
  hasReading: boolean;
}): ReactNode {
  return (
    <Card className="gap-1">
      <FitnessTrio load={fitness} />
      {hasReading && <Text variant="secondary">{fitness.reading}</Text>}
      {fitness.isCalibrating && fitness.ctl > 0 && (
        <StatusMark icon="hourglass-outline" tone="muted" label="Still calibrating" />
      )}
    </Card>
  );
}
