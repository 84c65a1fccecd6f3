import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { ChartText, chartTextWidth } from '@/components/charts/chart-text';
import { LabelRow } from '@/components/charts/label-row';
import { MARKER_ROOM } from '@/components/charts/marker';
import { GRID_LEFT, ValueGrid } from '@/components/charts/value-grid';
import type { SubscriptionOffer } from '@/contract/subscription';
import { useColors } from '@/hooks/use-colors';
import { formatDate } from '@/lib/format/dates';
import { formatWhole } from '@/lib/format/numbers';

export type Outlook = NonNullable<SubscriptionOffer['outlook']>;

export const OUTLOOK_HEIGHT = 192;
const PLOT_TOP = 24;
const PLOT_BOTTOM = 170;

/** Fitness so far and as forecast, week by week so that the trend shows and the daily sawtooth doesn't. */
export function OutlookChart({
  days,
  forecast,
  nowLabel,
  endLabel,
  width,
}: Outlook & { nowLabel: string; endLabel: string; width: number }): ReactNode {
  const colors = useColors();
  const points = [...days, ...forecast].map((point, index) => ({ ...point, day: index - days.length + 1 }));
  const [first, now, end] = [points[0], points[days.length - 1], points[points.length - 1]];
  const weekly = points.filter((point) => point.day % 7 === 0 || point === first || point === end);
  const past = weekly.filter(({ day }) => day <= 0);
  const ahead = weekly.filter(({ day }) => day >= 0);

  const ctls = weekly.map(({ ctl }) => ctl);
  const x = scaleLinear([first.day, end.day], [GRID_LEFT, width - MARKER_ROOM]);
  const y = scaleLinear([Math.max(0, Math.min(...ctls) - 5), Math.max(...ctls) + 2], [PLOT_BOTTOM, PLOT_TOP]);
  const shape = area<typeof now>(
    ({ day }) => x(day),
    PLOT_BOTTOM,
    ({ ctl }) => y(ctl),
  ).curve(curveMonotoneX);
  const stroke = { fill: 'none', stroke: colors.ctl, strokeWidth: 2.5, strokeLinecap: 'round' } as const;
  const dot = { r: 5, stroke: colors.card, strokeWidth: 2 };
  const nowPlace =
    x(0) - GRID_LEFT > chartTextWidth(nowLabel)
      ? ({ x: x(0) - 4, y: y(now.ctl) - 12, anchor: 'end' } as const)
      : { x: x(0) + 12, y: Math.min(y(now.ctl) + 18, PLOT_BOTTOM - 5) };
  const dates = [
    { text: endLabel, x: x(end.day) },
    { text: 'Today', x: x(0) },
    { text: formatDate(first.date, 'short'), x: x(first.day) },
  ];

  return (
    <>
      <ValueGrid toY={y} right={width} lines={3} />
      <Path d={shape(past) ?? ''} fill={colors.ctl} opacity={0.12} />
      <Path d={shape.lineY1()(past) ?? ''} {...stroke} />
      <Path d={shape.lineY1()(ahead) ?? ''} {...stroke} strokeDasharray="4 6" />
      <Circle cx={x(0)} cy={y(now.ctl)} fill={colors.ctl} {...dot} />
      <Circle cx={x(end.day)} cy={y(end.ctl)} fill={colors.accent} {...dot} />
      <ChartText {...nowPlace} tone="ink">
        {nowLabel}
      </ChartText>
      <ChartText
        x={width}
        y={y(Math.max(...ahead.map(({ ctl }) => ctl))) - 12}
        anchor="end"
        tone="accent"
      >{`Forecast ${formatWhole(end.ctl)}`}</ChartText>
      <LabelRow labels={dates} y={OUTLOOK_HEIGHT - 4} width={width} />
    </>
  );
}
