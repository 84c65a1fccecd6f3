import { Redirect, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { LockedScreen } from '@/components/paywall/paywall-screens';
import { useAccount } from '@/hooks/use-account';

import { PlanStatusChip } from './plan-status-chip';
import { TabBar } from './tab-bar';

/**
 * A browser only stacks the tabs, so without this a keyboard would reach the buttons of those behind. A tab that has
 * yet to be shown is laid out ahead of its turn. After that it is skipped whole, which is cheaper to switch.
 */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isInFront = useIsFocused();
  const [hasShown, setHasShown] = useState(isInFront);
  if (isInFront && !hasShown) setHasShown(true);
  const behind = hasShown ? 'web:[content-visibility:hidden]' : 'web:invisible';
  return <View className={`flex-1 ${isInFront ? '' : behind}`}>{children}</View>;
}

/** Home for every signed-in rider, whether or not the tabs are open to them yet, or still. */
export function TabsLayout(): ReactNode {
  const { profile, subscription } = useAccount();
  // Once the first tab is drawn, the others mount in the background: they open faster, and offline too.
  const lazy = useDeferredValue(false, true);
  if (!profile) return <Redirect href="/onboarding" />;
  if (subscription?.state === 'expired') return <LockedScreen />;
  return (
    <Tabs
      screenOptions={{ headerShown: false, lazy }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => (
        <>
          <PlanStatusChip />
          <TabBar {...props} />
        </>
      )}
    />
  );
}
