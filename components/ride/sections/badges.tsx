import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { Ride } from '@/contract/rides';
import { METRIC_DETAILS } from '@/domain/records/metrics';
import type { Units } from '@/domain/rider';
import { joinFacts } from '@/lib/format/facts';
import { formatOrigin, formatSetting } from '@/lib/format/origins';
import { recordIn } from '@/lib/format/records';
import { formatMeasure } from '@/lib/format/units';

/** The device is named here, above the data, because Garmin allows no credit in a footnote. */
export function Badges({ ride, units }: { ride: Ride; units: Units }): ReactNode {
  const isLogged = ride.provider === 'manual';
  const setting = formatSetting(ride);
  return (
    <View className="flex-row flex-wrap gap-2">
      {ride.records.map(({ id, metric, value }) => {
        const record = joinFacts(METRIC_DETAILS[metric].label, formatMeasure(recordIn(units, metric, value)));
        return (
          <View key={id} accessible role="group" aria-label={`Record: ${record}`}>
            <Chip icon="trophy" tone="accent" label={record} />
          </View>
        );
      })}
      {!isLogged && <Chip icon="time-outline" label={ride.localTime} />}
      <Chip icon={isLogged ? 'create-outline' : 'hardware-chip-outline'} label={formatOrigin(ride)} />
      {setting && <Chip icon="home-outline" label={setting} />}
      {ride.workout && ride.workout.title !== ride.name && (
        <Chip icon="calendar-clear-outline" label={`Planned: ${ride.workout.title}`} />
      )}
      {ride.isEbike && <Chip icon="battery-charging-outline" label="E-bike: sets no records" />}
    </View>
  );
}
