import Ionicons from '@expo/vector-icons/Ionicons';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { probeBackend } from '@/lib/backend/reachability';
import { restoreActions } from '@/lib/offline/action-queue';
import { watchOtherTabs } from '@/lib/other-tabs';
import { restoreRides } from '@/lib/player/kept-rides';
import { restoreSession, useSession } from '@/lib/session/session';
import { keepSendingSignOut } from '@/lib/session/sign-out';

import { useIsOnline } from './use-is-online';

const FONT_FILES = { Manrope_500Medium, Manrope_600SemiBold, Manrope_700Bold, ...Ionicons.font };

/** Reads who is signed in and what they have yet to send, at launch and whenever another tab changes either. */
function useStoredState(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    const restore = (): Promise<unknown> => Promise.all([restoreSession(), restoreActions(), restoreRides()]);
    void restore().then(() => setIsRestored(true));
    return watchOtherTabs(restore);
  }, []);
  return isRestored;
}

/** Starts what the whole app depends on, and returns whether the first screen can be drawn. */
export function useAppStart(): boolean {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isRestored = useStoredState();
  const isOnline = useIsOnline();
  const owesSignOut = useSession((session) => session.owesSignOut);

  useEffect(() => {
    const returns = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => returns.remove();
  }, []);
  useEffect(() => (isOnline ? undefined : probeBackend()), [isOnline]);
  useEffect(() => (owesSignOut ? keepSendingSignOut() : undefined), [owesSignOut]);

  return isRestored && (hasFonts || fontError !== null);
}
