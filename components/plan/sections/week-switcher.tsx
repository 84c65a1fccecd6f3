import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { plusDays } from '@/domain/calendar';
import { formatDateRange } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';

import { weekWords } from '../phase-words';
import type { ShownWeek } from '../use-shown-week';

export function WeekSwitcher({ weeks, index, todayIndex, show }: ShownWeek): ReactNode {
  const week = weeks[index];
  const isNow = index === todayIndex;
  return (
    <View className="-mx-1 flex-row items-center">
      <View className="flex-1">
        <IconButton
          plain
          icon="chevron-back"
          label="Previous week"
          disabled={index === 0}
          onPress={() => show(index - 1)}
        />
      </View>
      <View accessible aria-live="polite" className="shrink">
        <Text variant="rowTitle" className="text-center">
          {formatDateRange(week.monday, plusDays(week.monday, 6))}
        </Text>
        <Text variant="caption" className="text-center">
          {joinFacts(isNow ? 'This week' : `Week ${index + 1}`, weekWords(week).name)}
        </Text>
      </View>
      <View className="min-w-[88px] flex-1 flex-row justify-end">
        {!isNow && todayIndex >= 0 && (
          <IconButton
            plain
            icon="today-outline"
            tone="accent"
            label="Jump to today"
            onPress={() => show(todayIndex)}
          />
        )}
        <IconButton
          plain
          icon="chevron-forward"
          label="Next week"
          disabled={index === weeks.length - 1}
          onPress={() => show(index + 1)}
        />
      </View>
    </View>
  );
}
