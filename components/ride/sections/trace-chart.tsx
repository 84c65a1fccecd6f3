import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { LabelRow } from '@/components/charts/label-row';
import { Marker } from '@/components/charts/marker';
import { ScrubChart } from '@/components/charts/scrub-chart';
import { CardTitle } from '@/components/ui/card-title';
import type { Ride } from '@/contract/rides';
import type { TargetBasis } from '@/domain/plan/workout';
import { formatDuration } from '@/lib/format/durations';

import type { RiddenInterval } from '../ridden-intervals';
import { SENSORS } from '../sensors';
import { layOutTrace, type Trace, TRACE_FRAME } from '../trace-layout';
import { TracePlot } from './trace-plot';

function describeTrace({ values, durationSec, bands }: Trace, sensor: TargetBasis): string {
  const { name, unit } = SENSORS[sensor];
  const readings = values.filter((value) => value !== null);
  const range = `${name} over ${formatDuration(durationSec)}, between ${Math.min(...readings)} and ${Math.max(...readings)} ${unit}.`;
  if (!bands) return range;
  return `${range} ${bands.filter(({ verdict }) => verdict === 'in').length} of ${bands.length} intervals were on target.`;
}

interface TraceChartProps {
  ride: Ride;
  sensor: TargetBasis;
  bands?: RiddenInterval[];
  legend?: ReactNode;
}

export function TraceChart({
  ride: { chart, durationSec },
  sensor,
  bands,
  legend,
}: TraceChartProps): ReactNode {
  const [chosen, setChosen] = useState<number | null>(null);
  const { name, unit } = SENSORS[sensor];
  const { stepSec, [sensor]: values } = chart;
  if (!values) return null;

  const trace: Trace = {
    values,
    stepSec,
    durationSec,
    bands,
    tone: sensor === 'hr' && !bands ? 'z6' : 'ink',
  };
  const step = chosen ?? 0;
  const value = values[step] ?? null;
  const reading = `${value === null ? 'No data' : `${value} ${unit}`} at ${formatDuration(step * stepSec)}`;

  function draw(width: number): ReactNode {
    const { toX, toY } = layOutTrace(trace, width);
    const x = toX(step * stepSec);
    return (
      <>
        <TracePlot {...trace} width={width} />
        {chosen !== null && (
          <>
            <Marker {...TRACE_FRAME} x={x} y={value === null ? null : toY(value)} tone={trace.tone} />
            <LabelRow labels={[{ text: reading, x, tone: 'ink' }]} y={TRACE_FRAME.top - 5} width={width} />
          </>
        )}
      </>
    );
  }

  return (
    <View>
      <CardTitle title={bands ? 'Plan and ride' : name} unit={unit}>
        {legend}
      </CardTitle>
      <ScrubChart
        summary={describeTrace(trace, sensor)}
        reading={reading}
        height={TRACE_FRAME.height}
        count={values.length}
        index={step}
        indexAt={(x, width) => layOutTrace(trace, width).toX.invert(x) / stepSec}
        onChoose={setChosen}
      >
        {draw}
      </ScrubChart>
    </View>
  );
}
