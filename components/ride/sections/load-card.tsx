import type { ReactNode } from 'react';
import { View } from 'react-native';

import { THRESHOLD_WORDS } from '@/components/training/thresholds/threshold-words';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { ThresholdKind } from '@/contract/fitness';
import type { Ride } from '@/contract/rides';
import { formatWhole } from '@/lib/format/numbers';

import { explainTss, missingThreshold } from '../tss-working';

const BASIS_LOOKS = {
  power: { icon: 'flash', label: 'From power' },
  hr: { icon: 'heart', label: 'From heart rate' },
  feel: { icon: 'cellular', label: 'Estimated' },
  none: { icon: 'help-circle-outline', label: 'Add FTP or threshold HR' },
} as const;

export function LoadCard({
  ride,
  onAddThreshold,
}: {
  ride: Ride;
  onAddThreshold: (kind: ThresholdKind) => void;
}): ReactNode {
  const missing = missingThreshold(ride);
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Stat value={formatWhole(ride.tss)} unit="TSS" />
        <Chip {...BASIS_LOOKS[ride.tssBasis]} />
      </View>
      <Text variant="secondary">{explainTss(ride)}</Text>
      {missing && (
        <Button
          variant="quiet"
          label={`Add ${THRESHOLD_WORDS[missing].name}`}
          onPress={() => onAddThreshold(missing)}
        />
      )}
    </Card>
  );
}
