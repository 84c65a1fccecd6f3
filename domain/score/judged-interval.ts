import { clamp, maxBy, range } from 'es-toolkit';

import { HEART_RATE_SETTLES_SEC } from '../plan/feel';
import type { Span } from './alignment';
import { type Band, type Gauge, relativeError, settlingSec, sideOf } from './bands';
import type { IntervalResult } from './execution-score';
import type { Trace } from './trace';

/** Road power leaves any band every few seconds, while a whole interval's mean would pass 20% over and then 20% under. */
const SMOOTHING_SEC = 120;
/** A short effort shows in heart rate during it or soon after. From easy riding, a rise by a share of threshold will do. */
const SURGE = { withinSec: 30, rise: 0.08, riseUpToSec: 60 };

export interface JudgedInterval extends Span {
  band: Band;
  /** The mean of the seconds that were judged. */
  ridden: number | null;
  /** Of its seconds, those before the ride ended. */
  riddenSec: number;
  verdict: IntervalResult['verdict'];
  /** Mean relative error, a second past the ride's end counting 1. */
  error: number;
  inBandShare: number;
  /** Ridden over planned power, a second past the ride's end counting 0. */
  delivered: number;
  /** The sensor gave nothing throughout, which counts neither for nor against the rider. */
  isDropout: boolean;
}

export function judgeInterval(band: Band, span: Span, trace: Trace, gauge: Gauge): JudgedInterval {
  const [from, end] = judgedSeconds(band, span, trace, gauge);
  const to = clamp(trace.values.length, from, end);
  const ridden = trace.meanOf(from, to);
  const riddenSec = clamp(trace.values.length - span.startSec, 0, span.sec);
  const found = { ...span, band, ridden, riddenSec, isDropout: ridden === null && from < to && to === end };
  if (ridden === null) return { ...found, verdict: 'unridden', error: 1, inBandShare: 0, delivered: 0 };

  const riddenShare = (to - from) / (end - from);
  const isShownBySurge = ridden < band.midpoint && hasSurge(band, span, trace, gauge);
  const { error, inBandShare } = isShownBySurge
    ? { error: 0, inBandShare: 1 }
    : smoothedFit(band, trace, from, to);
  const verdict = isShownBySurge ? 'in' : sideOf(band, ridden);
  // Heart rate varies by half a band from day to day, and an open band shows the rider no middle to aim for.
  const isMet = verdict === 'in' && (gauge.basis === 'hr' || band.isOpenAbove);
  const strength = isMet ? 1 : (ridden - band.idle) / (band.midpoint - band.idle);
  return {
    ...found,
    verdict,
    error: riddenShare * error + (1 - riddenShare),
    inBandShare: inBandShare * riddenShare,
    // One huge sprint doesn't make up for another that was left out.
    delivered: riddenShare * clamp(strength, 0, band.isOpenAbove ? 1 : Infinity),
  };
}

/** A sprint shorter than its step is judged wherever in the step it came. */
function judgedSeconds(band: Band, { startSec, sec }: Span, trace: Trace, gauge: Gauge): [number, number] {
  const { judgedSec } = band;
  if (judgedSec === band.sec || judgedSec >= sec)
    return [startSec + settlingSec(gauge.basis, sec), startSec + sec];
  const starts = range(startSec, startSec + sec - judgedSec + 1);
  const from = maxBy(starts, (start) => trace.meanOf(start, start + judgedSec) ?? -1) ?? startSec;
  return [from, from + judgedSec];
}

/** The smoothing window slides to stay inside the interval, so that its neighbours never bleed in. */
function smoothedFit(
  band: Band,
  trace: Trace,
  from: number,
  to: number,
): Pick<JudgedInterval, 'error' | 'inBandShare'> {
  const windowSec = Math.min(SMOOTHING_SEC, to - from);
  let readSec = 0;
  let inBandSec = 0;
  let errors = 0;
  for (let second = from; second < to; second++) {
    const windowStart = clamp(second - SMOOTHING_SEC / 2, from, to - windowSec);
    const smoothed = trace.meanOf(windowStart, windowStart + windowSec);
    if (smoothed === null) continue;
    readSec++;
    errors += relativeError(band, smoothed);
    if (sideOf(band, smoothed) === 'in') inBandSec++;
  }
  return { error: errors / readSec, inBandShare: inBandSec / readSec };
}

function hasSurge({ surgeHr }: Band, { startSec, sec }: Span, trace: Trace, { threshold }: Gauge): boolean {
  if (surgeHr === null) return false;
  if (sec >= HEART_RATE_SETTLES_SEC) {
    return Number(trace.meanOf(startSec + settlingSec('hr', sec), startSec + sec)) > surgeHr;
  }
  const before = trace.meanOf(Math.max(0, startSec - SURGE.withinSec), startSec);
  const risen = before !== null && sec <= SURGE.riseUpToSec ? before + SURGE.rise * threshold : Infinity;
  const during = trace.values.subarray(startSec, startSec + sec + SURGE.withinSec);
  return during.some((hr) => hr > Math.min(surgeHr, risen));
}
