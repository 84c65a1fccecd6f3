import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { Account } from '@/contract/account';
import { api } from '@/lib/backend/api';
import { apiQuery } from '@/lib/backend/api-query';

import type { ApiMutation } from './use-api';

/** These routes answer with the account, which then shows without waiting for a refresh. */
function useAccountChange<Input>(
  send: (input: Input) => Promise<Account>,
): UseMutationResult<Account, Error, Input> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSuccess: (account) => client.setQueryData(apiQuery('getAccount').queryKey, account),
    // After a failure too: the change may have been made, and only its reply lost.
    onSettled: () => void client.invalidateQueries(),
  });
}

export function useOnboard(): ApiMutation<'onboard'> {
  return useAccountChange((input) => api('onboard', input));
}

export function useProfileChange(): ApiMutation<'changeProfile'> {
  return useAccountChange((input) => api('changeProfile', input));
}
