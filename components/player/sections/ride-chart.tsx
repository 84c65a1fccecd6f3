import { line } from 'd3-shape';
import { clamp, sum } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Line, Path, Rect } from 'react-native-svg';

import { ChartFrame } from '@/components/charts/chart-frame';
import { layOutIntervals } from '@/components/charts/interval-bars';
import { zoneFill } from '@/components/charts/zone-colors';
import { Text } from '@/components/ui/text';
import type { Workout } from '@/contract/workouts';
import type { Calibration, TargetBasis } from '@/domain/plan/workout';
import { secToGo } from '@/domain/player/progress';
import { thresholdFor } from '@/domain/player/step-target';
import type { Trace } from '@/domain/player/trace';
import { useColors } from '@/hooks/use-colors';
import { formatClock } from '@/lib/format/durations';

import type { RidingView } from '../use-riding-screen';

const TOP = 6;

/** The bars are in % of FTP for every rider, so beats are drawn at the effort that would bring them on. */
function effortPct(value: number, basis: TargetBasis, calibration: Calibration): number {
  const pct = (100 * value) / thresholdFor(basis, calibration);
  return basis === 'power' ? pct : 2 * pct - 100;
}

interface PlotProps extends Pick<Trace, 'points' | 'stepSec'> {
  workout: Workout;
  stepSecs: number[];
  basis: TargetBasis;
  height: number;
}

/** Drawn again only when the trace gains a point. */
const Plot = memo(function Plot({ workout, stepSecs, points, stepSec, basis, height }: PlotProps): ReactNode {
  const { ink, page, accent } = useColors();
  const tracedSec = points.length * stepSec;
  const spanSec = Math.max(1, sum(stepSecs), tracedSec);
  const kept = stepSecs.flatMap((sec, index) => (sec > 0 ? index : []));
  const bent = {
    ...workout,
    steps: kept.map((index) => ({ ...workout.steps[index], sec: stepSecs[index] })),
    intervals: kept.map((index) => ({ ...workout.intervals[index], sec: stepSecs[index] })),
  };
  return (
    <ChartFrame summary="Your ride so far, drawn over the workout" height={height}>
      {(width) => {
        const toX = (sec: number): number => (width * sec) / spanSec;
        const { bars, thresholdY } = layOutIntervals(bent, {
          width: toX(sum(stepSecs)),
          top: TOP,
          bottom: height,
          gap: 1,
        });
        const toY = (value: number): number =>
          height - ((height - thresholdY) * effortPct(value, basis, workout.calibration)) / 100;
        const path = line<number | null>()
          .defined((value) => value !== null)
          .x((_, index) => toX((index + 0.5) * stepSec))
          .y((value) => clamp(toY(value ?? 0), 1, height - 1))(points.map((point) => point[basis]));
        const nowX = clamp(toX(tracedSec), 1, width - 1);
        return (
          <>
            {bars.map(({ x, width: barWidth, bandTop, zone }) => (
              <Rect
                key={x}
                x={x}
                y={bandTop}
                width={barWidth}
                height={height - bandTop}
                rx={Math.min(2, barWidth / 2)}
                fill={zoneFill(zone)}
                opacity={zone <= 2 ? 0.55 : 0.9}
              />
            ))}
            <Rect width={nowX} height={height} fill={page} opacity={0.5} />
            {path && <Path d={path} stroke={ink} strokeWidth={1.5} strokeLinejoin="round" fill="none" />}
            <Line x1={nowX} x2={nowX} y2={height} stroke={accent} strokeWidth={2} />
          </>
        );
      }}
    </ChartFrame>
  );
});

export function RideChart({
  workout,
  view,
  height,
}: {
  workout: Workout;
  view: RidingView;
  height: number;
}): ReactNode {
  const { progress, trace, basis } = view;
  return (
    <View className="gap-1.5">
      <Plot
        workout={workout}
        stepSecs={progress.stepSecs}
        points={trace.points}
        stepSec={trace.stepSec}
        basis={basis}
        height={height}
      />
      <View className="flex-row gap-2">
        <Text tabular variant="chip">{`${formatClock(progress.riddenSec)} ridden`}</Text>
        <Text variant="caption" numberOfLines={1} className="flex-1 text-center">
          {workout.title}
        </Text>
        <Text tabular variant="chip">{`${formatClock(Math.max(0, secToGo(progress)))} to go`}</Text>
      </View>
    </View>
  );
}
