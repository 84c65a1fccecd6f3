import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { zoneFill } from '@/components/charts/zone-colors';
import { zoneOf } from '@/domain/plan/zones';

/** Minutes, and % of FTP. */
const BARS = [
  [5, 42],
  [5, 60],
  [4, 80],
  [2, 42],
  [6, 100],
  [2, 42],
  [6, 100],
  [2, 42],
  [3, 118],
  [2, 42],
  [1.5, 140],
  [5, 60],
];

/** On a shorter screen the form needs the room. */
const MIN_WINDOW_HEIGHT = 740;

export function WorkoutArtwork(): ReactNode {
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) return null;
  return (
    <View aria-hidden className="mb-3 flex-row items-end gap-[3px]">
      {BARS.map(([minutes, pct], index) => (
        <View
          key={index}
          className={`rounded-md ${zoneOf(pct) === 1 ? 'opacity-40' : ''}`}
          style={{ flex: minutes, height: pct, backgroundColor: zoneFill(zoneOf(pct)) }}
        />
      ))}
    </View>
  );
}
