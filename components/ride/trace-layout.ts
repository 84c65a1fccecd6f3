import { type ScaleLinear, scaleLinear } from 'd3-scale';

import { MARKER_ROOM } from '@/components/charts/marker';
import { GRID_LEFT } from '@/components/charts/value-grid';
import { TARGET_BASES, type TargetBasis } from '@/domain/plan/workout';
import type { RideChart } from '@/domain/ride/chart';

import type { RiddenInterval } from './ridden-intervals';

export const TRACE_TOP = 18;
const AXIS_HEIGHT = 22;
/** The main sensor's plot, and the other's strip below it. */
const FRAMES = [
  { top: TRACE_TOP, bottom: 122, lines: 3 },
  { top: 136, bottom: 178, lines: 2 },
];
/** In watts or beats, so that a steady ride's line touches neither edge. Watts start from nothing. */
const CLEARANCE = { below: { power: Infinity, hr: 15 }, above: 5 };

/** A ride's readings, over the planned bands if it had any. */
export interface Trace {
  chart: RideChart;
  durationSec: number;
  plan?: { basis: TargetBasis; intervals: RiddenInterval[] };
}

export interface Panel {
  sensor: TargetBasis;
  values: (number | null)[];
  bands: RiddenInterval[];
  tone: 'ink' | 'z6';
  toY: ScaleLinear<number, number>;
  bottom: number;
  lines: number;
}

/** One for each sensor, with the one that was scored on top. */
export function panelsOf({ chart, plan }: Trace): Panel[] {
  const sensors = plan?.basis === 'hr' ? [...TARGET_BASES].reverse() : TARGET_BASES;
  const series = sensors.flatMap((sensor) => (chart[sensor] ? { sensor, values: chart[sensor] } : []));
  return series.map(({ sensor, values }, index) => {
    const { top, bottom, lines } = FRAMES[index];
    const bands = sensor === plan?.basis ? plan.intervals : [];
    const levels = [
      ...values.filter((value) => value !== null),
      ...bands.flatMap(({ targetLow, targetHigh }) => [targetLow, targetHigh]),
    ];
    const floor = Math.max(0, Math.min(...levels) - CLEARANCE.below[sensor]);
    const toY = scaleLinear([floor, Math.max(...levels) + CLEARANCE.above], [bottom, top]);
    return { sensor, values, bands, tone: sensor === 'hr' ? 'z6' : 'ink', toY, bottom, lines };
  });
}

export function heightOf(panels: Panel[]): number {
  return panels[panels.length - 1].bottom + AXIS_HEIGHT;
}

/** It runs on past a ride that was cut short, to the end of the plan. */
export function timeScale({ durationSec, plan }: Trace, width: number): ScaleLinear<number, number> {
  const last = plan?.intervals.at(-1);
  const endSec = Math.max(durationSec, last ? last.startSec + last.sec : 0);
  return scaleLinear([0, endSec], [GRID_LEFT, width - MARKER_ROOM]).clamp(true);
}
