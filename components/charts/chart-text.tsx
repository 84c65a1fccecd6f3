import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';

import type { ColorToken } from '@/constants/colors';
import { FONTS, TYPE_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

interface ChartTextProps {
  x: number;
  /** The baseline. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  tone?: ColorToken;
  weight?: keyof typeof FONTS;
  children: string;
}

const AVERAGE_LETTER_WIDTH = 6.6;

/** Roughly, since SVG text can't be measured before it is drawn. */
export function chartTextWidth(text: string): number {
  return text.length * AVERAGE_LETTER_WIDTH;
}

export function ChartText({
  anchor = 'start',
  tone = 'muted',
  weight = 'semibold',
  ...text
}: ChartTextProps): ReactNode {
  return (
    <Text
      textAnchor={anchor}
      fill={useColors()[tone]}
      fontFamily={FONTS[weight]}
      fontSize={TYPE_SCALE.axis.size}
      {...text}
    />
  );
}
