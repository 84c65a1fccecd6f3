import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui/icon';
import { useColors } from '@/hooks/use-colors';

const SIZE = 108;
const FLECKS = [
  { x: 26, y: 8, length: 10, turn: -35, opacity: 0.5 },
  { x: 3, y: 24, length: 10, turn: 20, opacity: 0.85 },
  { x: 1, y: 66, length: 10, turn: -50, opacity: 0.55 },
  { x: 19, y: 92, length: 5, turn: 15, opacity: 0.6 },
  { x: 62, y: 99, length: 10, turn: -20, opacity: 0.85 },
  { x: 93, y: 86, length: 5, turn: 45, opacity: 0.75 },
  { x: 101, y: 56, length: 5, turn: 10, opacity: 0.5 },
];

/** An icon on a disc, among flecks of confetti at rest. */
export function Medal({ icon }: { icon: IconName }): ReactNode {
  return (
    <View>
      <Svg width={SIZE} height={SIZE} fill={useColors().onInk} aria-hidden>
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={30} />
        {FLECKS.map(({ x, y, length, turn, opacity }) => (
          <Rect
            key={x}
            width={length}
            height={5}
            rx={1.5}
            opacity={opacity}
            transform={`translate(${x} ${y}) rotate(${turn})`}
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon name={icon} size={30} tone="accent" />
      </View>
    </View>
  );
}
