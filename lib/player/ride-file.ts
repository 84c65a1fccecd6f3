import { delay } from 'es-toolkit';

import { toLocalDate } from '@/domain/calendar';
import { writeFitActivity } from '@/domain/fit/activity';
import { stepEnds } from '@/domain/player/progress';

import type { KeptRide } from './kept-rides';
import { readSamples } from './kept-samples';

export interface RideFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** The same ride always gives the same bytes, so sending it twice stores it once. Null if it has no samples. */
export async function rideFileOf(ride: KeptRide): Promise<RideFile | null> {
  // Each stage waits its turn, so that the screen can be drawn in between.
  await delay(0);
  const points = await readSamples(ride);
  if (points.length === 0) return null;

  const writing = writeFitActivity({
    points,
    timerStops: points
      .filter(({ time }, index) => points[index + 1]?.time !== time + 1)
      .map(({ time }) => time),
    timerSec: points.length,
    lapEnds: stepEnds(ride),
    utcOffsetSec: ride.utcOffsetSec,
    isIndoor: ride.isIndoor,
    isEbike: false,
    distanceM: null,
    elevationM: null,
    productName: 'Pacewright',
  });
  let step;
  do {
    await delay(0);
    step = writing.next();
  } while (!step.done);
  return { name: `pacewright-ride-${toLocalDate(new Date(points[0].time * 1000))}.fit`, bytes: step.value };
}
