import { scaleLinear } from 'd3-scale';
import { curveStepAfter, type Line, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ChartFrame } from '@/components/charts/chart-frame';
import { ChartText } from '@/components/charts/chart-text';
import { LabelRow } from '@/components/charts/label-row';
import { GRID_LEFT, ValueGrid } from '@/components/charts/value-grid';
import type { DatedValue } from '@/domain/ability/report';
import { daysBetween, type LocalDate, plusDays } from '@/domain/calendar';
import { useColors } from '@/hooks/use-colors';
import { useCurrentDate } from '@/hooks/use-current-date';
import { formatDate } from '@/lib/format/dates';

const FRAME = { top: 10, bottom: 108, height: 132, labelRoom: 36 };
const LABEL_HEIGHT = 13;
/** Room above and below, as a share of the value, so that a change of 1% looks small. */
const MARGIN = 0.02;

interface TrendChartProps {
  name: string;
  /** Oldest first, with two points or more. */
  series: DatedValue[];
  /** Drawn in steps, over the same dates. */
  reference?: DatedValue[];
  decimals?: number;
}

export function TrendChart({ name, series, reference = [], decimals = 0 }: TrendChartProps): ReactNode {
  const colors = useColors();
  const today = useCurrentDate();
  const [first, last] = [series[0], series[series.length - 1]];
  const days = daysBetween(first.date, last.date);
  const values = [...series, ...reference].map(({ value }) => value);
  const toY = scaleLinear(
    [Math.min(...values) * (1 - MARGIN), Math.max(...values) * (1 + MARGIN)],
    [FRAME.bottom, FRAME.top],
  );
  const spoken = ({ date, value }: DatedValue): string =>
    `${value.toFixed(decimals)} on ${formatDate(date, 'long')}`;
  const referenceEnd = reference.at(-1)?.value ?? last.value;
  const gap = toY(referenceEnd) - toY(last.value);

  function draw(width: number): ReactNode {
    const right = width - FRAME.labelRoom;
    const scale = scaleLinear([0, days], [GRID_LEFT, right]);
    const toX = (date: LocalDate): number => scale(daysBetween(first.date, date));
    const path = (): Line<DatedValue> =>
      line<DatedValue>(
        ({ date }) => toX(date),
        ({ value }) => toY(value),
      );
    const dates = [first.date, last.date, plusDays(first.date, Math.round(days / 2))].map((date) => ({
      text: date === today ? 'Today' : formatDate(date, 'short'),
      x: toX(date),
    }));
    const labelY = toY(last.value) + 4;
    return (
      <>
        <ValueGrid toY={toY} right={right} lines={3} />
        <G fill="none" strokeLinejoin="round" strokeLinecap="round">
          <Path d={path().curve(curveStepAfter)(reference) ?? ''} stroke={colors.ink} strokeWidth={1.75} />
          <Path d={path()(series) ?? ''} stroke={colors.ctl} strokeWidth={2.5} />
        </G>
        <Circle cx={right} cy={toY(last.value)} r={4} fill={colors.ctl} />
        <ChartText x={right + 9} y={labelY} tone="ctl" weight="bold">
          {last.value.toFixed(decimals)}
        </ChartText>
        {gap !== 0 && (
          <ChartText
            x={right + 9}
            y={labelY + Math.sign(gap) * Math.max(Math.abs(gap), LABEL_HEIGHT)}
            tone="ink"
            weight="bold"
          >
            {referenceEnd.toFixed(decimals)}
          </ChartText>
        )}
        <LabelRow labels={dates} y={FRAME.height - 4} width={right} />
      </>
    );
  }

  return (
    <ChartFrame summary={`${name} went from ${spoken(first)} to ${spoken(last)}.`} height={FRAME.height}>
      {draw}
    </ChartFrame>
  );
}
