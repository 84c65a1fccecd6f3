import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';

import { LongList } from '@/components/ui/long-list';
import { SectionLabel } from '@/components/ui/section-label';
import type { RideSummary } from '@/contract/rides';
import type { Units } from '@/domain/rider';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { formatDate } from '@/lib/format/dates';

import { RideRow } from './ride-row';

/** A ride, or a month as YYYY-MM. */
type Item = RideSummary | string;
export type RideListRef = FlashListRef<Item>;

/** A ride that arrives must push the list down, and not hide above it. */
const UNANCHORED = { disabled: true };

function withMonths(rides: RideSummary[]): Item[] {
  return rides.flatMap((ride, index) => {
    const month = ride.localDate.slice(0, 'YYYY-MM'.length);
    return rides[index - 1]?.localDate.startsWith(month) ? ride : [month, ride];
  });
}

interface RideListProps {
  ref: Ref<RideListRef>;
  rides: RideSummary[];
  units: Units;
  header: ReactElement;
  footer: ReactElement;
  onEndReached: () => void;
}

export function RideList({ ref, rides, units, header, footer, onEndReached }: RideListProps): ReactNode {
  const items = useMemo(() => withMonths(rides), [rides]);
  return (
    <LongList
      ref={ref}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionLabel className="py-2">{formatDate(item, 'month')}</SectionLabel>
        ) : (
          <RideRow ride={item} units={units} />
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={UNANCHORED}
      showsVerticalScrollIndicator={false}
      {...usePullToRefresh()}
    />
  );
}
