import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PENDING_LOOK } from '@/components/training/workout-status';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StatusMark } from '@/components/ui/status-mark';
import { Text } from '@/components/ui/text';
import type { Today } from '@/contract/today';
import type { Legs } from '@/domain/plan/changes';
import { usePendingActions, useQueueAction } from '@/hooks/use-actions';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsCramped } from '@/hooks/use-room-for-text';

import type { Agenda } from './agenda';
import { isQuestion, OfferChoice } from './sections/question-row';
import { isAboutLegs, useOffers } from './use-offers';

const QUESTION = 'How are your legs?';
const LEGS_NAMES: Record<Legs, string> = { fresh: 'Fresh', ok: 'OK', tired: 'Tired', sore: 'Sore' };
/** For when the coach can't be asked. */
const OFFLINE_ADVICE: Partial<Record<Legs, string>> = {
  tired: 'Until then, ride about three quarters of the workout.',
  sore: 'Until then, spin easily or rest.',
};

/** Asked on each ordinary day of a plan, until the day's riding is done. */
export function LegsCard({ today, agenda }: { today: Today; agenda: Agenda }): ReactNode {
  const { date, event, timeOff, workouts, rides } = agenda;
  const isOnline = useIsOnline();
  const isCramped = useIsCramped();
  const queueAction = useQueueAction();
  const isCurrent = today.date === date;
  const [offers, answerOffer] = useOffers(isCurrent ? today.offers : []);
  const pending = usePendingActions('answerLegs').findLast(({ input }) => input.params.date === date)?.input
    .body.legs;
  const legs = pending ?? ((isCurrent && today.legs) || undefined);
  const offer = !pending && offers.filter(isQuestion).find(isAboutLegs);
  const hasWorkout = workouts.some(({ status }) => status === 'planned');
  const hasRidden = rides.length > 0 || workouts.some(({ status }) => status === 'done');
  if (!today.plan.isInForce || today.planSummary || event || timeOff || (hasRidden && !hasWorkout))
    return null;

  function answer(chosen: Legs): void {
    const input = { params: { date }, body: { legs: chosen } };
    if (chosen !== legs)
      queueAction({ route: 'answerLegs', input, refusal: "How your legs felt wasn't saved." });
  }

  return (
    <Card className="gap-2">
      {/* It reaches into the card's padding, so as to take a single line. */}
      <View className={isCramped ? 'gap-2' : '-my-2.5 -mr-2.5 flex-row items-center gap-1'}>
        <Text variant="chip" weight="bold" tone="ink" className={isCramped ? '' : 'flex-1'}>
          {QUESTION}
        </Text>
        <SegmentedControl label={QUESTION} options={LEGS_NAMES} value={legs} onChange={answer} />
      </View>
      {pending && !isOnline && (
        <View className="mt-2.5 gap-0.5">
          <StatusMark {...PENDING_LOOK} />
          {hasWorkout && OFFLINE_ADVICE[pending] && (
            <Text variant="secondary">{OFFLINE_ADVICE[pending]}</Text>
          )}
        </View>
      )}
      {offer && (
        <View aria-live="polite" className="mt-2.5 gap-2">
          <Text variant="secondary" weight="bold" tone="ink" className="-mb-1.5">
            {offer.title}
          </Text>
          <OfferChoice offer={offer} onAnswer={(accept) => answerOffer(offer, accept)} />
        </View>
      )}
    </Card>
  );
}
