import type { ScaleLinear } from 'd3-scale';
import { Fragment, type ReactNode } from 'react';
import { Line } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';

import { ChartText } from './chart-text';

/** Room for a label of four digits. */
export const GRID_LEFT = 34;

interface ValueGridProps {
  toY: ScaleLinear<number, number>;
  right: number;
  /** Roughly how many. */
  lines: number;
}

export function ValueGrid({ toY, right, lines }: ValueGridProps): ReactNode {
  const { line } = useColors();
  return toY.ticks(lines).map((tick) => (
    <Fragment key={tick}>
      <Line x1={GRID_LEFT} x2={right} y1={toY(tick)} y2={toY(tick)} stroke={line} />
      <ChartText x={GRID_LEFT - 6} y={toY(tick) + 4} anchor="end">
        {String(tick)}
      </ChartText>
    </Fragment>
  ));
}
