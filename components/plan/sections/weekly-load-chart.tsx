import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { G, Rect, type RectProps } from 'react-native-svg';

import { ChartFrame } from '@/components/charts/chart-frame';
import { ChartText, chartTextWidth } from '@/components/charts/chart-text';
import type { PlanWeek } from '@/contract/plans';
import { useColors } from '@/hooks/use-colors';
import { formatCount } from '@/lib/format/numbers';

import { phaseSpans } from '../phase-spans';
import { layOutWeeks, type WeekBar } from '../week-bars';

const TALLEST_BAR = 40;
const FOOT = 56;
const HEIGHT = 78;
const RULE_GAP = 2;
const LABEL_GAP = 6;
const NOW_HALF_WIDTH = 13;

function describeWeeks(weeks: PlanWeek[]): string {
  const phases = phaseSpans(weeks).map(
    ({ name, first, last }) => `${name} for ${formatCount(last - first + 1, 'week')}`,
  );
  const loads = weeks.map(({ plannedTss }) => plannedTss);
  const biggest = Math.max(...loads);
  return `Weekly load. ${phases.join(', then ')}. The biggest is week ${loads.indexOf(biggest) + 1}, at ${biggest} TSS.`;
}

function Bar({ bar, isNow, isShown }: { bar: WeekBar; isNow: boolean; isShown: boolean }): ReactNode {
  const colors = useColors();
  const { x, width } = bar;
  const upTo = (height: number): RectProps => ({
    x,
    y: FOOT - height,
    width,
    height,
    rx: Math.min(4, width / 3),
  });
  return (
    <>
      <Rect {...upTo(bar.planned)} fill={colors.edge} opacity={0.3} />
      <Rect {...upTo(bar.ridden)} fill={isNow ? colors.accent : colors.soft} />
      {(isNow || isShown) && (
        <Rect
          {...upTo(bar.height)}
          fill="none"
          strokeWidth={1.5}
          stroke={isNow ? colors.accent : colors.ink}
        />
      )}
    </>
  );
}

/** Above this week's bar, and clear of any taller one beside it. */
function NowLabel({ bars, now, width }: { bars: WeekBar[]; now: WeekBar; width: number }): ReactNode {
  const x = clamp(now.x + now.width / 2, NOW_HALF_WIDTH, width - NOW_HALF_WIDTH);
  const beneath = bars.filter((bar) => bar.x < x + NOW_HALF_WIDTH && bar.x + bar.width > x - NOW_HALF_WIDTH);
  return (
    <ChartText
      x={x}
      y={FOOT - Math.max(...beneath.map(({ height }) => height)) - 5}
      anchor="middle"
      weight="bold"
      tone="accent"
    >
      Now
    </ChartText>
  );
}

/** A rule under each phase. The last is always named, and the others where they have room. */
function Phases({ weeks, bars, width }: { weeks: PlanWeek[]; bars: WeekBar[]; width: number }): ReactNode {
  const { edge } = useColors();
  const spans = phaseSpans(weeks);
  const labelXs = spans.map(({ name, first }) => Math.min(bars[first].x, width - chartTextWidth(name)));
  return spans.map(({ name, first, last }, index) => (
    <G key={first}>
      <Rect
        x={bars[first].x}
        y={FOOT + 5}
        width={bars[last].x + bars[last].width - bars[first].x - RULE_GAP}
        height={1}
        fill={edge}
      />
      {labelXs[index] + chartTextWidth(name) + LABEL_GAP < (labelXs[index + 1] ?? Infinity) && (
        <ChartText x={labelXs[index]} y={HEIGHT - 3}>
          {name}
        </ChartText>
      )}
    </G>
  ));
}

interface WeeklyLoadChartProps {
  weeks: PlanWeek[];
  /** Of the week on show, or -1. */
  index: number;
  /** Of the week that holds today, or -1. */
  todayIndex: number;
  show: (index: number) => void;
}

/** Each week's planned load, filled as far as it was ridden. Tapping a bar shows that week. */
export function WeeklyLoadChart({ weeks, index, todayIndex, show }: WeeklyLoadChartProps): ReactNode {
  const showWeekAt = (share: number): void =>
    show(clamp(Math.floor(share * weeks.length), 0, weeks.length - 1));
  return (
    <ChartFrame summary={describeWeeks(weeks)} height={HEIGHT} onTap={showWeekAt}>
      {(width) => {
        const bars = layOutWeeks(weeks, width, TALLEST_BAR);
        return (
          <>
            {bars.map((bar, week) => (
              <Bar key={bar.x} bar={bar} isNow={week === todayIndex} isShown={week === index} />
            ))}
            {todayIndex >= 0 && <NowLabel bars={bars} now={bars[todayIndex]} width={width} />}
            <Phases weeks={weeks} bars={bars} width={width} />
          </>
        );
      }}
    </ChartFrame>
  );
}
