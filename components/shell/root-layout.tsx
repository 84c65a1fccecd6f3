import type { ReactNode } from 'react';

import { useAppStart } from '@/hooks/use-app-start';
import { useLinkHolding } from '@/hooks/use-held-link';
import { useSession } from '@/lib/session/session';

import { AccountGate } from './account-gate';
import { AppFrame } from './app-frame';
import { RiderCache } from './rider-cache';
import { RootStack } from './root-stack';
import { VersionGate } from './version-gate';

export function RootLayout(): ReactNode {
  const isReady = useAppStart();
  const riderId = useSession((session) => session.riderId);
  useLinkHolding();
  if (!isReady) return null;
  return (
    <AppFrame>
      <RiderCache key={riderId} riderId={riderId}>
        <VersionGate>{riderId ? <AccountGate /> : <RootStack account={null} />}</VersionGate>
      </RiderCache>
    </AppFrame>
  );
}
