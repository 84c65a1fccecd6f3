import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Chevron, Icon } from '@/components/ui/icon';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { RideEffect } from '@/contract/ability';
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

function WhatChanged({ effect, feel }: { effect: RideEffect | undefined; feel: Feel | null }): ReactNode {
  const today = useCurrentDate();
  const levels = effect && levelsLine(effect);
  const hasRisen = effect?.levels.some(({ before }) => before !== null);
  const next = feel ? effect?.next : null;
  const Row = next ? Touchable : View;
  return (
    <Row
      accessible
      onPress={next ? () => openWorkout(next.id) : undefined}
      className="mt-3 flex-row items-center gap-3"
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
        {/* Two lines high, because the server's reply rewords it a moment after the tap. */}
        <Text variant="secondary" className={effect?.role === 'sets_next' ? 'min-h-10' : ''}>
          {ratingLine(effect, feel, today)}
        </Text>
      </View>
      {next && <Chevron />}
    </Row>
  );
}

interface FeelProps {
  ride: Pick<RideSummary, 'id' | 'feel'>;
  /** Says nothing more until it is answered. For a screen that doesn't wait for the ride's effect. */
  isBrief?: boolean;
  onRate?: () => void;
}

/** The question and what its answer changes, for inside a card. */
export function FeelQuestion({ ride, isBrief, onRate }: FeelProps): ReactNode {
  const { id } = ride;
  const isOnline = useIsOnline();
  const effect = useRideEffect(id).data;
  const queueAction = useQueueAction();
  const pending = usePendingActions('rateRide').findLast(({ input }) => input.params.id === id);
  const feel = pending?.input.body.feel ?? ride.feel;

  function rate(chosen: Feel): void {
    onRate?.();
    const input = { params: { id }, body: { feel: chosen } };
    if (chosen !== feel) queueAction({ route: 'rateRide', input, refusal: "Your rating wasn't saved." });
  }

  return (
    <View className="gap-3">
      <CardTitle title="How did it feel?">
        {pending && !isOnline && <StatusMark {...PENDING_LOOK} />}
      </CardTitle>
      <View>
        <FeelPicker value={feel} onChange={rate} />
        <View aria-live="polite">{(feel || !isBrief) && <WhatChanged effect={effect} feel={feel} />}</View>
      </View>
    </View>
  );
}

export function FeelCard({ ride }: Pick<FeelProps, 'ride'>): ReactNode {
  return (
    <Card>
      <FeelQuestion ride={ride} />
    </Card>
  );
}
