import type { RideRecord } from '@/contract/records';
import type { RecordMetric } from '@/domain/records/metrics';
import type { Units } from '@/domain/rider';

export interface RecordProps {
  metric: RecordMetric;
  /** Absent until a ride has set it. */
  record: RideRecord | undefined;
  units: Units;
}
