import { mean } from 'es-toolkit';

import type { TargetBasis } from '../plan/workout';
import type { Measure, Sample } from '../sensors/latest-readings';

/** About one for every two points of a phone's width. */
const POINTS = 180;

export type TracePoint = Record<TargetBasis, number | null>;

/** The ride so far, thinned for drawing: one mean for every `stepSec` seconds. */
export interface Trace {
  stepSec: number;
  points: TracePoint[];
  /** The samples towards the next point. */
  pending: Sample[];
}

export function meanOf(samples: Sample[], measure: Measure): number | null {
  const values = samples.flatMap((sample) => sample[measure] ?? []);
  return values.length > 0 ? Math.round(mean(values)) : null;
}

export function emptyTrace(plannedSec: number): Trace {
  return { stepSec: Math.ceil(plannedSec / POINTS), points: [], pending: [] };
}

export function extendTrace(trace: Trace, sample: Sample): Trace {
  const pending = [...trace.pending, sample];
  if (pending.length < trace.stepSec) return { ...trace, pending };
  const point = { power: meanOf(pending, 'power'), hr: meanOf(pending, 'hr') };
  return { ...trace, points: [...trace.points, point], pending: [] };
}
