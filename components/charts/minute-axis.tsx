import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';

import { ChartText, chartTextWidth } from './chart-text';

const TICK_STEPS_MIN = [5, 10, 15, 30, 60, 120, 240, 480, 1440];
const MOST_TICKS = 5;
const TICK_CLEARANCE = 16;

interface MinuteAxisProps {
  sec: number;
  left?: number;
  right: number;
  y: number;
}

/** Round minutes along the foot of a chart, ending in its whole length. */
export function MinuteAxis({ sec, left = 0, right, y }: MinuteAxisProps): ReactNode {
  const minutes = Math.round(sec / 60);
  const toX = scaleLinear([0, minutes], [left, right]);
  const end = `${minutes} min`;
  const step = TICK_STEPS_MIN.find((candidate) => minutes / candidate <= MOST_TICKS) ?? minutes;
  const ticks = Array.from({ length: MOST_TICKS }, (_, index) => index * step).filter(
    (tick) => toX(tick) + TICK_CLEARANCE < right - chartTextWidth(end),
  );

  return (
    <>
      {ticks.map((tick) => (
        <ChartText key={tick} x={toX(tick)} y={y} anchor={tick === 0 ? 'start' : 'middle'}>
          {String(tick)}
        </ChartText>
      ))}
      <ChartText x={right} y={y} anchor="end">
        {end}
      </ChartText>
    </>
  );
}
