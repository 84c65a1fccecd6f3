import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type BeforeAfter, BeforeAfterRow } from '@/components/training/before-after';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import type { Review } from '@/contract/ability';
import { ZONE_NAMES } from '@/domain/ability/zone-names';
import { METRIC_DETAILS } from '@/domain/records/metrics';
import type { Units } from '@/domain/rider';
import { formatDuration } from '@/lib/format/durations';
import { formatCount } from '@/lib/format/numbers';
import { recordIn } from '@/lib/format/records';

const MOST_GAINS = 5;

function gainsOf({ records, levels }: Review, units: Units): BeforeAfter[] {
  return [
    ...records.slice(0, 2).map(({ metric, before, after }) => ({
      label: `${METRIC_DETAILS[metric].sec ? 'Best ' : ''}${METRIC_DETAILS[metric].label}, ${recordIn(units, metric, after).unit}`,
      before: recordIn(units, metric, before).value,
      after: recordIn(units, metric, after).value,
    })),
    ...levels.map(({ zone, before, after }) => ({
      label: `${upperFirst(ZONE_NAMES[zone])} level`,
      before: before?.toFixed(1),
      after: after.toFixed(1),
    })),
  ].slice(0, MOST_GAINS);
}

function Note({
  icon,
  label,
  lead,
  text,
}: {
  icon: IconName;
  label: string;
  lead: string;
  text: string;
}): ReactNode {
  return (
    <View className="gap-2">
      <SectionLabel icon={icon} tone="accent">
        {label}
      </SectionLabel>
      <Text variant="secondary">
        <Text variant="secondary" weight="bold" tone="ink">
          {lead}
        </Text>
        {` ${text}`}
      </Text>
    </View>
  );
}

export function ReviewNotes({ review, units }: { review: Review; units: Units }): ReactNode {
  const { focus, ahead } = review;
  const gains = gainsOf(review, units);
  const toRide =
    ahead.workouts > 0
      ? `${formatCount(ahead.workouts, 'workout')}, ${formatDuration(ahead.sec)}.`
      : 'No more workouts this week.';
  return (
    <Card outlined className="gap-4">
      {gains.length > 0 && (
        <View className="gap-2 border-b border-line">
          <SectionLabel icon="trending-up" tone="accent">
            What improved
          </SectionLabel>
          <View>
            {gains.map((gain) => (
              <BeforeAfterRow key={gain.label} {...gain} />
            ))}
          </View>
        </View>
      )}
      <Note icon="locate-outline" label="One thing to work on" lead={focus.title} text={focus.text} />
      <View className="border-t border-line" />
      <Note icon="calendar-clear-outline" label="What's ahead" lead={toRide} text={ahead.text} />
    </Card>
  );
}
