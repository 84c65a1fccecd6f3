import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { SectionLabel } from '@/components/ui/section-label';
import type { RideRecord } from '@/contract/records';
import { METRIC_DETAILS, RECORD_METRICS, type RecordMetric } from '@/domain/records/metrics';
import type { Units } from '@/domain/rider';

import { PowerRecordRow } from './power-record-row';
import { type RecordProps, RecordTile } from './record-tile';

const POWER_METRICS = RECORD_METRICS.filter((metric) => METRIC_DETAILS[metric].sec !== null);

export function RecordBoard({ records, units }: { records: RideRecord[]; units: Units }): ReactNode {
  const propsOf = (metric: RecordMetric): RecordProps => ({
    metric,
    units,
    record: records.find((record) => record.metric === metric),
  });
  const hasPower = records.some(({ metric }) => POWER_METRICS.includes(metric));

  return (
    <>
      {hasPower && (
        <View className="gap-2">
          <SectionLabel>Best power</SectionLabel>
          <RowGroup>
            {POWER_METRICS.map((metric) => (
              <PowerRecordRow key={metric} {...propsOf(metric)} />
            ))}
          </RowGroup>
        </View>
      )}
      <View className="gap-2">
        <SectionLabel>Biggest rides</SectionLabel>
        <View className="flex-row flex-wrap gap-3">
          <RecordTile icon="trail-sign-outline" {...propsOf('longest')} />
          <RecordTile icon="trending-up" {...propsOf('climb')} />
        </View>
      </View>
      {!hasPower && (
        <Notice
          icon="flash-outline"
          title="No power records yet"
          message="Those need a power meter or a smart trainer. Your biggest rides, completed weeks and fitness highs are celebrated all the same."
        />
      )}
    </>
  );
}
