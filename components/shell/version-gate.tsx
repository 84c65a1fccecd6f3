import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Wordmark } from '@/components/ui/wordmark';
import { API_VERSION } from '@/contract/features';
import { useFreshFeatures, useServerFeatures } from '@/hooks/use-server-features';

const WAY_TO_UPDATE = Platform.select({ web: 'Reload this page', default: 'Update it in your app store' });
const RELOAD = Platform.select({ web: { label: 'Reload', onPress: () => void reloadAppAsync() } });

/** Keeps an app that its server has outgrown from misreading what the server says. */
export function VersionGate({ children }: { children: ReactNode }): ReactNode {
  useFreshFeatures();
  if (useServerFeatures().oldestApiVersion <= API_VERSION) return children;
  return (
    <Screen header={<Wordmark />}>
      <EmptyState
        icon="arrow-up-circle-outline"
        title="Time to update"
        message={`This version of Pacewright is too old for its server. ${WAY_TO_UPDATE} to carry on. Your plan, rides and unsent changes are kept.`}
        action={RELOAD}
      />
    </Screen>
  );
}
