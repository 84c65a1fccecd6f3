import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX } from 'd3-shape';
import { Fragment, type ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';

import { ChartText, chartTextWidth } from '@/components/charts/chart-text';
import type { SubscriptionOffer } from '@/contract/subscription';
import { useColors } from '@/hooks/use-colors';
import { formatDate } from '@/lib/format/dates';
import { formatWhole } from '@/lib/format/numbers';

export type Outlook = NonNullable<SubscriptionOffer['outlook']>;

export const OUTLOOK_HEIGHT = 192;
const MARGIN = { top: 24, right: 6, bottom: 22, left: 26 };
/** How far "Today" must be from an end of the axis for both labels to fit. */
const LABEL_ROOM = 80;

/** Fitness so far and as forecast, week by week so that the trend shows and the daily sawtooth doesn't. */
export function OutlookChart({
  days,
  forecast,
  endLabel,
  width,
}: Outlook & { endLabel: string; width: number }): ReactNode {
  const colors = useColors();
  const points = [...days, ...forecast].map((point, index) => ({ ...point, day: index - days.length + 1 }));
  const [first, now, end] = [points[0], points[days.length - 1], points[points.length - 1]];
  const weekly = points.filter((point) => point.day % 7 === 0 || point === first || point === end);
  const past = weekly.filter(({ day }) => day <= 0);
  const ahead = weekly.filter(({ day }) => day >= 0);

  const ctls = weekly.map(({ ctl }) => ctl);
  const [left, right, bottom] = [MARGIN.left, width - MARGIN.right, OUTLOOK_HEIGHT - MARGIN.bottom];
  const x = scaleLinear([first.day, end.day], [left, right]);
  const y = scaleLinear([Math.max(0, Math.min(...ctls) - 5), Math.max(...ctls) + 2], [bottom, MARGIN.top]);
  const shape = area<typeof now>(
    ({ day }) => x(day),
    bottom,
    ({ ctl }) => y(ctl),
  ).curve(curveMonotoneX);
  const stroke = { fill: 'none', stroke: colors.ctl, strokeWidth: 2.5, strokeLinecap: 'round' } as const;
  const dot = { r: 5, stroke: colors.card, strokeWidth: 2 };
  const nowLabel = `Fitness ${formatWhole(now.ctl)}`;
  const axisY = OUTLOOK_HEIGHT - 4;

  return (
    <>
      {y.ticks(3).map((tick) => (
        <Fragment key={tick}>
          <Line x1={left} x2={width} y1={y(tick)} y2={y(tick)} stroke={colors.line} />
          <ChartText x={0} y={y(tick) + 4}>
            {formatWhole(tick)}
          </ChartText>
        </Fragment>
      ))}
      <Path d={shape(past) ?? ''} fill={colors.ctl} opacity={0.12} />
      <Path d={shape.lineY1()(past) ?? ''} {...stroke} />
      <Path d={shape.lineY1()(ahead) ?? ''} {...stroke} strokeDasharray="4 6" />
      <Circle cx={x(0)} cy={y(now.ctl)} fill={colors.ctl} {...dot} />
      <Circle cx={right} cy={y(end.ctl)} fill={colors.accent} {...dot} />
      <ChartText
        x={Math.max(x(0) - 4, left + chartTextWidth(nowLabel))}
        y={y(now.ctl) - 12}
        anchor="end"
        tone="ink"
      >
        {nowLabel}
      </ChartText>
      <ChartText
        x={width}
        y={y(Math.max(...ahead.map(({ ctl }) => ctl))) - 12}
        anchor="end"
        tone="accent"
      >{`Forecast ${formatWhole(end.ctl)}`}</ChartText>
      {x(0) - left > LABEL_ROOM && (
        <ChartText x={left} y={axisY}>
          {formatDate(first.date, 'short')}
        </ChartText>
      )}
      {right - x(0) > LABEL_ROOM && (
        <ChartText x={x(0)} y={axisY} anchor="middle">
          Today
        </ChartText>
      )}
      <ChartText x={width} y={axisY} anchor="end">
        {endLabel}
      </ChartText>
    </>
  );
}
