import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { Touchable } from '@/components/ui/touchable';
import { joinFacts } from '@/lib/format/facts';
import type { Sensor } from '@/lib/sensors/sensor';
import type { Sensors } from '@/lib/sensors/sensors';

import { SENSOR_WORDS } from '../sensor-words';
import { useHasPairedSensor } from '../use-sensors';

function SensorChip({ sensor, mode }: { sensor: Sensor; mode: string | null }): ReactNode {
  const { status, device } = useStore(sensor.state);
  const { short } = SENSOR_WORDS[sensor.kind];
  if (!device) return null;
  if (status !== 'connected')
    return <Chip icon="sync" tone="caution" label={joinFacts(short, 'connecting')} />;
  return <Chip icon="checkmark-circle" iconTone="good" label={joinFacts(short, mode)} />;
}

interface SensorChipsProps {
  sensors: Sensors;
  /** Whether the ride has watts for a trainer to hold just now. */
  isHolding: boolean;
  onPress: () => void;
}

export function SensorChips({ sensors, isHolding, onPress }: SensorChipsProps): ReactNode {
  const { isOn, isRefused } = useStore(sensors.erg);
  const mode = isOn && !isRefused && isHolding ? 'ERG' : 'free';
  return (
    <Touchable
      accessibilityHint="Opens your sensors"
      onPress={() => onPress()}
      className="flex-1 flex-row flex-wrap content-center items-center gap-1.5"
    >
      {!useHasPairedSensor(sensors) && <Chip icon="bluetooth" label="Add sensors" />}
      {sensors.all.map((sensor) => (
        <SensorChip key={sensor.kind} sensor={sensor} mode={sensor.kind === 'trainer' ? mode : null} />
      ))}
    </Touchable>
  );
}
