import type { ReactNode } from 'react';

import { CoachQuestion } from '@/components/training/coach-question';
import type { Offer } from '@/contract/plans';
import { useApiMutation } from '@/hooks/use-api';
import { showFailure } from '@/lib/toast';

const OFFER_WORDS = {
  lower_targets: { icon: 'trending-down-outline', yes: 'Lower targets', no: 'Keep them' },
  rebuild: { icon: 'refresh-outline', yes: 'Rebuild plan', no: 'Keep it' },
} as const;

export function OfferNotice({ kind, title, reason }: Offer): ReactNode {
  const answering = useApiMutation('answerOffer');
  return (
    <CoachQuestion
      {...OFFER_WORDS[kind]}
      title={title}
      message={reason}
      sending={answering.isPending ? answering.variables.body.accept : null}
      onAnswer={(accept) =>
        answering.mutate({ params: { kind }, body: { accept } }, { onError: showFailure })
      }
    />
  );
}
