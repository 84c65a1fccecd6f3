import type { ReactNode } from 'react';

import { BackButton, ProfileButton } from '@/components/ui/header-parts';
import { Wordmark } from '@/components/ui/wordmark';
import { goBack } from '@/lib/go-back';

import { Paywall } from './paywall';

/** Stands in the tabs' place once access has ended. */
export function LockedScreen(): ReactNode {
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
