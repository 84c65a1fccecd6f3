import type { ReactNode } from 'react';

import { type AxisLabel, LabelRow } from '@/components/charts/label-row';
import { Marker } from '@/components/charts/marker';
import { ScrubChart } from '@/components/charts/scrub-chart';
import type { LocalDate } from '@/domain/calendar';
import { formatDate, formatDateFrom, formatDay } from '@/lib/format/dates';
import { formatSigned, formatWhole } from '@/lib/format/numbers';

import { type ChartDay, FITNESS_FRAME, layOutFitness } from '../fitness-layout';
import { FitnessPlot } from './fitness-plot';

function describeTrend(first: ChartDay, today: ChartDay, last: ChartDay): string {
  const history = `Fitness went from ${formatWhole(first.ctl)} on ${formatDate(first.date, 'withYear')} to ${formatWhole(today.ctl)} today`;
  if (last === today) return `${history}.`;
  return `${history}, and is forecast to be ${formatWhole(last.ctl)} on ${formatDate(last.date, 'long')}.`;
}

function describeDay({ date, offset, ctl, atl, tsb }: ChartDay): string {
  const day = `${offset > 0 ? 'Forecast for ' : ''}${formatDate(date, 'longWithWeekday')}`;
  return `${day}: fitness ${formatWhole(ctl)}, fatigue ${formatWhole(atl)}, form ${formatSigned(tsb)}`;
}

interface FitnessChartProps {
  days: ChartDay[];
  today: ChartDay;
  chosen: ChartDay;
  eventDate: LocalDate | undefined;
  onChoose: (offset: number) => void;
}

export function FitnessChart({ days, today, chosen, eventDate, onChoose }: FitnessChartProps): ReactNode {
  const [first, last] = [days[0], days[days.length - 1]];
  const event = days.find(({ date }) => date === eventDate);

  function draw(width: number): ReactNode {
    const { toX, toLoadY } = layOutFitness(days, width);
    const pointOf = ({ offset, ctl }: ChartDay): { x: number; y: number } => ({
      x: toX(offset),
      y: toLoadY(ctl),
    });
    const headings: AxisLabel[] = [
      { text: formatDay(chosen.date, today.date), x: toX(chosen.offset), tone: 'ink' },
      ...(event ? [{ text: 'Event', x: toX(event.offset), tone: 'accent' } as const] : []),
      { text: 'Today', x: toX(0) },
    ];
    const dates = [first, last, today].map(({ date, offset }) => ({
      text: formatDateFrom(today.date, date, 'short'),
      x: toX(offset),
    }));
    return (
      <>
        <FitnessPlot days={days} width={width} />
        {event && <Marker {...FITNESS_FRAME} {...pointOf(event)} tone="accent" lineTone="accent" />}
        <Marker {...FITNESS_FRAME} {...pointOf(chosen)} tone="ctl" />
        <LabelRow labels={headings} y={FITNESS_FRAME.top - 7} width={width} />
        <LabelRow labels={dates} y={FITNESS_FRAME.height - 4} width={width} />
      </>
    );
  }

  return (
    <ScrubChart
      summary={describeTrend(first, today, last)}
      reading={describeDay(chosen)}
      height={FITNESS_FRAME.height}
      count={days.length}
      index={chosen.offset - first.offset}
      indexAt={(x, width) => layOutFitness(days, width).toX.invert(x) - first.offset}
      onChoose={(index) => onChoose(days[index].offset)}
    >
      {draw}
    </ScrubChart>
  );
}
