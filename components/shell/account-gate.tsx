import { useIsRestoring } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Wordmark } from '@/components/ui/wordmark';
import { useAccountQuery } from '@/hooks/use-account';

import { RiderEffects } from './rider-effects';
import { RootStack } from './root-stack';

/** Holds the screens back until the account, cached or fresh, says which of them are open. */
export function AccountGate(): ReactNode {
  const account = useAccountQuery({ refetchOnMount: true });
  if (useIsRestoring()) return null;
  if (!account.data) {
    return (
      <Screen header={<Wordmark />}>
        <QueryView query={account} skeleton={[300, 108, 104]}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <>
      <RootStack account={account.data} />
      {account.data.profile && <RiderEffects />}
    </>
  );
}
