import { type ScaleLinear, scaleLinear } from 'd3-scale';

import { MARKER_ROOM } from '@/components/charts/marker';
import { GRID_LEFT } from '@/components/charts/value-grid';
import type { ColorToken } from '@/constants/colors';

import type { RiddenInterval } from './ridden-intervals';

export const TRACE_FRAME = { top: 18, bottom: 142, height: 164 };
/** In watts or beats, so that a steady ride's line touches neither edge. */
const CLEARANCE = { below: 20, above: 5 };

/** One sensor's readings through a ride, over the planned bands if it had any. */
export interface Trace {
  values: (number | null)[];
  stepSec: number;
  durationSec: number;
  tone: ColorToken;
  bands?: RiddenInterval[];
}

interface TraceLayout {
  toX: ScaleLinear<number, number>;
  toY: ScaleLinear<number, number>;
  endSec: number;
  right: number;
}

export function layOutTrace({ values, durationSec, bands = [] }: Trace, width: number): TraceLayout {
  const levels = [
    ...values.filter((value) => value !== null),
    ...bands.flatMap(({ targetLow, targetHigh }) => [targetLow, targetHigh]),
  ];
  const floor = Math.max(0, Math.min(...levels) - CLEARANCE.below);
  const endSec = Math.max(durationSec, ...bands.map(({ startSec, sec }) => startSec + sec));
  const right = width - MARKER_ROOM;
  return {
    toX: scaleLinear([0, endSec], [GRID_LEFT, right]).clamp(true),
    toY: scaleLinear([floor, Math.max(...levels) + CLEARANCE.above], [TRACE_FRAME.bottom, TRACE_FRAME.top]),
    endSec,
    right,
  };
}
