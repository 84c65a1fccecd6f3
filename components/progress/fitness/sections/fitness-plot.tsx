import { area, line } from 'd3-shape';
import { memo, type ReactNode } from 'react';
import { G, Line, Path, Rect } from 'react-native-svg';

import { ChartText, chartTextWidth } from '@/components/charts/chart-text';
import { GRID_LEFT, ValueGrid } from '@/components/charts/value-grid';
import { useColors } from '@/hooks/use-colors';

import { type ChartDay, FITNESS_FRAME, type FitnessLayout, layOutFitness } from '../fitness-layout';

const BAR_SHARE_OF_DAY = 0.68;
const { top, loadBottom, formTop, bottom } = FITNESS_FRAME;

/** All the bars as one path, since a year has hundreds. */
function formBars(days: ChartDay[], { toX, toFormY }: FitnessLayout): string {
  const width = (toX(1) - toX(0)) * BAR_SHARE_OF_DAY;
  return days
    .map(
      ({ offset, tsb }) => `M${toX(offset) - width / 2} ${toFormY(0)}V${toFormY(tsb)}h${width}V${toFormY(0)}`,
    )
    .join('');
}

/** Everything that stays still during a drag. */
export const FitnessPlot = memo(function FitnessPlot({
  days,
  width,
}: {
  days: ChartDay[];
  width: number;
}): ReactNode {
  const colors = useColors();
  const layout = layOutFitness(days, width);
  const { toX, toLoadY, toFormY, right } = layout;
  const past = days.filter(({ offset }) => offset <= 0);
  // Not joined to today, since the forecast may start from an estimate.
  const ahead = days.filter(({ offset }) => offset > 0);
  const fitness = area<ChartDay>(
    ({ offset }) => toX(offset),
    loadBottom,
    ({ ctl }) => toLoadY(ctl),
  );
  const fatigue = line<ChartDay>(
    ({ offset }) => toX(offset),
    ({ atl }) => toLoadY(atl),
  );
  const forecastWidth = right - toX(0);

  return (
    <>
      <Rect x={toX(0)} y={top} width={forecastWidth} height={bottom - top} fill={colors.well} />
      <ValueGrid toY={toLoadY} right={right} lines={3} />
      <Path d={fitness(past) ?? ''} fill={colors.ctl} opacity={0.12} />
      <G fill="none" strokeLinejoin="round" strokeLinecap="round">
        <G stroke={colors.atl} strokeWidth={1.1}>
          <Path d={fatigue(past) ?? ''} />
          <Path d={fatigue(ahead) ?? ''} strokeDasharray="2 3.5" />
        </G>
        <G stroke={colors.ctl} strokeWidth={2.75}>
          <Path d={fitness.lineY1()(past) ?? ''} />
          <Path d={fitness.lineY1()(ahead) ?? ''} strokeDasharray="4 6" />
        </G>
      </G>
      <Path d={formBars(past, layout)} fill={colors.tsb} />
      <Path
        d={formBars(ahead, layout)}
        fill="none"
        stroke={colors.tsb}
        strokeWidth={Math.min(0.7, (toX(1) - toX(0)) / 5)}
      />
      <Line x1={GRID_LEFT} x2={right} y1={toFormY(0)} y2={toFormY(0)} stroke={colors.edge} />
      <ChartText x={GRID_LEFT - 6} y={toFormY(0) + 4} anchor="end">
        0
      </ChartText>
      <ChartText x={GRID_LEFT} y={formTop - 7} tone="tsb" weight="bold">
        Form
      </ChartText>
      {forecastWidth > chartTextWidth('Forecast') && (
        <ChartText x={right - forecastWidth / 2} y={formTop - 7} anchor="middle">
          Forecast
        </ChartText>
      )}
    </>
  );
});
