import type { ReactNode } from 'react';

import { BackButton, ProfileButton } from '@/components/ui/header-parts';
import { Wordmark } from '@/components/ui/wordmark';
import { useAccountQuery } from '@/hooks/use-account';
import { goBack } from '@/lib/go-back';

import { Paywall } from './paywall';

const ACCESS_POLL_MS = 5000;

/** Stands in the tabs' place once access has ended. */
export function LockedScreen(): ReactNode {
  // Access can return with no word from this device: bought on another, or extended by the operator.
  useAccountQuery({ refetchInterval: ACCESS_POLL_MS });
  const header = (
    <>
      <Wordmark />
      <ProfileButton />
    </>
  );
  return <Paywall header={header} />;
}

/** The same offer, opened by choice. */
export function SubscribeScreen(): ReactNode {
  return <Paywall header={<BackButton />} onSubscribed={goBack} />;
}
