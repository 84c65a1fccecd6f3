import { clamp } from '../numbers';
import { HEART_RATE_SETTLES_SEC } from '../plan/feel';
import { absoluteTarget, heartRatePct } from '../plan/targets';
import type { Span } from './alignment';
import { type Band, type Gauge, relativeError, settlingSec, sideOf } from './bands';
import type { IntervalResult } from './execution-score';
import type { Trace } from './trace';

const SMOOTHING_SEC = 120;

const COMPLETED_FROM_SHARE = 0.9;
/** A short effort shows as a heart rate above easy riding's, during it or soon after. */
const SURGE = { pct: heartRatePct(75), withinSec: 30 };

export interface JudgedInterval extends Span {
  band: Band;
  ridden: number | null;
  verdict: IntervalResult['verdict'];
  /** Mean relative error, a second past the ride's end counting 1. */
  error: number;
  inBandShare: number;
  /** Ridden over planned power, a second past the ride's end counting 0. */
  delivered: number;
  isCompleted: boolean;
  /** The sensor gave nothing throughout, which counts neither for nor against the rider. */
  isDropout: boolean;
  isTooShortForHr: boolean;
}

export function judgeInterval(band: Band, span: Span, trace: Trace, gauge: Gauge): JudgedInterval {
  const settling = settlingSec(gauge.basis, span.sec);
  const from = span.startSec + settling;
  const end = span.startSec + span.sec;
  const to = clamp(trace.values.length, from, end);
  const ridden = trace.meanOf(from, to);
  const isTooShortForHr = gauge.basis === 'hr' && band.sec < HEART_RATE_SETTLES_SEC;
  const found = { ...span, band, ridden, isTooShortForHr, isDropout: ridden === null && to === end };
  if (ridden === null) {
    return { ...found, verdict: 'unridden', error: 1, inBandShare: 0, delivered: 0, isCompleted: false };
  }

  const riddenShare = (to - from) / (end - from);
  const { error, inBandShare } = smoothedFit(band, trace, from, to);
  const delivered = riddenShare * powerRatio(ridden, band, gauge);
  const isJudgedBySurge = isTooShortForHr && band.isWork;
  const verdict = isJudgedBySurge && hasSurge(span, trace, gauge) ? 'in' : sideOf(band, ridden);
  return {
    ...found,
    verdict,
    error: riddenShare * error + (1 - riddenShare),
    inBandShare: (inBandShare * riddenShare * span.sec) / Math.max(span.sec, band.sec),
    delivered,
    isCompleted: (verdict === 'under' ? delivered : riddenShare) >= COMPLETED_FROM_SHARE,
  };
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

/** Beats stand for power only above the heart rate that no power at all would give. */
function powerRatio(ridden: number, band: Band, { basis, threshold }: Gauge): number {
  const idle = basis === 'hr' ? absoluteTarget(heartRatePct(0), threshold) : 0;
  return Math.max(0, ridden - idle) / (band.midpoint - idle);
}

function hasSurge({ startSec, sec }: Span, trace: Trace, { threshold }: Gauge): boolean {
  const easyUpTo = absoluteTarget(SURGE.pct, threshold);
  return trace.values.subarray(startSec, startSec + sec + SURGE.withinSec).some((hr) => hr > easyUpTo);
}
