import { type ScaleLinear, scaleLinear } from 'd3-scale';

import { MARKER_ROOM } from '@/components/charts/marker';
import { GRID_LEFT } from '@/components/charts/value-grid';
import type { FitnessReport } from '@/contract/fitness';
import { forecastToEventMorning } from '@/domain/load/daily-loads';

/** Fitness and fatigue fill the upper plot, and form the lower. */
export const FITNESS_FRAME = { top: 20, loadBottom: 164, formTop: 190, bottom: 232, height: 252 };
/** In TSS a day. The plots span at least this much, so that next to nothing looks like next to nothing. */
const LEAST_SPAN = 10;

/** `offset` counts days from today, so the forecast's are positive. */
export type ChartDay = FitnessReport['days'][number] & { offset: number };

/** The forecast is drawn whole where it takes half of the chart at most. Otherwise its start takes a quarter. */
export function chartDays(report: FitnessReport): ChartDay[] {
  const [days, forecast] = [report.days, forecastToEventMorning(report)];
  const ahead = forecast.length <= days.length ? forecast : forecast.slice(0, days.length / 3);
  return [...days, ...ahead].map((day, index) => ({ ...day, offset: index - (days.length - 1) }));
}

export interface FitnessLayout {
  toX: ScaleLinear<number, number>;
  toLoadY: ScaleLinear<number, number>;
  toFormY: ScaleLinear<number, number>;
  right: number;
}

export function layOutFitness(days: ChartDay[], width: number): FitnessLayout {
  const { top, loadBottom, formTop, bottom } = FITNESS_FRAME;
  const loads = days.flatMap(({ ctl, atl }) => [ctl, atl]);
  const forms = days.map(({ tsb }) => tsb);
  const right = width - MARKER_ROOM;
  return {
    toX: scaleLinear([days[0].offset, days[days.length - 1].offset], [GRID_LEFT, right]),
    toLoadY: scaleLinear([Math.min(...loads) / 2, Math.max(LEAST_SPAN, ...loads) * 1.08], [loadBottom, top]),
    toFormY: scaleLinear([Math.min(-LEAST_SPAN, ...forms), Math.max(0, ...forms)], [bottom - 2, formTop]),
    right,
  };
}
