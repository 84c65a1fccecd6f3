import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Chevron, Icon } from '@/components/ui/icon';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { RideSummary } from '@/contract/rides';
import type { Feel } from '@/domain/ride/feel';
import { useRideEffect } from '@/hooks/use-ability';
import { usePendingActions, useQueueAction } from '@/hooks/use-actions';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useIsOnline } from '@/hooks/use-is-online';

import { FeelPicker } from './feel-picker';
import { levelsLine, ratingLine } from './feel-words';
import { openWorkout } from './links';
import { PENDING_LOOK } from './workout-status';

interface FeelProps {
  ride: Pick<RideSummary, 'id' | 'feel'>;
}

/** The question and what its answer changes, for inside a card. */
export function FeelQuestion({ ride }: FeelProps): ReactNode {
  const { id } = ride;
  const today = useCurrentDate();
  const isOnline = useIsOnline();
  const effect = useRideEffect(id).data;
  const queueAction = useQueueAction();
  const pending = usePendingActions('rateRide').findLast(({ input }) => input.params.id === id);
  const feel = pending?.input.body.feel ?? ride.feel;
  const levels = effect && levelsLine(effect);
  const hasRisen = effect?.levels.some(({ before }) => before !== null);
  const next = feel ? effect?.next : null;
  const Effect = next ? Touchable : View;

  function rate(chosen: Feel): void {
    const input = { params: { id }, body: { feel: chosen } };
    if (chosen !== feel) queueAction({ route: 'rateRide', input, refusal: "Your rating wasn't saved." });
  }

  return (
    <View className="gap-3">
      <CardTitle title="How did it feel?">
        {pending && !isOnline && <StatusMark {...PENDING_LOOK} />}
      </CardTitle>
      <FeelPicker value={feel} onChange={rate} />
      <Effect
        accessible
        aria-live="polite"
        onPress={next ? () => openWorkout(next.id) : undefined}
        className={`flex-row items-center gap-3 ${effect?.role === 'sets_next' ? 'min-h-11' : ''}`}
      >
        {levels ? (
          <Icon
            name={hasRisen ? 'trending-up' : 'stats-chart-outline'}
            size={22}
            tone={hasRisen ? 'good' : 'muted'}
          />
        ) : null}
        <View className="flex-1">
          {levels ? <Text variant="rowTitle">{levels}</Text> : null}
          <Text variant="secondary">{ratingLine(effect, feel, today)}</Text>
        </View>
        {next && <Chevron />}
      </Effect>
    </View>
  );
}

export function FeelCard({ ride }: FeelProps): ReactNode {
  return (
    <Card>
      <FeelQuestion ride={ride} />
    </Card>
  );
}
