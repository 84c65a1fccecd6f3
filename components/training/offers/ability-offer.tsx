import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { InlineError } from '@/components/ui/inline-error';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { OfferReply } from '@/contract/ability';
import type { AbilityOffer } from '@/domain/ability/offer';
import { useApiMutation } from '@/hooks/use-api';
import { messageOf } from '@/lib/backend/api-error';
import { showToast } from '@/lib/toast';

import { SlimRow } from '../slim-row';
import { offerWords } from './offer-words';

function OfferChoice({ offer, onAnswered }: { offer: AbilityOffer; onAnswered?: () => void }): ReactNode {
  const { message, yes, no, accepted } = offerWords(offer);
  const { mutate, isPending, variables, error } = useApiMutation('answerAbilityOffer');
  const sending = isPending ? variables.body.accept : null;

  function answer(accept: boolean): void {
    function onSuccess(): void {
      showToast(accept ? accepted : 'Nothing has changed.');
      onAnswered?.();
    }
    mutate({ body: { kind: offer.kind, value: offer.value, accept } as OfferReply }, { onSuccess });
  }

  return (
    <>
      <Text variant="secondary">{message}</Text>
      <InlineError message={error ? messageOf(error) : undefined} />
      <ButtonRow
        actions={[true, false].map((accept) => ({
          label: accept ? yes : no,
          busy: sending === accept,
          disabled: sending === !accept,
          onPress: () => answer(accept),
        }))}
      />
    </>
  );
}

/** The whole question, for inside a card. */
export function OfferQuestion({ offer }: { offer: AbilityOffer }): ReactNode {
  const { icon, label, figure } = offerWords(offer);
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={18} tone="accent" />
        <Text variant="rowTitle" className="flex-1">{`${label}: ${figure}`}</Text>
      </View>
      <OfferChoice key={figure} offer={offer} />
    </View>
  );
}

export function OfferRow({ offer }: { offer: AbilityOffer }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { icon, label, figure } = offerWords(offer);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <SlimRow icon={icon} label={label} figure={figure} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={`${label}: ${figure}`} onClose={close}>
          <OfferChoice offer={offer} onAnswered={close} />
        </Sheet>
      )}
    </>
  );
}
