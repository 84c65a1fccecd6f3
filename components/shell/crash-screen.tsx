import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { reportCrash } from '@/lib/crash-reports';

import { AppFrame } from './app-frame';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => reportCrash(error), [error]);
  return (
    <AppFrame>
      <EmptyState
        icon="build-outline"
        title="We dropped the chain"
        message="Something went wrong on this screen. Your plan and your rides are safe."
        action={{ label: 'Carry on', onPress: retry }}
      />
    </AppFrame>
  );
}
