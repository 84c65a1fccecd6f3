import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { PlayerHost } from '@/components/player/player-host';
import { PALETTES } from '@/constants/colors';
import { useIsDark } from '@/hooks/use-colors';

const LIGHT = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } };
const DARK = { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } };

/** The themed ground that replaces the splash screen. In a wide window the app is a column on it. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ThemeProvider value={useIsDark() ? DARK : LIGHT}>
      <StatusBar style="auto" />
      <PlayerHost>
        <View className="flex-1 items-center bg-card">
          <View className="w-full max-w-column flex-1 overflow-hidden border-line bg-page sm:border-x">
            {children}
          </View>
        </View>
      </PlayerHost>
    </ThemeProvider>
  );
}
