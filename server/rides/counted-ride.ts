import { addSeconds } from 'date-fns/addSeconds';
import { max } from 'date-fns/max';
import { maxBy, pick } from 'es-toolkit';

import { type DatedThreshold, thresholdsOn } from '@/domain/load/thresholds';
import { rideStress } from '@/domain/load/tss';
import { impliedFtp } from '@/domain/records/detected-ftp';
import { countedCopy, mergeSamples } from '@/domain/ride/duplicates';
import { measureRide } from '@/domain/ride/measure-ride';

import type { RideRow } from '../db/schema/rides';
import type { NewCopy } from './copies';
import { unpackSamples } from './streams';

const POWER_FIGURES = ['avgPower', 'np', 'powerSec', 'isPowerStream', 'bestWatts'] as const;
const HR_FIGURES = ['avgHr', 'hrSec', 'hrAtBest10Min', 'best20MinHr'] as const;
const OWN_FIGURES = [
  'provider',
  'externalId',
  'device',
  'durationSec',
  ...POWER_FIGURES,
  ...HR_FIGURES,
] as const;
export const COUNTED_FIELDS = [
  ...OWN_FIGURES,
  ...(['tss', 'tssBasis', 'working', 'distanceM', 'elevationM', 'avgCadence', 'impliedFtpW'] as const),
  ...(['name', 'startAt', 'localDate', 'localTime', 'isEbike', 'isIndoor', 'isVirtual'] as const),
] as const;

const WITHOUT_POWER = {
  ...{ avgPower: null, np: null, powerSec: 0, isPowerStream: false, bestWatts: [] },
  ...{ hrAtBest10Min: null, powerStream: null },
};
const WITHOUT_HR = { avgHr: null, hrSec: 0, hrAtBest10Min: null, best20MinHr: null, hrStream: null };

const PARTS_OF_DAY = [
  { from: '04:00', to: '12:00', name: 'Morning ride' },
  { from: '12:00', to: '17:00', name: 'Afternoon ride' },
  { from: '17:00', to: '22:00', name: 'Evening ride' },
];
/** Indoors, a wandering GPS gives a bike computer a sliver of the distance that the trainer's app counts. */
const MIN_DISTANCE_SHARE = 0.25;

type Choices = Partial<Pick<RideRow, 'ownName' | 'feel' | 'isPowerExcluded' | 'isHrExcluded'>>;
type CountedRide = Pick<RideRow, (typeof COUNTED_FIELDS)[number]>;

function nameAt(localTime: string): string {
  return PARTS_OF_DAY.find(({ from, to }) => localTime >= from && localTime < to)?.name ?? 'Night ride';
}

/** The counted copy, then the others. One logged by hand speaks only while there is no recording. */
function ranked(copies: readonly NewCopy[]): NewCopy[] {
  const recorded = copies.filter(({ provider }) => provider !== 'manual');
  const candidates = (recorded.length > 0 ? recorded : copies).map((copy) => ({
    ...copy,
    key: `${copy.provider}:${copy.externalId}`,
    hasPower: copy.isPowerStream && copy.powerStream !== null,
    hasHr: copy.hrStream !== null,
    hasSomePower: copy.powerSec > 0,
  }));
  const counted = countedCopy(candidates);
  return [counted, ...candidates.filter((copy) => copy !== counted)];
}

function withBorrowedSensors(counted: NewCopy, others: NewCopy[]): NewCopy {
  if (others.length === 0) return counted;
  const samples = mergeSamples(unpackSamples(counted), others.map(unpackSamples));
  const { bestPower, ...measures } = measureRide({ samples, durationSec: counted.durationSec });
  const merged = { ...measures, bestWatts: bestPower.map(({ watts }) => watts) };
  // Without samples, a device's summary may still give the averages.
  const summaryWith = (figure: 'np' | 'avgHr', stream: 'powerStream' | 'hrStream'): NewCopy =>
    [counted, ...others].find((copy) => copy[figure] && !copy[stream]) ?? counted;
  return {
    ...counted,
    ...pick(samples.power ? merged : summaryWith('np', 'powerStream'), POWER_FIGURES),
    ...pick(samples.hr ? merged : summaryWith('avgHr', 'hrStream'), HR_FIGURES),
  };
}

/** A ride logged by hand is placed as late as it can have been. */
function startOf({ provider, startAt, endAt, durationSec }: NewCopy): Date {
  return provider === 'manual' ? max([startAt, addSeconds(endAt, -durationSec)]) : startAt;
}

/** What a ride's copies amount to. The counted one gives the figures, and the others whatever it lacks. */
export function countedRide(
  copies: readonly NewCopy[],
  thresholds: readonly DatedThreshold[],
  { ownName, feel, isPowerExcluded, isHrExcluded }: Choices = {},
): CountedRide {
  const isEbike = copies.some((copy) => copy.isEbike);
  const unused = { ...((isEbike || isPowerExcluded) && WITHOUT_POWER), ...(isHrExcluded && WITHOUT_HR) };
  const witnesses = ranked(copies.map((copy) => ({ ...copy, ...unused })));
  const counted = withBorrowedSensors(witnesses[0], witnesses.slice(1));
  const firstKnown = <Key extends keyof NewCopy>(key: Key): NewCopy[Key] =>
    (witnesses.find((copy) => copy[key]) ?? counted)[key];

  const furthest = maxBy(witnesses, ({ distanceM }) => distanceM) ?? counted;
  const travelled = counted.distanceM >= furthest.distanceM * MIN_DISTANCE_SHARE ? counted : furthest;
  const startAt = startOf(counted);
  const offsetSec =
    witnesses.find((copy) => copy.utcOffsetSec !== null)?.utcOffsetSec ?? counted.homeOffsetSec;
  const [localDate, localTime] = addSeconds(startAt, offsetSec).toISOString().slice(0, 16).split('T');
  return {
    ...pick(counted, OWN_FIGURES),
    ...rideStress({ ...counted, feel }, thresholdsOn(thresholds, localDate)),
    name: ownName ?? firstKnown('name') ?? nameAt(localTime),
    startAt,
    localDate,
    localTime,
    distanceM: travelled.distanceM,
    elevationM: travelled.elevationM || firstKnown('elevationM'),
    avgCadence: firstKnown('avgCadence'),
    isEbike,
    isIndoor: firstKnown('isIndoor'),
    isVirtual: firstKnown('isVirtual'),
    impliedFtpW: impliedFtp(counted.bestWatts),
  };
}
