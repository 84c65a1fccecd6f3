import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { POWER_ZONES, zoneColor } from '@/components/charts/zone-colors';
import { Pills } from '@/components/training/pills';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { ZONE_NAMES } from '@/domain/ability/zone-names';
import { TRAINING_ZONES } from '@/domain/plan/workout';
import { formatDuration } from '@/lib/format/durations';

import { LIBRARY_MINUTES, type LibraryFilter } from '../library-filter';

const ZONES = TRAINING_ZONES.map((value) => ({
  value,
  label: upperFirst(ZONE_NAMES[value]),
  swatch: zoneColor(POWER_ZONES[value]),
}));
const LENGTHS = LIBRARY_MINUTES.map((value) => ({ value, label: formatDuration(value * 60) }));
const CHALLENGE_NAMES = { easier: 'Easier', right: 'Right for you', harder: 'Harder' };

interface FilterFieldsProps {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

export function FilterFields({ filter, onChange }: FilterFieldsProps): ReactNode {
  return (
    <>
      <Pills
        label="Zone"
        perRow={3}
        options={ZONES}
        value={filter.zone}
        onChange={(zone) => onChange({ ...filter, zone })}
      />
      <View className="h-px bg-line" />
      <Pills
        label="Length"
        perRow={5}
        options={LENGTHS}
        value={filter.minutes}
        onChange={(minutes) => onChange({ ...filter, minutes })}
      />
      <SegmentedControl
        label="Difficulty"
        options={CHALLENGE_NAMES}
        value={filter.challenge}
        onChange={(challenge) => onChange({ ...filter, challenge })}
      />
    </>
  );
}
