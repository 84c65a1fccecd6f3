import { delay } from 'es-toolkit';
import { router } from 'expo-router';
import { create } from 'zustand';

import { useSession } from '@/lib/session/session';
import { showToast } from '@/lib/toast';

import type { KeptRide } from './kept-rides';

/** The ride that the player is open on. It stands outside the router, so no change of screen or session closes it. */
export const useOpenRide = create<KeptRide | null>(() => null);

export function openPlayer(ride: KeptRide): void {
  useOpenRide.setState((open) => open ?? ride, true);
}

export function closePlayer(): void {
  useOpenRide.setState(null, true);
}

/** Ending the ride, changing screen and uncovering the app each get a turn. Together they would freeze a slow phone. */
export async function openFinish({ id, riderId }: KeptRide): Promise<void> {
  await delay(0);
  if (useSession.getState().riderId === riderId) router.navigate({ pathname: '/finish', params: { id } });
  else showToast('Your ride is safe on this device. Sign in to send it.');
  await delay(0);
  closePlayer();
}
