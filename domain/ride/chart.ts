import { meanReading } from './readings';
import { NO_HR, NO_POWER, type RideSamples, ridingSecOf } from './samples';

/** About one for each point of a phone's width. */
const MAX_STEPS = 300;

type Series = (number | null)[];

/** Means over steps of riding time. A step with no reading is null, as is a series with none. */
export interface RideChart {
  stepSec: number;
  power: Series | null;
  hr: Series | null;
}

function stepMeans(stream: Int16Array | Uint8Array, absent: number, stepSec: number): Series {
  return Array.from({ length: Math.ceil(stream.length / stepSec) }, (_, step) => {
    const mean = meanReading(stream.subarray(step * stepSec, (step + 1) * stepSec), absent);
    return mean && Math.round(mean);
  });
}

export function rideChart({ stretches, power, hr }: RideSamples): RideChart {
  const stepSec = Math.max(1, Math.ceil(ridingSecOf(stretches) / MAX_STEPS));
  return {
    stepSec,
    power: power && stepMeans(power, NO_POWER, stepSec),
    hr: hr && stepMeans(hr, NO_HR, stepSec),
  };
}
