import Ionicons from '@expo/vector-icons/Ionicons';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { probeBackend } from '@/lib/backend/reachability';
import { restoreSession, useSession } from '@/lib/session/session';

import { useIsOnline } from './use-is-online';

const FONT_FILES = { Manrope_500Medium, Manrope_600SemiBold, Manrope_700Bold, ...Ionicons.font };

/** Starts what the whole app depends on, and returns whether the first screen can be drawn. */
export function useAppStart(): boolean {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isRestored = useSession((session) => session.isRestored);
  const isOnline = useIsOnline();

  useEffect(() => {
    void restoreSession();
    const returns = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => returns.remove();
  }, []);

  useEffect(() => (isOnline ? undefined : probeBackend()), [isOnline]);

  return isRestored && (hasFonts || fontError !== null);
}
