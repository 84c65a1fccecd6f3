import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openRide } from '@/components/training/links';
import { Chip } from '@/components/ui/chip';
import { Chevron } from '@/components/ui/icon';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { METRIC_DETAILS } from '@/domain/records/metrics';
import { useIsOneColumn } from '@/hooks/use-room-for-text';
import { formatDate } from '@/lib/format/dates';
import { recordIn } from '@/lib/format/records';

import type { RecordProps } from './record-tile';

export function PowerRecordRow({ metric, record, units }: RecordProps): ReactNode {
  return (
    <Touchable
      disabled={!record}
      onPress={() => record && openRide(record.rideId)}
      className="flex-row items-center gap-2 py-3"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="rowTitle" className={useIsOneColumn() ? 'w-full' : 'min-w-14'}>
          {METRIC_DETAILS[metric].label}
        </Text>
        <Text variant="caption">
          {record ? formatDate(record.setAt, 'withYear') : 'No ride this long yet'}
        </Text>
        {record?.isNew && <Chip tone="accent" label="New" />}
      </View>
      {record && <Stat {...recordIn(units, metric, record.value)} />}
      {record && <Chevron />}
    </Touchable>
  );
}
