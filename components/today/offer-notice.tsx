import type { ReactNode } from 'react';

import type { Action } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { Offer } from '@/contract/plans';
import { useApiMutation } from '@/hooks/use-api';
import { showFailure } from '@/lib/toast';

const OFFER_WORDS = {
  lower_targets: { icon: 'trending-down-outline', yes: 'Lower targets', no: 'Keep them' },
  rebuild: { icon: 'refresh-outline', yes: 'Rebuild plan', no: 'Keep it' },
} as const;

export function OfferNotice({ kind, title, reason }: Offer): ReactNode {
  const answering = useApiMutation('answerOffer');
  const { icon, yes, no } = OFFER_WORDS[kind];
  const answer = (label: string, accept: boolean): Action => ({
    label,
    busy: answering.isPending && answering.variables.body.accept === accept,
    disabled: answering.isPending,
    onPress: () => answering.mutate({ params: { kind }, body: { accept } }, { onError: showFailure }),
  });
  return (
    <Notice
      icon={icon}
      tone="accent"
      title={title}
      message={reason}
      actions={[answer(yes, true), answer(no, false)]}
    />
  );
}
