import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import type { Account } from '@/contract/account';
import { useHeldLink } from '@/hooks/use-held-link';

/** A closed route leads to the first open one: the tabs, or else sign-in. */
export function RootStack({ account }: { account: Account | null }): ReactNode {
  useHeldLink(Boolean(account?.profile));
  return (
    // From iOS 26, a drag anywhere goes back unless told not to, and would take those meant for a chart.
    <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Protected guard={account !== null}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="onboarding" />
        <Stack.Screen name="settings/index" />
      </Stack.Protected>
      <Stack.Protected guard={Boolean(account?.profile)}>
        <Stack.Screen name="connect" />
        <Stack.Screen name="finish" />
        <Stack.Screen name="subscribe" />
        <Stack.Screen name="settings/profile" />
        <Stack.Screen name="settings/availability" />
        <Stack.Protected guard={account?.subscription?.state !== 'expired'}>
          <Stack.Screen name="workouts/[id]" />
          <Stack.Screen name="rides/[id]" />
          <Stack.Screen name="imported-files" />
          <Stack.Screen name="changes" />
          <Stack.Screen name="library" />
          <Stack.Screen name="review" />
          <Stack.Screen name="events/[id]" />
          <Stack.Screen name="events/edit" />
          <Stack.Screen name="plan-summary" />
          <Stack.Screen name="settings/coaching" />
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Protected guard={account === null}>
        <Stack.Screen name="(auth)/sign-in" />
        <Stack.Screen name="(auth)/forgot-password" />
      </Stack.Protected>
    </Stack>
  );
}
