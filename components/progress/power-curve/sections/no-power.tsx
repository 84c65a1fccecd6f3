import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ADD_RIDES } from '@/components/training/links';
import { EmptyState } from '@/components/ui/empty-state';

interface NoPowerProps {
  hasOlderPower: boolean;
  hasFtp: boolean;
  onShowAllTime: () => void;
}

export function NoPower({ hasOlderPower, hasFtp, onShowAllTime }: NoPowerProps): ReactNode {
  if (hasOlderPower) {
    return (
      <EmptyState
        icon="flash-outline"
        title="No power in this period"
        message="Your rides with power are older than this."
        action={{ label: 'Show all time', onPress: onShowAllTime }}
      />
    );
  }
  if (hasFtp) {
    return (
      <EmptyState
        icon="flash-outline"
        title="No rides with power yet"
        message="Your first ride with a power meter or a smart trainer draws your best effort for every duration, from a sprint to several hours."
        action={ADD_RIDES}
      />
    );
  }
  return (
    <EmptyState
      icon="flash-off-outline"
      title="You train without power"
      message="This curve needs a power meter or a smart trainer. Your plan and fitness work without one."
      action={{ label: 'See your fitness', onPress: () => router.setParams({ tab: 'fitness' }) }}
    />
  );
}
