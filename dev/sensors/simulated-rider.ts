import { sum } from 'es-toolkit';

import { heartRatePct, intervalMidpoint } from '@/domain/plan/targets';
import { placeOf, secToGo } from '@/domain/player/progress';
import { trimmedInterval } from '@/domain/player/step-target';
import { keptRide } from '@/lib/player/kept-rides';
import { useOpenRide } from '@/lib/player/open-player';

const ASSUMED = { ftpW: 200, thresholdHr: 165 };
const IDLE_PCT = 45;
const LAG_SEC = { power: 1.6, hr: 30 };
/** In % of FTP: the most that a fading rider can hold, at the workout's start and at its end. */
const FADING = { fromPct: 130, toPct: 35 };
/** The player stores its progress this often, and the rider counts the seconds between. */
const STORED_EVERY_SEC = 5;
const STOPS_EARLY_SEC = 2;

export interface Pedalling {
  power: number;
  cadence: number;
  hr: number;
}

/** Gives the next second's pedalling. Where the trainer holds no watts, the rider follows the open workout. */
export function simulatedRider(isFading: () => boolean): (heldW: number | null) => Pedalling {
  let [second, storedSec, storedAt, watts, hr] = [0, 0, 0, 0, 90];

  function intention(): { pct: number; mostPct: number } {
    const open = useOpenRide.getState();
    const stored = open && keptRide(open.id);
    if (!stored) return { pct: IDLE_PCT, mostPct: Infinity };
    if (stored.riddenSec !== storedSec) [storedSec, storedAt] = [stored.riddenSec, second];
    const ride = { ...stored, riddenSec: storedSec + Math.min(STORED_EVERY_SEC, second - storedAt + 1) };
    if (secToGo(ride) <= STOPS_EARLY_SEC) return { pct: 0, mostPct: 0 };
    const fadedPct = FADING.fromPct + ((FADING.toPct - FADING.fromPct) * ride.riddenSec) / sum(ride.stepSecs);
    return {
      pct: intervalMidpoint(trimmedInterval(ride.workout, placeOf(ride).index, ride.intensityPct, 'power')),
      mostPct: isFading() ? fadedPct : Infinity,
    };
  }

  return (heldW) => {
    const calibration = useOpenRide.getState()?.workout.calibration;
    const wattsAPct = (calibration?.ftpW ?? ASSUMED.ftpW) / 100;
    const beatsAPct = (calibration?.thresholdHr ?? ASSUMED.thresholdHr) / 100;
    const { pct, mostPct } = intention();
    const askedW = heldW ?? pct * wattsAPct;
    const givenW = Math.min(askedW, mostPct * wattsAPct);
    const wobble = Math.sin(1.7 * ++second) * Math.cos(0.31 * second);
    watts = givenW && watts + (givenW - watts) / LAG_SEC.power;
    hr += (heartRatePct(watts / wattsAPct) * beatsAPct - hr) / LAG_SEC.hr;
    return {
      power: Math.round(watts * (1 + 0.03 * wobble)),
      // The pedals slow under a load that the rider can't meet.
      cadence: givenW && Math.round((90 + 2 * wobble) * (heldW ? (givenW / askedW) ** 4 : 1)),
      hr: Math.round(hr),
    };
  };
}
