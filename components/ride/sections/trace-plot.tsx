import { area } from 'd3-shape';
import { Fragment, memo, type ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { MinuteAxis } from '@/components/charts/minute-axis';
import { ValueGrid } from '@/components/charts/value-grid';
import { zoneFill } from '@/components/charts/zone-colors';
import { useColors } from '@/hooks/use-colors';

import { heightOf, type Panel, panelsOf, timeScale, type Trace } from '../trace-layout';

/** Everything that stays still during a drag. */
export const TracePlot = memo(function TracePlot({
  trace,
  width,
}: {
  trace: Trace;
  width: number;
}): ReactNode {
  const colors = useColors();
  const panels = panelsOf(trace);
  const toX = timeScale(trace, width);
  const [left, right] = toX.range();

  function draw({ sensor, values, bands, tone, toY, bottom, lines }: Panel): ReactNode {
    const shape = area<number | null>(
      (_, step) => toX((step + 0.5) * trace.chart.stepSec),
      bottom,
      (value) => toY(value ?? 0),
    ).defined((value) => value !== null);
    return (
      <Fragment key={sensor}>
        <ValueGrid toY={toY} right={right} lines={lines} />
        {bands.map(({ startSec, sec, targetLow, targetHigh, zone }, index) => {
          const room = toX(startSec + sec) - toX(startSec);
          const y = toY(targetHigh);
          const bar = {
            x: toX(startSec),
            y,
            width: room - Math.min(1, room / 4),
            rx: 2,
            fill: zoneFill(zone),
          };
          return (
            <Fragment key={index}>
              <Rect {...bar} height={bottom - y} fillOpacity={0.3} />
              <Rect {...bar} height={toY(targetLow) - y} fillOpacity={0.3} />
            </Fragment>
          );
        })}
        {!trace.plan && <Path d={shape(values) ?? ''} fill={colors[tone]} opacity={0.08} />}
        <Path
          d={shape.lineY1()(values) ?? ''}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={1.4}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      </Fragment>
    );
  }

  return (
    <>
      {panels.map(draw)}
      <MinuteAxis sec={toX.domain()[1]} left={left} right={right} y={heightOf(panels) - 3} />
    </>
  );
});
