import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Zone } from '@/domain/plan/zones';

import { zoneFill } from './zone-colors';

/** Decorative: the shares are always given in words beside it. */
export function ZoneShareBar({ shares }: { shares: readonly { zone: Zone; pct: number }[] }): ReactNode {
  return (
    <View className="flex-row gap-0.5">
      {shares
        .filter(({ pct }) => pct > 0)
        .map(({ zone, pct }) => (
          <View
            key={zone}
            className="h-2 rounded-bar"
            style={{ flex: pct, backgroundColor: zoneFill(zone) }}
          />
        ))}
    </View>
  );
}
