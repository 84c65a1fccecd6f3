import { getUnixTime } from 'date-fns/getUnixTime';

import { heartRatePct } from '@/domain/plan/targets';
import type { RecordedPoint, Recording } from '@/domain/ride/recording';

import { type Chance, chanceFrom } from './chance';
import { limitedBy } from './fatigue';
import { type Leg, pedalOnTrainer, pedalOutdoors, type RiddenSecond } from './pedalling';
import { travel } from './travel';

export const USUAL_THRESHOLD_HR = 165;
const HEART = { lagSec: 35, noiseBpm: 1.2, driftBpmPerHour: 1.5 };

/** Who rides, when, and with which sensors. */
export interface Outing {
  start: Date;
  seed: number;
  /** The FTP that targets are set from. */
  ftpW: number;
  /** What the rider can really hold for an hour; `ftpW` unless given. */
  trueFtpW?: number;
  thresholdHr?: number;
  /** Both sensors are fitted unless set to false. */
  hasPower?: boolean;
  hasHr?: boolean;
  name?: string;
}

type Place = 'indoors' | 'outdoors';

/** Rides the legs as far as the rider's true FTP allows. */
export function ride(legs: Leg[], place: Place, outing: Outing): Recording {
  const pedal = place === 'indoors' ? pedalOnTrainer : pedalOutdoors;
  const possible = limitedBy(outing.trueFtpW ?? outing.ftpW, legs);
  return record(pedal(possible, chanceFrom(outing.seed)), place, outing);
}

/** What a bike computer would have written down. */
export function record(seconds: RiddenSecond[], place: Place, outing: Outing): Recording {
  const { hasPower = true, hasHr = true } = outing;
  const chance = chanceFrom(outing.seed);
  const heartRateAfter = heartOf(outing, chance);
  const timerStops: number[] = [];
  let time = getUnixTime(outing.start);

  const points = seconds.map(({ watts, hr = heartRateAfter(watts), stopSec = 0 }): RecordedPoint => {
    const point = { time, power: hasPower ? Math.round(watts) : null, hr: hasHr ? Math.round(hr) : null };
    if (stopSec > 0) timerStops.push(time);
    time += 1 + stopSec;
    return point;
  });
  return {
    name: outing.name ?? null,
    device: place === 'indoors' ? 'Smart trainer' : 'Bike computer',
    isEbike: false,
    utcOffsetSec: null,
    points,
    timerStops,
    timerSec: points.length,
    ...travel(seconds, place === 'indoors' ? () => 0 : hillsFor(outing, chance)),
  };
}

function heartOf(
  { ftpW, trueFtpW = ftpW, thresholdHr = USUAL_THRESHOLD_HR }: Outing,
  chance: Chance,
): (watts: number) => number {
  const noise = chance.wander(20);
  let feltPct = 0;
  let drift = 0;
  return (watts) => {
    feltPct += ((100 * watts) / trueFtpW - feltPct) / HEART.lagSec;
    drift += HEART.driftBpmPerHour / 3600;
    return (heartRatePct(feltPct) * thresholdHr) / 100 + drift + HEART.noiseBpm * noise();
  };
}

/** The road rises where the rider pushes and falls where they coast. */
function hillsFor({ ftpW }: Outing, chance: Chance): (watts: number) => number {
  const roll = chance.wander(120);
  return (watts) => 0.07 * (watts / ftpW - 0.6) + 0.015 * roll();
}
