import { median } from 'es-toolkit';

import { absoluteTarget, heartRatePct } from '@/domain/plan/targets';

import { type Evidence, isSustained, mainName, type PastRide } from './evidence';
import type { Lesson } from './lesson';

const SAME_WATTS_WITHIN = 0.04;
/** From one day to the next, heart rate at one power varies by about half of this. */
const UNUSUAL_FROM_BPM = 8;
const USUAL_RIDES = { least: 2, most: 5 };
/** In % of threshold heart rate, over what goes with the target. */
const HIGH_FOR_ANYONE_PCT = 12;
const UNDER_THRESHOLD_PCT = 95;

/** The earlier rides whose heart rate can be set beside this one's, newest first. */
export function atSameWatts({ alike, figures: { effortWatts } }: Evidence): (PastRide & { hr: number })[] {
  return alike.flatMap((ride) => {
    const { effortWatts: watts, effortHr: hr } = ride.score;
    return hr && watts && effortWatts && Math.abs(watts / effortWatts - 1) <= SAME_WATTS_WITHIN
      ? { ...ride, hr }
      : [];
  });
}

/** Null unless the ride was judged by power, and its main work was long enough for heart rate to mean something. */
export function settledHr({ basis, efforts, figures }: Evidence): number | null {
  return basis === 'power' && efforts.every(({ intervals }) => isSustained(intervals))
    ? figures.effortHr
    : null;
}

export function wattsAndBeats(evidence: Evidence): string {
  return `${mainName(evidence)} averaged ${evidence.figures.effortWatts} W at ${evidence.figures.effortHr} bpm`;
}

export function unusualHeartRate(evidence: Evidence): Lesson | null {
  const hr = settledHr(evidence);
  if (hr === null) return null;
  const before = atSameWatts(evidence).slice(0, USUAL_RIDES.most);
  const usual = before.length >= USUAL_RIDES.least ? Math.round(median(before.map((ride) => ride.hr))) : null;
  const high = { kind: 'high_heart_rate', summary: 'right watts, high heart rate' } as const;

  if (usual !== null && Math.abs(hr - usual) >= UNUSUAL_FROM_BPM) {
    const facts = [`${wattsAndBeats(evidence)}, where your usual for that power is ${usual} bpm`];
    return hr > usual
      ? { ...high, facts, fix: 'go gently tomorrow if you feel off' }
      : {
          kind: 'low_heart_rate',
          summary: 'right watts, low heart rate',
          facts,
          fix: 'take an easy day if your legs felt heavy',
        };
  }

  const { thresholdHr } = evidence.workout.calibration;
  const targetPct = evidence.figures.effortTargetPct;
  if (usual !== null || !thresholdHr || !targetPct || targetPct >= UNDER_THRESHOLD_PCT) return null;
  const mostPct = Math.min(100, heartRatePct(targetPct) + HIGH_FOR_ANYONE_PCT);
  if (hr <= absoluteTarget(mostPct, thresholdHr)) return null;
  return {
    ...high,
    facts: [`${wattsAndBeats(evidence)}, which is high for a rider whose threshold is ${thresholdHr} bpm`],
    fix: 'check your FTP and threshold heart rate if it happens again',
  };
}
