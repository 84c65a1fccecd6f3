import type { ReactNode } from 'react';
import { Circle, Line } from 'react-native-svg';

import type { ColorToken } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

/** What a chart keeps free at its right edge, so that a marker there stays whole. */
export const MARKER_ROOM = 6;

interface MarkerProps {
  x: number;
  /** Null where there is no value to mark. */
  y: number | null;
  top: number;
  bottom: number;
  tone: ColorToken;
  lineTone?: ColorToken;
}

/** An upright line with a dot where it crosses the data. */
export function Marker({ x, y, top, bottom, tone, lineTone = 'ink' }: MarkerProps): ReactNode {
  const colors = useColors();
  return (
    <>
      <Line x1={x} x2={x} y1={top} y2={bottom} stroke={colors[lineTone]} strokeWidth={1.25} />
      {y !== null && <Circle cx={x} cy={y} r={5} fill={colors[tone]} stroke={colors.card} strokeWidth={2} />}
    </>
  );
}
