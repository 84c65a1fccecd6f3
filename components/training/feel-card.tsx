import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Chevron, Icon } from '@/components/ui/icon';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { RideSummary } from '@/contract/rides';
import { plusDays } from '@/domain/calendar';
import type { Feel } from '@/domain/ride/feel';
import { useRideEffect } from '@/hooks/use-ability';
import { usePendingActions, useQueueAction } from '@/hooks/use-actions';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useIsOnline } from '@/hooks/use-is-online';

import { FeelPicker } from './feel-picker';
import { levelsLine, ratingLine } from './feel-words';
import { openWorkout } from './links';

/** `subject` names the ride, where the screen around the card doesn't. */
export function FeelCard({
  ride,
  subject = 'it',
}: {
  ride: Pick<RideSummary, 'id' | 'feel'>;
  subject?: string;
}): ReactNode {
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
    <Card className="gap-3">
      <CardTitle title={`How did ${subject} feel?`}>
        {pending && !isOnline && (
          <StatusMark icon="cloud-upload-outline" tone="caution" label="Waiting to sync" />
        )}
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
    </Card>
  );
}

/** For Today: today's ride, or yesterday's if it was never rated. An answer doesn't take the card away. */
export function LatestFeelCard({ ride }: { ride: RideSummary | null }): ReactNode {
  const today = useCurrentDate();
  const [asked, setAsked] = useState<string>();
  if (!ride) return null;
  if (ride.localDate >= today) return <FeelCard ride={ride} />;
  if (ride.localDate < plusDays(today, -1)) return null;

  const question = `${ride.id} ${today}`;
  if (!ride.feel && asked !== question) setAsked(question);
  return asked === question ? <FeelCard ride={ride} subject="yesterday's ride" /> : null;
}
