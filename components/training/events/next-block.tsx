import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FOCUS_CHOICES } from '@/components/rider-forms/wording';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import { type LocalDate, plusDays } from '@/domain/calendar';
import type { NextBlock } from '@/domain/events/next-block';
import { FOCUS_PLAN_WEEKS } from '@/domain/plan/season';
import { useApiMutation } from '@/hooks/use-api';
import { formatDate } from '@/lib/format/dates';

import { openCoaching } from '../links';

function Step({ icon, title, detail }: { icon: IconName; title: string; detail: string }): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3 py-3">
      <IconDisc name={icon} tone="accent" />
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </View>
  );
}

export function RecoveryStep({ eventDate, days }: { eventDate: LocalDate; days: number }): ReactNode {
  const last = plusDays(eventDate, days);
  return (
    <Step
      icon="moon-outline"
      title="Recover first"
      detail={`Rest or easy riding through ${formatDate(last, 'shortWithWeekday')}`}
    />
  );
}

export function NextBlockStep({ block: { focus, reason } }: { block: NextBlock }): ReactNode {
  return (
    <Step
      icon="trending-up"
      title={`Next block: ${FOCUS_CHOICES[focus].title}`}
      detail={`${FOCUS_PLAN_WEEKS} weeks, from the levels you have now. ${reason}`}
    />
  );
}

export function NextBlockButtons({
  block,
  onStarted,
}: {
  block: NextBlock;
  onStarted?: () => void;
}): ReactNode {
  const start = useApiMutation('changeCoaching');
  return (
    <View className="gap-1">
      <InlineError message={start.error?.message} />
      <Button
        label={`Start next block: ${FOCUS_CHOICES[block.focus].title}`}
        busy={start.isPending || start.isSuccess}
        onPress={() =>
          start.mutate({ body: { goal: { kind: 'focus', focus: block.focus } } }, { onSuccess: onStarted })
        }
      />
      <Button variant="plain" label="Create a plan for another goal" onPress={openCoaching} />
    </View>
  );
}
