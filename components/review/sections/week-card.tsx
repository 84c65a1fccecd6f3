import { sumBy, upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LegendKey } from '@/components/charts/legend-key';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Review } from '@/contract/ability';
import { formatDate } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { formatTss, formatWhole } from '@/lib/format/numbers';

const SERIES = [
  { key: 'ridden', fill: 'bg-ink', tone: 'ink' },
  { key: 'planned', fill: 'bg-edge', tone: 'muted' },
] as const;
const TALLEST_BAR = 80;

export function WeekCard({ days }: Pick<Review, 'days'>): ReactNode {
  const most = Math.max(1, ...days.flatMap(({ ridden, planned }) => [ridden.tss, planned.tss]));
  const summary = days.map(
    ({ date, ridden, planned }) =>
      `${formatDate(date, 'weekday')}: ${formatWhole(ridden.tss)} of ${formatTss(planned.tss)}.`,
  );
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap gap-3">
        {SERIES.map(({ key, fill, tone }) => {
          const total = joinFacts(
            formatDuration(sumBy(days, (day) => day[key].sec)),
            formatWhole(sumBy(days, (day) => day[key].tss)),
          );
          return (
            <View
              key={key}
              accessible
              role="group"
              aria-label={`${upperFirst(key)}: ${total} TSS`}
              className="grow"
            >
              <LegendKey label={upperFirst(key)} mark={`h-2 ${fill}`} />
              <Text variant="button" tone={tone}>
                {total}
                <Text variant="chip" tone="muted">
                  {' TSS'}
                </Text>
              </Text>
            </View>
          );
        })}
      </View>
      <View accessible role="img" aria-label={summary.join(' ')} className="flex-row">
        {days.map((day) => (
          <View key={day.date} className="flex-1 gap-1">
            <View
              className="flex-row items-end justify-center gap-0.5 border-b border-line"
              style={{ height: TALLEST_BAR + 1 }}
            >
              {SERIES.map(({ key, fill }) => (
                <View
                  key={key}
                  className={`w-3.5 rounded-bar ${fill}`}
                  style={{ height: (TALLEST_BAR * day[key].tss) / most }}
                />
              ))}
            </View>
            <Text variant="axis" className="text-center">
              {formatDate(day.date, 'shortWeekday')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
