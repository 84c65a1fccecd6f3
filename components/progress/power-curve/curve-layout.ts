import { type ScaleContinuousNumeric, type ScaleLinear, scaleLinear, scaleLog } from 'd3-scale';

import { MARKER_ROOM } from '@/components/charts/marker';
import { GRID_LEFT } from '@/components/charts/value-grid';
import type { CurvePoint } from '@/contract/fitness';

export const CURVE_FRAME = { top: 10, bottom: 176, height: 198 };

export interface Curves {
  /** The chosen period's, shortest first. Never empty. */
  points: CurvePoint[];
  /** Absent when the period is itself all time. */
  allTime?: CurvePoint[];
}

interface CurveLayout {
  toX: ScaleContinuousNumeric<number, number>;
  toY: ScaleLinear<number, number>;
  right: number;
}

export function layOutCurves({ points, allTime = [] }: Curves, width: number): CurveLayout {
  const drawn = [...points, ...allTime];
  const right = width - MARKER_ROOM;
  return {
    toX: scaleLog([points[0].sec, Math.max(...drawn.map(({ sec }) => sec))], [GRID_LEFT, right]),
    toY: scaleLinear(
      [0, Math.max(...drawn.map(({ watts }) => watts))],
      [CURVE_FRAME.bottom, CURVE_FRAME.top],
    ),
    right,
  };
}

/** Nearest on the logarithmic axis. */
export function nearestIndex(points: CurvePoint[], sec: number): number {
  const distances = points.map((point) => Math.abs(Math.log(point.sec / sec)));
  return distances.indexOf(Math.min(...distances));
}
