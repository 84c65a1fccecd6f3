import type { UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';

import type { Connection } from '@/contract/connections';
import { SOURCE_PROVIDERS, type SourceProvider } from '@/domain/ride/recording';
import { useAccount } from '@/hooks/use-account';
import { useApiMutation } from '@/hooks/use-api';
import { useConnections } from '@/hooks/use-connections';
import { useLinking, useLinkResult } from '@/hooks/use-linking';
import { useRideUpload } from '@/hooks/use-ride-upload';
import { showFailure } from '@/lib/toast';

import type { LinkProblem } from './link-problems';

export interface SourceControls {
  isLinking: boolean;
  isJustLinked: boolean;
  isAskingForHistory: boolean;
  link: () => void;
  importHistory: () => void;
  /** Null while the rider's access has ended. */
  addFiles: (() => void) | null;
  dismissMissed: () => void;
  sendWorkouts: (sendsWorkouts: boolean) => void;
}

interface ConnectScreenState {
  query: UseQueryResult<Connection[]>;
  /** Why the consent that the rider has just come back from made no link. */
  setback: { provider: SourceProvider; problem: LinkProblem } | null;
  forgetResult: () => void;
  addFiles: SourceControls['addFiles'];
  controlsOf: (provider: SourceProvider) => SourceControls;
}

const TELL_FAILURE = { onError: showFailure };

function forgetResult(): void {
  router.setParams({ provider: undefined, ticket: undefined });
}

export function useConnectScreen(): ConnectScreenState {
  const returned = useLocalSearchParams<{ provider?: string; ticket?: string }>();
  const returnedFrom = SOURCE_PROVIDERS.find((provider) => provider === returned.provider);
  const result = useLinkResult(returnedFrom, returned.ticket);
  const redeeming = returned.ticket && !result ? returnedFrom : undefined;
  const linking = useLinking();
  const history = useApiMutation('importHistory');
  const calendar = useApiMutation('sendWorkouts');
  const dismissal = useApiMutation('dismissMissedRides');
  const { pickFiles } = useRideUpload();
  const addFiles = useAccount().subscription?.state === 'expired' ? null : pickFiles;

  return {
    query: useConnections(),
    setback:
      returnedFrom && result && result !== 'linked' ? { provider: returnedFrom, problem: result } : null,
    forgetResult,
    addFiles,
    controlsOf: (provider) => ({
      isLinking: provider === (linking.isPending ? linking.variables : redeeming),
      isJustLinked: returnedFrom === provider && result === 'linked',
      isAskingForHistory: history.isPending && history.variables.params.provider === provider,
      link() {
        forgetResult();
        linking.mutate(provider, TELL_FAILURE);
      },
      importHistory: () => history.mutate({ params: { provider } }, TELL_FAILURE),
      addFiles,
      dismissMissed: () => dismissal.mutate({ params: { provider } }, TELL_FAILURE),
      sendWorkouts: (sendsWorkouts) =>
        calendar.mutate({ params: { provider }, body: { sendsWorkouts } }, TELL_FAILURE),
    }),
  };
}
