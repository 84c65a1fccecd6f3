import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openRide } from '@/components/training/links';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { METRIC_DETAILS } from '@/domain/records/metrics';
import { formatDate } from '@/lib/format/dates';
import { recordIn } from '@/lib/format/records';

import type { RecordProps } from './record-props';

export function RecordTile({ metric, record, units, icon }: RecordProps & { icon: IconName }): ReactNode {
  return (
    <Card className="grow basis-36 gap-1" onPress={record && (() => openRide(record.rideId))}>
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} tone="soft" />
        <Text variant="secondary" className="shrink">
          {METRIC_DETAILS[metric].label}
        </Text>
      </View>
      <Stat size="title" {...(record ? recordIn(units, metric, record.value) : { value: '–' })} />
      <View className="flex-row flex-wrap gap-x-2">
        <Text variant="caption">{record ? formatDate(record.setAt, 'withYear') : 'None yet'}</Text>
        {record?.isNew && (
          <Text variant="chip" tone="accent">
            New
          </Text>
        )}
      </View>
    </Card>
  );
}
