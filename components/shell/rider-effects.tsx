import { useFreshAccount } from '@/hooks/use-fresh-account';
import { usePushEvents, usePushRegistration } from '@/hooks/use-push';
import { useTravellingTimeZone } from '@/hooks/use-travelling-time-zone';

/** What runs behind every screen once a rider has finished onboarding. */
export function RiderEffects(): null {
  useFreshAccount();
  useTravellingTimeZone();
  usePushRegistration();
  usePushEvents();
  return null;
}
