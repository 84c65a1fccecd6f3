import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { LabelRow } from '@/components/charts/label-row';
import { LegendKey } from '@/components/charts/legend-key';
import { Marker } from '@/components/charts/marker';
import { ScrubChart } from '@/components/charts/scrub-chart';
import { CardTitle } from '@/components/ui/card-title';
import { formatDuration } from '@/lib/format/durations';
import { BASES } from '@/lib/format/targets';

import { heightOf, type Panel, panelsOf, timeScale, type Trace, TRACE_TOP } from '../trace-layout';
import { TracePlot } from './trace-plot';

const LEGEND = {
  power: { label: 'Watts', mark: 'h-0.5 bg-ink' },
  hr: { label: 'Heart rate', mark: 'h-0.5 bg-z6' },
};

function describePanel({ sensor, values, bands }: Panel, durationSec: number): string {
  const { name, unit } = BASES[sensor];
  const readings = values.filter((value) => value !== null);
  const range = `${name} over ${formatDuration(durationSec)}, between ${Math.min(...readings)} and ${Math.max(...readings)} ${unit}.`;
  if (bands.length === 0) return range;
  return `${range} ${bands.filter(({ outcome }) => outcome === 'in').length} of ${bands.length} intervals were on target.`;
}

/** For a ride with at least one sensor. */
export function TraceChart({ title, trace }: { title: string; trace: Trace }): ReactNode {
  const [chosen, setChosen] = useState<number | null>(null);
  const panels = useMemo(() => panelsOf(trace), [trace]);
  const { stepSec } = trace.chart;
  const step = chosen ?? 0;
  const readings = panels.map((panel) => ({ ...panel, value: panel.values[step] ?? null }));
  const figures = readings.flatMap(({ sensor, value }) =>
    value === null ? [] : `${value} ${BASES[sensor].unit}`,
  );
  const reading = `${figures.join(', ') || 'No data'} at ${formatDuration(step * stepSec)}`;

  function draw(width: number): ReactNode {
    const x = timeScale(trace, width)((step + 0.5) * stepSec);
    return (
      <>
        <TracePlot trace={trace} width={width} />
        {chosen !== null && (
          <>
            {readings.map(({ sensor, value, toY, bottom, tone }) => (
              <Marker
                key={sensor}
                x={x}
                y={value === null ? null : toY(value)}
                top={toY.range()[1]}
                bottom={bottom}
                tone={tone}
              />
            ))}
            <LabelRow labels={[{ text: reading, x, tone: 'ink' }]} y={TRACE_TOP - 5} width={width} />
          </>
        )}
      </>
    );
  }

  return (
    <View>
      <CardTitle title={title}>
        <View className="flex-row gap-2.5">
          {panels.map(({ sensor }) => (
            <LegendKey key={sensor} {...LEGEND[sensor]} />
          ))}
        </View>
      </CardTitle>
      <ScrubChart
        summary={panels.map((panel) => describePanel(panel, trace.durationSec)).join(' ')}
        reading={reading}
        height={heightOf(panels)}
        count={panels[0].values.length}
        index={step}
        indexAt={(x, width) => timeScale(trace, width).invert(x) / stepSec - 0.5}
        onChoose={setChosen}
      >
        {draw}
      </ScrubChart>
    </View>
  );
}
