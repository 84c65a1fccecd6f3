import { addSeconds } from 'date-fns/addSeconds';
import { pick } from 'es-toolkit';

import { type DatedThreshold, thresholdsOn } from '@/domain/load/thresholds';
import { type RideStress, rideStress } from '@/domain/load/tss';
import { impliedFtp } from '@/domain/records/detected-ftp';
import { countedCopy } from '@/domain/ride/duplicates';

import type { RideRow } from '../db/schema/rides';
import type { StoredCopy } from './copies';

const FROM_COUNTED_COPY = [
  'provider',
  'externalId',
  'device',
  'startAt',
  'durationSec',
  'distanceM',
  'elevationM',
  'avgPower',
  'np',
  'avgHr',
  'powerSec',
  'isPowerStream',
  'bestWatts',
] as const;

const WITHOUT_POWER = { avgPower: null, np: null, powerSec: 0, isPowerStream: false, bestWatts: [] };

const PARTS_OF_DAY = [
  { from: '04:00', to: '12:00', name: 'Morning ride' },
  { from: '12:00', to: '17:00', name: 'Afternoon ride' },
  { from: '17:00', to: '22:00', name: 'Evening ride' },
];

type CountedRide = RideStress &
  Pick<
    RideRow,
    (typeof FROM_COUNTED_COPY)[number] | 'name' | 'localDate' | 'localTime' | 'isEbike' | 'impliedFtpW'
  >;

function nameAt(localTime: string): string {
  return PARTS_OF_DAY.find(({ from, to }) => localTime >= from && localTime < to)?.name ?? 'Night ride';
}

/** What a ride's copies amount to. The counted one gives the figures; any may add a name, a UTC offset or a motor. */
export function countedRide(
  copies: readonly Omit<StoredCopy, 'id' | 'rideId'>[],
  thresholds: readonly DatedThreshold[],
  { isPowerExcluded }: Pick<RideRow, 'isPowerExcluded'>,
): CountedRide {
  const isEbike = copies.some((copy) => copy.isEbike);
  const usable = isEbike || isPowerExcluded ? copies.map((copy) => ({ ...copy, ...WITHOUT_POWER })) : copies;
  const counted = countedCopy(
    usable.map((copy) => ({
      ...copy,
      key: `${copy.provider}:${copy.externalId}`,
      hasPower: copy.isPowerStream,
      hasHr: copy.avgHr !== null,
      hasSomePower: copy.powerSec > 0,
    })),
  );
  const witnesses = [counted, ...copies];
  const offsetSec =
    witnesses.find((copy) => copy.utcOffsetSec !== null)?.utcOffsetSec ?? counted.homeOffsetSec;
  const [localDate, localTime] = addSeconds(counted.startAt, offsetSec).toISOString().slice(0, 16).split('T');
  return {
    ...pick(counted, FROM_COUNTED_COPY),
    ...rideStress(counted, thresholdsOn(thresholds, localDate)),
    name: witnesses.find((copy) => copy.name)?.name ?? nameAt(localTime),
    localDate,
    localTime,
    isEbike,
    impliedFtpW: impliedFtp(counted.bestWatts),
  };
}
