import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PENDING_LOOK } from '@/components/training/workout-status';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import type { Today } from '@/contract/today';
import type { LocalDate } from '@/domain/calendar';
import type { Legs } from '@/domain/plan/changes';
import { usePendingActions, useQueueAction } from '@/hooks/use-actions';
import { useIsOnline } from '@/hooks/use-is-online';

import { isQuestion, OfferChoice } from './sections/question-row';
import { isAboutLegs, useOffers } from './use-offers';

const QUESTION = 'How are your legs?';
const LEGS_NAMES: Record<Legs, string> = { fresh: 'Fresh', ok: 'OK', tired: 'Tired', sore: 'Sore' };
/** For when the coach can't be asked. */
const OFFLINE_ADVICE: Partial<Record<Legs, string>> = {
  tired: 'Until then, ride about three quarters of the workout.',
  sore: 'Until then, spin easily or rest.',
};

export function LegsCard({ today, date }: { today: Today; date: LocalDate }): ReactNode {
  const isOnline = useIsOnline();
  const queueAction = useQueueAction();
  const isCurrent = today.date === date;
  const [offers, answerOffer] = useOffers(isCurrent ? today.offers : []);
  const pending = usePendingActions('answerLegs').findLast(({ input }) => input.params.date === date)?.input
    .body.legs;
  const legs = pending ?? ((isCurrent && today.legs) || undefined);
  const offer = !pending && offers.filter(isQuestion).find(isAboutLegs);

  function answer(chosen: Legs): void {
    const input = { params: { date }, body: { legs: chosen } };
    if (chosen !== legs)
      queueAction({ route: 'answerLegs', input, refusal: "How your legs felt wasn't saved." });
  }

  return (
    <View className="rounded-card border border-line bg-card p-2">
      <View className="flex-row flex-wrap items-center gap-y-1">
        <Text variant="secondary" weight="bold" tone="ink" className="py-1 pl-2 pr-1.5">
          {QUESTION}
        </Text>
        <View className="max-w-full grow">
          <SegmentedControl label={QUESTION} options={LEGS_NAMES} value={legs} onChange={answer} />
        </View>
      </View>
      {pending && !isOnline && (
        <View className="gap-0.5 p-2">
          <StatusMark {...PENDING_LOOK} />
          {OFFLINE_ADVICE[pending] && <Text variant="secondary">{OFFLINE_ADVICE[pending]}</Text>}
        </View>
      )}
      {offer && (
        <View aria-live="polite" className="gap-2 p-2 pt-3">
          <Text variant="rowTitle">{offer.title}</Text>
          <OfferChoice offer={offer} onAnswer={(accept) => answerOffer(offer, accept)} />
        </View>
      )}
    </View>
  );
}
