import { trainingStress } from '../load/tss';
import { heartRatePct, loadBasisFor } from '../plan/targets';
import type { EventType, RaceFormat } from '../rider';
import { type OutdoorRide, timeRatio, usualPaceSec } from './calibration';
import { assumedFtp, climbIntensity, eventIntensity, type EventRider, settledSec } from './effort';
import type { EventFacts } from './event';
import { climbSec, courseSec } from './physics';

/** Where an expected time comes from: the rider's word, their own rides, their FTP, or only their level. */
export const TIME_SOURCES = ['stated', 'rides', 'ftp', 'level'] as const;
type TimeSource = (typeof TIME_SOURCES)[number];

/** Either side of the expected time. About four rides in five fall inside. */
const SPREAD = { calibrated: 0.12, otherwise: 0.15 };
const CALIBRATION_HOLDS_TO_M = 100_000;

const TYPICAL_MINUTES: Record<EventType | RaceFormat, number> = {
  gran_fondo: 300,
  sportive: 240,
  race: 90,
  road: 150,
  criterium: 60,
  time_trial: 45,
  hill_climb: 30,
};

export interface Expectation {
  movingSec: number;
  lowSec: number;
  highSec: number;
  tss: number;
  source: TimeSource;
}

/** A hill climb is one effort, so a short one is ridden above FTP. */
export function overallIntensity({ type, raceFormat }: EventFacts, sec: number): number {
  const intensity = eventIntensity(type, sec);
  return raceFormat === 'hill_climb' ? Math.max(intensity, climbIntensity(intensity, sec)) : intensity;
}

function expectedTime(
  event: EventFacts,
  rider: EventRider,
  rides: OutdoorRide[],
): { sec: number; source: TimeSource } | null {
  if (event.minutes) return { sec: event.minutes * 60, source: 'stated' };
  if (!event.distanceM) return null;

  const terrain = { distanceM: event.distanceM, climbM: event.climbM ?? 0 };
  const wattsFor = (sec: number): number => assumedFtp(rider) * overallIntensity(event, sec);
  const source = rider.ftpW ? 'ftp' : 'level';
  if (event.raceFormat === 'hill_climb') {
    const hill = { lengthM: terrain.distanceM, gainM: terrain.climbM };
    return { sec: settledSec((sec) => climbSec(hill, wattsFor(sec), rider.weightKg)), source };
  }

  const paceSec = rider.ftpW ? null : usualPaceSec(rides, terrain);
  if (paceSec) return { sec: paceSec, source: 'rides' };
  const ratio = timeRatio(rides, terrain.distanceM, rider.weightKg);
  return {
    sec: settledSec((sec) => (ratio ?? 1) * courseSec(terrain, wattsFor(sec), rider.weightKg)),
    source: ratio ? 'rides' : source,
  };
}

/** By the formula that the rider's rides are counted with. */
function loadOf(event: EventFacts, rider: EventRider, sec: number): number {
  const pct = 100 * overallIntensity(event, sec);
  return Math.round(trainingStress(sec, (loadBasisFor(rider) === 'hr' ? heartRatePct(pct) : pct) / 100));
}

/** Null for an event of unknown size. `rides` are those that `calibrationRides` allows. */
export function expectationOf(
  event: EventFacts,
  rider: EventRider,
  rides: OutdoorRide[],
): Expectation | null {
  const time = expectedTime(event, rider, rides);
  if (!time) return null;
  const { sec, source } = time;
  const isCalibrated = source === 'rides' && (event.distanceM ?? 0) <= CALIBRATION_HOLDS_TO_M;
  const spread = isCalibrated ? SPREAD.calibrated : SPREAD.otherwise;
  return {
    movingSec: Math.round(sec),
    lowSec: Math.round(sec * (1 - spread)),
    highSec: Math.round(sec * (1 + spread)),
    tss: loadOf(event, rider, sec),
    source,
  };
}

/** The load to plan for where the size is unknown. */
export function typicalLoad(event: EventFacts, rider: EventRider): number {
  return loadOf(event, rider, TYPICAL_MINUTES[event.raceFormat ?? event.type] * 60);
}
