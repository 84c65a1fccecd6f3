import type { ReactNode } from 'react';

import { openRide } from '@/components/training/links';
import { useRenewalReceipt } from '@/hooks/use-billing';
import { useFreshAccount } from '@/hooks/use-fresh-account';
import { useRideSending } from '@/hooks/use-kept-rides';
import { usePushEvents, usePushRegistration } from '@/hooks/use-push';
import { useRideListTrimming } from '@/hooks/use-rides';
import { useTrainingSync } from '@/hooks/use-training-sync';
import { useTravellingTimeZone } from '@/hooks/use-travelling-time-zone';

/** These follow the route. They stand apart so that a change of screen doesn't run the rest again. */
function RouteEffects(): null {
  useFreshAccount();
  useRideListTrimming();
  usePushRegistration();
  return null;
}

/** What runs behind every screen once a rider has finished onboarding. */
export function RiderEffects(): ReactNode {
  useTravellingTimeZone();
  useTrainingSync();
  useRideSending();
  useRenewalReceipt();
  usePushEvents(openRide);
  return <RouteEffects />;
}
