import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { LockedScreen } from '@/components/paywall/paywall-screens';
import { useAccount } from '@/hooks/use-account';

import { PlanStatusChip } from './plan-status-chip';
import { TabBar } from './tab-bar';

/** Home for every signed-in rider, whether or not the tabs are open to them yet, or still. */
export function TabsLayout(): ReactNode {
  const { profile, subscription } = useAccount();
  if (!profile) return <Redirect href="/onboarding" />;
  if (subscription?.state === 'expired') return <LockedScreen />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <PlanStatusChip />
          <TabBar {...props} />
        </>
      )}
    />
  );
}
