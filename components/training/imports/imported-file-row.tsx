import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chevron, Icon } from '@/components/ui/icon';
import { TableRow } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import type { ImportedFile } from '@/contract/imports';

import { openRide } from '../links';
import { OUTCOME_LOOKS } from './import-words';

const DELETED = { label: 'Ride deleted', icon: 'trash-outline', tone: 'muted' } as const;

export function ImportedFileRow({
  file: { name, outcome, rideId, reason, isDeleted },
}: {
  file: ImportedFile;
}): ReactNode {
  const { label, icon, tone } = isDeleted ? DELETED : OUTCOME_LOOKS[outcome];
  return (
    <TableRow onPress={rideId ? () => openRide(rideId) : undefined}>
      <Icon name={icon} tone={tone} />
      <View className="flex-1 pl-1.5">
        <Text variant="secondary" weight="bold" tone="ink" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption">{reason ? `${label}: ${reason}` : label}</Text>
      </View>
      {rideId && <Chevron />}
    </TableRow>
  );
}
