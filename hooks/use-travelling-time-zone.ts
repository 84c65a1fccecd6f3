import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { deviceTimeZone } from '@/lib/device-time-zone';

import { useProfile } from './use-account';
import { useProfileChange } from './use-account-change';
import { useIsOnline } from './use-is-online';

/** Moves the profile to the device's time zone, so that a rider's day ends where they are. */
export function useTravellingTimeZone(): void {
  const profile = useProfile();
  const changeProfile = useProfileChange();
  const isOnline = useIsOnline();
  const zoneHere = useSyncExternalStore(focusManager.subscribe, deviceTimeZone);

  // It doesn't react to the profile, or two open devices in different zones would take turns for ever.
  const moveTo = useEffectEvent((timeZone: string) => {
    if (timeZone !== profile.timeZone) changeProfile.mutate({ body: { timeZone } });
  });

  useEffect(() => {
    if (zoneHere && isOnline) moveTo(zoneHere);
  }, [zoneHere, isOnline]);
}
