import { noop } from 'es-toolkit';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, View } from 'react-native';

import { closePlayer, useOpenRide } from '@/lib/player/open-player';
import { useSession } from '@/lib/session/session';
import { showToast } from '@/lib/toast';

import type * as PlayerModule from './player';

const PRELOAD_MS = 2000;

/** The player's code is kept out of the launch. A browser fetches it soon after, so that Start works offline. */
function usePlayerModule(isWanted: boolean): typeof PlayerModule | undefined {
  const [loaded, setLoaded] = useState<typeof PlayerModule>();
  const isSignedIn = useSession(({ riderId }) => riderId !== null);

  useEffect(() => {
    if (Platform.OS !== 'web' || !isSignedIn) return;
    const timer = setTimeout(() => import('./player').catch(noop), PRELOAD_MS);
    return () => clearTimeout(timer);
  }, [isSignedIn]);

  useEffect(() => {
    if (!isWanted) return;
    import('./player').then(setLoaded, () => {
      closePlayer();
      showToast("The player didn't load. Check your connection, and reload the page.");
    });
  }, [isWanted]);
  return loaded;
}

/** Draws the player over the whole app, which carries on out of sight. */
export function PlayerHost({ children }: { children: ReactNode }): ReactNode {
  const ride = useOpenRide();
  const loaded = usePlayerModule(ride !== null);
  const [isCovered, setIsCovered] = useState(false);
  return (
    <View className="flex-1">
      <View aria-hidden={isCovered} className={`flex-1 ${isCovered ? 'web:invisible' : ''}`}>
        {children}
      </View>
      {ride && loaded && <loaded.Player key={ride.id} ride={ride} onCover={setIsCovered} />}
    </View>
  );
}
