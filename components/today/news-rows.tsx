import type { ReactNode } from 'react';

import { CelebrationRow } from '@/components/training/celebrations/celebration-row';
import { EventDebriefRow } from '@/components/training/events/event-day';
import { OfferRow } from '@/components/training/offers/ability-offer';
import { ReviewRow } from '@/components/training/review-row';
import type { Today } from '@/contract/today';
import { useCelebrationMarks } from '@/hooks/use-celebrations';

import type { Agenda } from './agenda';
import { CheckInRow } from './sections/check-in-row';
import { isQuestion, QuestionRow } from './sections/question-row';
import { isAboutLegs, useOffers } from './use-offers';

const MOST_ROWS = 2;

/** Offers and celebrations, the most pressing first. Each of the rest waits until one of these has gone. */
export function NewsRows({ today, agenda: { date, event } }: { today: Today; agenda: Agenda }): ReactNode {
  const { abilityOffer, reviewWeek, plan } = today;
  const [offers, answer] = useOffers(today.offers);
  const { marks } = useCelebrationMarks();
  const celebration = today.celebrations.find(
    ({ id, kind }) => marks[id] !== 'dismissed' && !(event && kind === 'week_completed'),
  );
  const raced = today.events.findLast(
    (each) => each.date < date && each.ride && (each.priority !== 'A' || !today.planSummary),
  );

  return [
    ...offers
      .filter((offer) => !isAboutLegs(offer))
      .map((offer) =>
        isQuestion(offer) ? (
          <QuestionRow key={offer.kind} offer={offer} onAnswer={(accept) => answer(offer, accept)} />
        ) : (
          <CheckInRow
            key={offer.kind}
            offer={offer}
            date={date}
            planEnd={plan.end}
            onDismiss={() => answer(offer, false)}
          />
        ),
      ),
    abilityOffer && <OfferRow key="ability" offer={abilityOffer} />,
    celebration && <CelebrationRow key={celebration.id} celebration={celebration} />,
    raced && <EventDebriefRow key="debrief" event={raced} />,
    reviewWeek && <ReviewRow key="review" monday={reviewWeek} />,
  ]
    .filter(Boolean)
    .slice(0, MOST_ROWS - offers.filter(isAboutLegs).length);
}
