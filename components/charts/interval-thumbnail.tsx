import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import type { Alternative } from '@/contract/workouts';
import { useColors } from '@/hooks/use-colors';
import { useIsNarrow } from '@/hooks/use-room-for-text';

import { layOutIntervals } from './interval-bars';
import { zoneFill } from './zone-colors';

/** Decorative: it always stands beside the workout's name. */
export function IntervalThumbnail({ workout, grey }: { workout: Alternative; grey?: boolean }): ReactNode {
  const plot = { width: useIsNarrow() ? 52 : 76, top: 0, bottom: 22, gap: 1 };
  const { edge } = useColors();
  if (workout.family === 'group_ride') return <Icon name="people-outline" size={plot.bottom} tone="muted" />;
  return (
    <Svg width={plot.width} height={plot.bottom} opacity={grey ? 0.45 : 1} aria-hidden>
      {layOutIntervals(workout, plot).bars.map(({ zone, x, width, bandTop }) => (
        <Rect
          key={x}
          x={x}
          y={bandTop}
          width={width}
          height={plot.bottom - bandTop}
          rx={1.5}
          fill={grey ? edge : zoneFill(zone)}
        />
      ))}
    </Svg>
  );
}
