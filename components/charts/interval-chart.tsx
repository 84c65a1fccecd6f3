import type { ReactNode } from 'react';
import { Line, Rect } from 'react-native-svg';

import { RADII } from '@/constants/shape';
import type { Workout } from '@/contract/workouts';
import { useColors, useIsDark } from '@/hooks/use-colors';
import { describeIntervals, formatThreshold } from '@/lib/format/targets';

import { ChartFrame } from './chart-frame';
import { ChartText, chartTextWidth } from './chart-text';
import { type IntervalBar, layOutIntervals } from './interval-bars';
import { MinuteAxis } from './minute-axis';
import { zoneColor, zoneFill } from './zone-colors';

const LABEL_HEIGHT = 16;
const TOP = 19;
const FOOT = 122;
const AXIS_HEIGHT = 22;
/** Caps on shorter rests would only stripe the efforts between them. */
const CAPPED_REST_WIDTH = 4;
const LABELLED_BAR = { width: 28, height: 19 };

function Bar({ zone, x, width, bandTop, bandBottom }: IntervalBar): ReactNode {
  const colors = useColors();
  const isDark = useIsDark();
  const isEasy = zone <= 2;
  const shape = { x, y: bandTop, width, rx: Math.min(RADII.bar, width / 2) };
  return (
    <>
      <Rect {...shape} height={FOOT - bandTop} fill={zoneFill(zone)} opacity={isEasy ? 0.4 : 0.85} />
      {(!isEasy || width >= CAPPED_REST_WIDTH) && (
        <Rect {...shape} height={bandBottom - bandTop} fill={colors[zoneColor(zone)]} />
      )}
      {width >= LABELLED_BAR.width && FOOT - bandBottom >= LABELLED_BAR.height && (
        <ChartText
          x={x + width / 2}
          y={FOOT - 7}
          anchor="middle"
          weight="bold"
          tone={isDark && !isEasy ? 'onInk' : 'ink'}
        >
          {`Z${zone}`}
        </ChartText>
      )}
    </>
  );
}

/** Under the threshold line where the first bars leave room, and otherwise above both. */
function labelBaseline(label: string, bars: IntervalBar[], thresholdY: number): number {
  const barsTop = Math.min(
    ...bars.filter(({ x }) => x < chartTextWidth(label)).map(({ bandTop }) => bandTop),
  );
  return barsTop - thresholdY > LABEL_HEIGHT + 2
    ? thresholdY + LABEL_HEIGHT - 1
    : Math.min(thresholdY, barsTop) - 5;
}

/** A group ride has no targets, and so no chart. */
export function IntervalChart({ workout, withAxis }: { workout: Workout; withAxis?: boolean }): ReactNode {
  const { muted } = useColors();
  if (workout.family === 'group_ride') return null;

  const label = formatThreshold(workout);
  return (
    <ChartFrame summary={describeIntervals(workout)} height={withAxis ? FOOT + AXIS_HEIGHT : FOOT}>
      {(width) => {
        const { bars, thresholdY } = layOutIntervals(workout, {
          width,
          top: TOP,
          bottom: FOOT,
          gap: 2,
        });
        return (
          <>
            <Line x2={width} y1={thresholdY} y2={thresholdY} stroke={muted} strokeDasharray="2 4" />
            {bars.map((bar) => (
              <Bar key={bar.x} {...bar} />
            ))}
            <ChartText x={0} y={labelBaseline(label, bars, thresholdY)}>
              {label}
            </ChartText>
            {withAxis && <MinuteAxis sec={workout.plannedSec} right={width} y={FOOT + AXIS_HEIGHT - 3} />}
          </>
        );
      }}
    </ChartFrame>
  );
}
