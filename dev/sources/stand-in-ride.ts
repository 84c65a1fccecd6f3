import { addMinutes } from 'date-fns/addMinutes';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { PrescribedWorkout } from '@/domain/plan/workout';
import type { Recording } from '@/domain/ride/recording';

import { freeRide, recordRide } from '../rides/free-ride';
import type { Outing } from '../rides/outing';
import { type SteadyEffort, steadyRide } from '../rides/steady-ride';
import { type RideStyle, rideWorkout } from '../rides/workout-ride';

export type Recipe =
  | { kind: 'free'; sec: number; intensity: number }
  | ({ kind: 'steady'; sec: number } & SteadyEffort)
  | { kind: 'record'; sec: number; watts: number }
  | { kind: 'workout'; workout: Pick<PrescribedWorkout, 'steps' | 'calibration'>; style: RideStyle }
  | { kind: 'recorded'; recording: Recording };

/** Kept as a recipe, which is small and always gives the same samples. */
export interface RideUpload {
  recipe: Recipe;
  outing: Outing;
  utcOffsetSec: number;
  /** A ride unless given. */
  sport?: 'ride' | 'ebike' | 'run';
  /** Entered by hand, so it has no samples. */
  isManual?: boolean;
  /** Only Strava estimates power. */
  hasEstimatedPower?: boolean;
  /** Requests for its samples that are still to fail. */
  failingFetches?: number;
}

export interface StandInRide extends RideUpload {
  id: string;
}

export const STOCK_FTP_W = 240;
/** From Sunday. */
const STOCK_WEEK = [
  {
    names: ['Coffee ride', 'Sunday lanes', 'Gravel by the river'],
    startMin: 600,
    minutes: 80,
    intensity: 0.64,
  },
  null,
  { names: ['Hill repeats', 'Reservoir loop', 'Chain gang'], startMin: 1080, minutes: 55, intensity: 0.84 },
  null,
  { names: ['Evening tempo', 'Long way home', 'Ridge road'], startMin: 1065, minutes: 60, intensity: 0.76 },
  null,
  { names: ['Club run', 'Three passes', 'Out to the coast'], startMin: 530, minutes: 145, intensity: 0.71 },
];

/** A ride in this machine's time zone. */
export function localUpload(recipe: Recipe, outing: Outing): RideUpload {
  return { recipe, outing, utcOffsetSec: -60 * outing.start.getTimezoneOffset() };
}

export function recordingOf({ recipe, outing, utcOffsetSec }: RideUpload): Recording {
  return { ...followRecipe(recipe, outing), utcOffsetSec };
}

function followRecipe(recipe: Recipe, outing: Outing): Recording {
  switch (recipe.kind) {
    case 'free':
      return freeRide(recipe, outing);
    case 'steady':
      return steadyRide(recipe, outing);
    case 'record':
      return recordRide(recipe, outing);
    case 'workout':
      return rideWorkout(recipe.workout, recipe.style, outing);
    case 'recorded':
      return recipe.recording;
  }
}

/** Counts this request as one of the ride's `failingFetches`. */
export function failsToFetch(ride: RideUpload): boolean {
  if (!ride.failingFetches) return false;
  ride.failingFetches--;
  return true;
}

/** Four rides a week up to the day before `end`. A date has the same ride at every source, as it would in life. */
export function stockRides(end: Date, days: number): RideUpload[] {
  return Array.from({ length: days }, (_, index) => startOfDay(subDays(end, days - index))).flatMap((day) => {
    const usual = STOCK_WEEK[day.getDay()];
    if (!usual) return [];
    const seed = getDayOfYear(day);
    const start = addMinutes(day, usual.startMin + (seed % 17));
    const recipe: Recipe = {
      kind: 'free',
      sec: usual.minutes * (60 + 2 * (seed % 11)),
      intensity: usual.intensity,
    };
    return {
      ...localUpload(recipe, {
        start,
        seed,
        ftpW: STOCK_FTP_W,
        name: usual.names[seed % usual.names.length],
      }),
      hasEstimatedPower: seed % 19 === 0,
      isManual: seed % 41 === 0,
    };
  });
}
