import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { ColorToken } from '@/constants/colors';

import { ChartText, chartTextWidth } from './chart-text';
import { GRID_LEFT } from './value-grid';

const GAP = 5;

export interface AxisLabel {
  text: string;
  x: number;
  /** Also makes it bold. */
  tone?: ColorToken;
}

/** Labels along one line, kept inside the plot. Of two that would collide, the earlier is drawn. */
export function LabelRow({ labels, y, width }: { labels: AxisLabel[]; y: number; width: number }): ReactNode {
  const placed: (AxisLabel & { half: number })[] = [];
  for (const label of labels) {
    const half = chartTextWidth(label.text) / 2 + 1;
    const x = clamp(label.x, GRID_LEFT + half, width - half);
    if (placed.every((other) => Math.abs(other.x - x) >= other.half + half + GAP))
      placed.push({ ...label, x, half });
  }
  return placed.map(({ text, x, tone }, index) => (
    <ChartText key={index} x={x} y={y} anchor="middle" tone={tone} weight={tone && 'bold'}>
      {text}
    </ChartText>
  ));
}
