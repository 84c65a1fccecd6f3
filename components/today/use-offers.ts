import type { Offer } from '@/contract/plans';
import { usePendingActions, useQueueAction } from '@/hooks/use-actions';

type AnswerOffer = (offer: Offer, accept: boolean) => void;

/** These reply to how the rider's legs are, and so are shown with that question. */
export function isAboutLegs({ kind }: Offer): boolean {
  return kind === 'easier_today' || kind === 'easy_day';
}

/** The offers still to be answered. An answer holds at once, and is sent when there is a connection. */
export function useOffers(offers: Offer[]): [unanswered: Offer[], answer: AnswerOffer] {
  const queueAction = useQueueAction();
  const answered = usePendingActions('answerOffer').map(({ input }) => input.params.kind);
  return [
    offers.filter(({ kind }) => !answered.includes(kind)),
    ({ kind }, accept) =>
      queueAction({
        route: 'answerOffer',
        input: { params: { kind }, body: { accept } },
        refusal: "Your plan wasn't changed.",
      }),
  ];
}
