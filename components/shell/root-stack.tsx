import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import type { Account } from '@/contract/account';

/** A closed route leads to the first open one, so the order below decides where each rider lands. */
export function RootStack({ account }: { account: Account | null }): ReactNode {
  const isSignedIn = account !== null;
  const isOnboarded = Boolean(account?.profile);
  const isLocked = account?.subscription?.state === 'expired';

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isOnboarded && !isLocked}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="workouts/[id]" />
        <Stack.Screen name="rides/[id]" />
        <Stack.Screen name="changes" />
        <Stack.Screen name="settings/coaching" />
      </Stack.Protected>
      <Stack.Protected guard={isLocked}>
        <Stack.Screen name="paywall" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !isLocked}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="connect" />
        <Stack.Screen name="subscribe" />
        <Stack.Screen name="settings/profile" />
        <Stack.Screen name="settings/availability" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="settings/index" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)/sign-in" />
        <Stack.Screen name="(auth)/forgot-password" />
      </Stack.Protected>
    </Stack>
  );
}
