import type { Today } from '@/contract/today';
import { formatDate } from '@/lib/format/dates';
import { showFailure } from '@/lib/toast';

import { useApiMutation } from './use-api';

type PlanRequest = Pick<Today['plan'], 'status' | 'coach' | 'requestedAt'>;

interface Choice {
  label: string;
  onPress: () => void;
  busy: boolean;
}

interface Choices {
  retry: Choice;
  /** Null unless it was the language model that was asked. */
  builtIn: Choice | null;
  keep: Choice;
}

/** The built-in coach takes a moment, and needs no such word. */
export function describeWait({ coach, requestedAt }: PlanRequest): string | null {
  return coach === 'model'
    ? `A language model has been writing it since ${formatDate(requestedAt, 'time')}, which can take a few minutes.`
    : null;
}

/** What a rider can do about a plan that is slow to come, or has failed. */
export function usePlanRequest(plan: PlanRequest | undefined): Choices {
  const request = useApiMutation('changeCoaching');
  const drop = useApiMutation('dropPlanRequest');
  const asking = (label: string, coach?: 'built_in'): Choice => ({
    label,
    onPress: () => request.mutate({ body: { coach } }, { onError: showFailure }),
    busy: request.isPending && request.variables.body.coach === coach,
  });
  return {
    retry: asking('Retry'),
    builtIn: plan?.coach === 'model' ? asking('Use the built-in coach', 'built_in') : null,
    keep: {
      label: 'Keep my plan',
      onPress: () => drop.mutate(undefined, { onError: showFailure }),
      busy: drop.isPending,
    },
  };
}
