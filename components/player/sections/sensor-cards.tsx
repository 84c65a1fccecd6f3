import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import type { Workout } from '@/contract/workouts';
import type { Sensors } from '@/lib/sensors/sensors';

import { NO_BLUETOOTH } from '../sensor-words';
import { SensorCard } from './sensor-card';

export function SensorCards({ sensors, workout }: { sensors: Sensors; workout: Workout }): ReactNode {
  if (sensors.all.length === 0) return <Notice icon="bluetooth" {...NO_BLUETOOTH} />;
  const hasFtp = workout.calibration.ftpW !== null;
  return sensors.all.map((sensor) => (
    <SensorCard key={sensor.kind} sensor={sensor} sensors={sensors} hasFtp={hasFtp} />
  ));
}
