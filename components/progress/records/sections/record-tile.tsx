import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openRide } from '@/components/training/links';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon, type IconName } from '@/components/ui/icon';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { RideRecord } from '@/contract/records';
import { METRIC_DETAILS, type RecordMetric } from '@/domain/records/metrics';
import type { Units } from '@/domain/rider';
import { useIsOneColumn } from '@/hooks/use-room-for-text';
import { formatDate } from '@/lib/format/dates';
import { recordIn } from '@/lib/format/records';

export interface RecordProps {
  metric: RecordMetric;
  /** Absent until a ride has set it. */
  record: RideRecord | undefined;
  units: Units;
}

export function RecordTile({ metric, record, units, icon }: RecordProps & { icon: IconName }): ReactNode {
  return (
    <Card
      className={`grow gap-1 ${useIsOneColumn() ? 'w-full' : 'basis-36'}`}
      onPress={record && (() => openRide(record.rideId))}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} tone="soft" />
        <Text variant="secondary" className="shrink">
          {METRIC_DETAILS[metric].label}
        </Text>
      </View>
      <Stat size="title" {...(record ? recordIn(units, metric, record.value) : { value: '–' })} />
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="caption">{record ? formatDate(record.setAt, 'withYear') : 'None yet'}</Text>
        {record?.isNew && <Chip tone="accent" label="New" />}
      </View>
    </Card>
  );
}
