import { area, curveMonotoneX } from 'd3-shape';
import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { LabelRow } from '@/components/charts/label-row';
import { Marker } from '@/components/charts/marker';
import { ScrubChart } from '@/components/charts/scrub-chart';
import { ValueGrid } from '@/components/charts/value-grid';
import type { CurvePoint } from '@/contract/fitness';
import { useColors } from '@/hooks/use-colors';
import { formatEffort } from '@/lib/format/durations';

import { CURVE_FRAME, type Curves, layOutCurves, nearestIndex } from '../curve-layout';

const TICKS_SEC = { '5s': 5, '15s': 15, '1m': 60, '5m': 300, '20m': 1200, '1h': 3600, '3h': 10_800 };

function describePoint({ sec, watts }: CurvePoint): string {
  return `${watts} W for ${formatEffort(sec)}`;
}

/** Everything that stays still during a drag. */
const CurvePlot = memo(function CurvePlot({ width, ...curves }: Curves & { width: number }): ReactNode {
  const { accent, edge } = useColors();
  const { toX, toY, right } = layOutCurves(curves, width);
  const shape = area<CurvePoint>(
    ({ sec }) => toX(sec),
    CURVE_FRAME.bottom,
    ({ watts }) => toY(watts),
  ).curve(curveMonotoneX);
  const outline = shape.lineY1();
  return (
    <>
      <ValueGrid toY={toY} right={right} lines={4} />
      <Path d={shape(curves.points) ?? ''} fill={accent} opacity={0.09} />
      {curves.allTime && (
        <Path d={outline(curves.allTime) ?? ''} fill="none" stroke={edge} strokeWidth={1.4} />
      )}
      <Path
        d={outline(curves.points) ?? ''}
        fill="none"
        stroke={accent}
        strokeWidth={2.75}
        strokeLinecap="round"
      />
    </>
  );
});

interface CurveChartProps extends Curves {
  chosen: CurvePoint;
  onChoose: (sec: number) => void;
}

export function CurveChart({ chosen, onChoose, ...curves }: CurveChartProps): ReactNode {
  const { points } = curves;

  function draw(width: number): ReactNode {
    const { toX, toY, right } = layOutCurves(curves, width);
    const ticks = Object.entries(TICKS_SEC)
      .map(([text, sec]) => ({ text, x: toX(sec), tone: sec === chosen.sec ? ('ink' as const) : undefined }))
      .filter(({ x }) => x <= right);
    return (
      <>
        <CurvePlot {...curves} width={width} />
        <Marker {...CURVE_FRAME} x={toX(chosen.sec)} y={toY(chosen.watts)} tone="accent" />
        <LabelRow labels={ticks} y={CURVE_FRAME.height - 4} width={width} />
      </>
    );
  }

  return (
    <ScrubChart
      summary={`Best power by duration, from ${describePoint(points[0])} to ${describePoint(points[points.length - 1])}.`}
      reading={describePoint(chosen)}
      height={CURVE_FRAME.height}
      count={points.length}
      index={points.indexOf(chosen)}
      indexAt={(x, width) => nearestIndex(points, layOutCurves(curves, width).toX.invert(x))}
      onChoose={(index) => onChoose(points[index].sec)}
    >
      {draw}
    </ScrubChart>
  );
}
