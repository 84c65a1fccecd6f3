import { scaleLinear } from 'd3-scale';

import type { PlanWeek } from '@/contract/plans';

/** In points. Heights rise from the chart's foot. */
export interface WeekBar {
  x: number;
  width: number;
  planned: number;
  ridden: number;
  /** The greater of the two. */
  height: number;
}

const GAP_SHARE = 0.16;
/** So that a week with nothing planned still has a place. */
const SHORTEST_BAR = 3;
/** Room for an outline on the first and the last bar. */
const INSET = 1;

export function layOutWeeks(weeks: PlanWeek[], width: number, height: number): WeekBar[] {
  const mostTss = Math.max(1, ...weeks.flatMap(({ plannedTss, completedTss }) => [plannedTss, completedTss]));
  const toHeight = scaleLinear([0, mostTss], [0, height]);
  const step = (width - 2 * INSET) / (weeks.length - GAP_SHARE);
  return weeks.map(({ plannedTss, completedTss }, index) => {
    const planned = Math.max(SHORTEST_BAR, toHeight(plannedTss));
    const ridden = toHeight(completedTss);
    return {
      x: INSET + index * step,
      width: step * (1 - GAP_SHARE),
      planned,
      ridden,
      height: Math.max(planned, ridden),
    };
  });
}
