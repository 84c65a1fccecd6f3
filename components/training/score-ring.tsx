import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

const SIZES = {
  small: { diameter: 44, stroke: 3.5, text: 'secondary' },
  medium: { diameter: 52, stroke: 4.5, text: 'button' },
  large: { diameter: 84, stroke: 7, text: 'headline' },
} as const;

const GOOD_ABOVE = 90;

interface ScoreRingProps {
  score: { total: number; didTheWork: boolean };
  size?: keyof typeof SIZES;
}

/** A ride that skipped the work is never green, whatever its total. */
export function ScoreRing({ score: { total, didTheWork }, size = 'medium' }: ScoreRingProps): ReactNode {
  const colors = useColors();
  const { diameter, stroke, text } = SIZES[size];
  const centre = diameter / 2;
  const ring = { cx: centre, cy: centre, r: centre - stroke / 2, strokeWidth: stroke, fill: 'none' };
  const circumference = 2 * Math.PI * ring.r;
  const earned = total > GOOD_ABOVE ? colors.good : colors.ink;

  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${total} out of 100${didTheWork ? '' : ', with work left undone'}`}
    >
      <Svg width={diameter} height={diameter} aria-hidden>
        <Circle {...ring} stroke={colors.line} />
        <Circle
          {...ring}
          stroke={didTheWork ? earned : colors.caution}
          strokeLinecap="round"
          strokeDasharray={[(circumference * total) / 100, circumference]}
          transform={`rotate(-90 ${centre} ${centre})`}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant={text} weight="bold" tone="ink" allowFontScaling={false}>
          {total}
        </Text>
      </View>
    </View>
  );
}
