import { openRide } from '@/components/training/links';
import { useRenewalReceipt } from '@/hooks/use-billing';
import { useFreshAccount } from '@/hooks/use-fresh-account';
import { useRideSending } from '@/hooks/use-kept-rides';
import { usePushEvents, usePushRegistration } from '@/hooks/use-push';
import { useRideListTrimming } from '@/hooks/use-rides';
import { useTrainingSync } from '@/hooks/use-training-sync';
import { useTravellingTimeZone } from '@/hooks/use-travelling-time-zone';

/** What runs behind every screen once a rider has finished onboarding. */
export function RiderEffects(): null {
  useFreshAccount();
  useTravellingTimeZone();
  useTrainingSync();
  useRideSending();
  useRideListTrimming();
  useRenewalReceipt();
  usePushRegistration();
  usePushEvents(openRide);
  return null;
}
