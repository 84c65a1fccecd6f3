import { area } from 'd3-shape';
import { Fragment, memo, type ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { MinuteAxis } from '@/components/charts/minute-axis';
import { GRID_LEFT, ValueGrid } from '@/components/charts/value-grid';
import { zoneColor, zoneFill } from '@/components/charts/zone-colors';
import { useColors } from '@/hooks/use-colors';

import { layOutTrace, type Trace, TRACE_FRAME } from '../trace-layout';

/** Everything that stays still during a drag. */
export const TracePlot = memo(function TracePlot({ width, ...trace }: Trace & { width: number }): ReactNode {
  const colors = useColors();
  const { values, stepSec, tone, bands } = trace;
  const { toX, toY, endSec, right } = layOutTrace(trace, width);
  const { bottom, height } = TRACE_FRAME;
  const shape = area<number | null>(
    (_, step) => toX(step * stepSec),
    bottom,
    (value) => toY(value ?? 0),
  ).defined((value) => value !== null);

  return (
    <>
      <ValueGrid toY={toY} right={right} lines={3} />
      {bands?.map(({ startSec, sec, targetLow, targetHigh, zone }, index) => {
        const room = toX(startSec + sec) - toX(startSec);
        const band = {
          x: toX(startSec),
          y: toY(targetHigh),
          width: room - Math.min(1, room / 4),
          fill: zoneFill(zone),
        };
        return (
          <Fragment key={index}>
            <Rect {...band} height={bottom - band.y} fillOpacity={0.16} />
            <Rect
              {...band}
              height={toY(targetLow) - band.y}
              rx={1.5}
              fillOpacity={0.42}
              stroke={colors[zoneColor(zone)]}
            />
          </Fragment>
        );
      })}
      {!bands && <Path d={shape(values) ?? ''} fill={colors[tone]} opacity={0.08} />}
      <Path
        d={shape.lineY1()(values) ?? ''}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={1.4}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <MinuteAxis sec={endSec} left={GRID_LEFT} right={right} y={height - 3} />
    </>
  );
});
