import { isEqual } from 'es-toolkit';
import { useEffect, useState, useSyncExternalStore } from 'react';

import type { Sample } from '@/domain/sensors/latest-readings';
import type { SensorKind } from '@/domain/sensors/profiles';
import type { Sensors } from '@/lib/sensors/sensors';

const REFRESH_MS = 500;

/** What the sensors say, whether or not it is being recorded. */
export function useLiveSample(sensors: Sensors, only?: SensorKind): Sample {
  const [sample, setSample] = useState(() => sensors.sampleNow(only));
  useEffect(() => {
    const timer = setInterval(() => {
      const latest = sensors.sampleNow(only);
      setSample((shown) => (isEqual(shown, latest) ? shown : latest));
    }, REFRESH_MS);
    return () => clearInterval(timer);
  }, [sensors, only]);
  return sample;
}

export function useHasPairedSensor({ all }: Sensors): boolean {
  return useSyncExternalStore(
    (onChange) => {
      const stops = all.map(({ state }) => state.subscribe(onChange));
      return () => stops.forEach((stop) => stop());
    },
    () => all.some(({ state }) => state.getState().device !== null),
  );
}
