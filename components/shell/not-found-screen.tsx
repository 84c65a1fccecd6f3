import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Wordmark } from '@/components/ui/wordmark';
import { goBack } from '@/lib/go-back';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen header={<Wordmark />}>
      <EmptyState
        icon="trail-sign-outline"
        title="Wrong turn"
        message="This link doesn't lead anywhere in Pacewright."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
