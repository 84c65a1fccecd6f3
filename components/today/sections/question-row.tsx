import { type ReactNode, useState } from 'react';

import { openAvailability } from '@/components/training/links';
import { SlimRow } from '@/components/training/slim-row';
import { ButtonRow } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Offer } from '@/contract/plans';

const OFFER_WORDS = {
  easier_today: { icon: 'trending-down-outline', yes: 'Make it easier', no: 'Keep it' },
  easy_day: { icon: 'leaf-outline', yes: 'Take an easy day', no: 'Keep it' },
  recovery_week: { icon: 'battery-charging-outline', yes: 'Recover now', no: 'Keep the plan' },
  lower_targets: { icon: 'trending-down-outline', yes: 'Lower targets', no: 'Keep them' },
  more_hours: { icon: 'time-outline', yes: 'Change my days', no: 'Keep them' },
} as const;

/** An offer that takes a yes or a no. */
export type Question = Offer & { kind: keyof typeof OFFER_WORDS };

export function isQuestion(offer: Offer): offer is Question {
  return offer.kind in OFFER_WORDS;
}

interface QuestionProps {
  offer: Question;
  onAnswer: (accept: boolean) => void;
}

export function OfferChoice({ offer, onAnswer }: QuestionProps): ReactNode {
  const { yes, no } = OFFER_WORDS[offer.kind];
  return (
    <>
      <Text variant="secondary">{offer.reason}</Text>
      <ButtonRow
        actions={[
          { label: yes, onPress: () => onAnswer(true) },
          { label: no, onPress: () => onAnswer(false) },
        ]}
      />
    </>
  );
}

export function QuestionRow({ offer, onAnswer }: QuestionProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function answer(accept: boolean): void {
    onAnswer(accept);
    if (accept && offer.kind === 'more_hours') openAvailability();
  }

  return (
    <>
      <SlimRow icon={OFFER_WORDS[offer.kind].icon} label={offer.title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={offer.title} onClose={() => setIsOpen(false)}>
          <OfferChoice offer={offer} onAnswer={answer} />
        </Sheet>
      )}
    </>
  );
}
