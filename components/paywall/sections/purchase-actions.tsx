import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { Text } from '@/components/ui/text';
import type { PurchaseWay } from '@/hooks/use-billing';
import type { StoreState } from '@/lib/billing';

import { TermsSheet } from './terms-sheet';

interface PurchaseActionsProps {
  /** Its price is repeated here, because on a small phone the one above has scrolled out of sight. */
  store: StoreState | undefined;
  running: PurchaseWay | null;
  error: string | undefined;
  onStart: (way: PurchaseWay) => void;
}

export function PurchaseActions({ store, running, error, onStart }: PurchaseActionsProps): ReactNode {
  const [areTermsOpen, setAreTermsOpen] = useState(false);
  return (
    <>
      <InlineError message={error} />
      <Button
        label="Subscribe"
        busy={running === 'subscribe'}
        disabled={running === 'restore'}
        onPress={() => onStart('subscribe')}
      />
      <View className="flex-row flex-wrap justify-center gap-x-8">
        <Button
          variant="plain"
          label="Restore purchases"
          busy={running === 'restore'}
          disabled={running === 'subscribe'}
          onPress={() => onStart('restore')}
        />
        <Button variant="plain" label="Terms" onPress={() => setAreTermsOpen(true)} />
      </View>
      <Text variant="caption" className="text-center">
        {store
          ? `Renews at ${store.price} each ${store.period} until you cancel.`
          : 'Renews until you cancel.'}
      </Text>
      {areTermsOpen && <TermsSheet onClose={() => setAreTermsOpen(false)} />}
    </>
  );
}
