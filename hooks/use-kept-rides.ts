import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { hasCode } from '@/lib/backend/api-error';
import { type KeptRide, useKeptRideStore } from '@/lib/player/kept-rides';
import { openPlayer, useOpenRide } from '@/lib/player/open-player';
import { isDue, sendRides } from '@/lib/player/send-rides';

import { useAccount } from './use-account';
import { useIsOnline } from './use-is-online';

const SENDING = 'send-rides';
const RETRY_MS = 3000;

/** The rider's rides that the server has yet to get. The player's own is left out, as each save would redraw the screens behind it. */
export function useKeptRides(): KeptRide[] {
  const riderId = useAccount().id;
  const openId = useOpenRide((open) => open?.id);
  return useKeptRideStore(
    useShallow(({ rides }) => rides.filter((ride) => ride.riderId === riderId && ride.id !== openId)),
  );
}

/** Sends each finished ride, and at launch offers to take up one that was cut short. */
export function useRideSending(): void {
  const client = useQueryClient();
  const riderId = useAccount().id;
  const newestId = useKeptRides().findLast(isDue)?.id;
  const { mutate: send } = useMutation({
    mutationKey: [SENDING],
    mutationFn: () => sendRides(riderId, () => client.invalidateQueries()),
    scope: { id: SENDING },
    networkMode: 'online',
    retry: (_, error) => !hasCode(error, 'signed_out'),
    retryDelay: RETRY_MS,
  });

  useEffect(() => {
    if (newestId) send();
  }, [newestId, send]);

  useEffect(() => {
    const { rides } = useKeptRideStore.getState();
    const cutShort = rides.find((ride) => ride.riderId === riderId && !ride.isFinished);
    if (cutShort) openPlayer(cutShort);
  }, [riderId]);
}

/** True while sending waits for a connection, or for a server that has failed it. */
export function useIsSendingHeldUp(): boolean {
  const tries = useMutationState({
    filters: { mutationKey: [SENDING], status: 'pending' },
    select: ({ state }) => state.failureCount > 0,
  });
  return !useIsOnline() || tries.includes(true);
}
