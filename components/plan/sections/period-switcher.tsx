import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { Season } from '@/contract/plans';
import { latestOf, type LocalDate, plusDays } from '@/domain/calendar';

import { type Period, periodCaption, periodOf, periodTitle } from '../period';

export interface PeriodProps {
  period: Period;
  season: Season;
  today: LocalDate;
  /** Shows the period that holds a date. Null follows today. */
  onShow: (date: LocalDate | null) => void;
}

export function PeriodSwitcher({ period, season, today, onShow }: PeriodProps): ReactNode {
  const { unit, from, to } = period;
  const now = periodOf(unit, today);
  const show = (date: LocalDate): void => onShow(now.from <= date && date <= now.to ? null : date);
  return (
    <View className="-mx-2 flex-row items-center">
      <View className="min-w-11 flex-1">
        <IconButton
          plain
          icon="chevron-back"
          label={`Previous ${unit}`}
          onPress={() => show(plusDays(from, -1))}
        />
      </View>
      <View accessible aria-live="polite" className="shrink">
        <Text variant="rowTitle" className="text-center">
          {periodTitle(period)}
        </Text>
        <Text variant="caption" className="text-center">
          {periodCaption(period, season.weeks, today)}
        </Text>
      </View>
      <View className="min-w-[88px] flex-1 flex-row justify-end">
        {from !== now.from && (
          <IconButton
            plain
            icon="today-outline"
            tone="accent"
            label="Jump to today"
            onPress={() => onShow(null)}
          />
        )}
        <IconButton
          plain
          icon="chevron-forward"
          label={`Next ${unit}`}
          disabled={to >= latestOf(season.end, today)}
          onPress={() => show(plusDays(to, 1))}
        />
      </View>
    </View>
  );
}
