import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { api } from '@/lib/backend/api';
import { showFailure } from '@/lib/toast';

/** Takes a change back by its id. It stays pending until the screen shows the result. */
export function useUndo(): UseMutationResult<unknown, Error, string> {
  const client = useQueryClient();
  return useMutation<unknown, Error, string>({
    mutationFn: (id) => api('undoPlanChange', { params: { id } }),
    onSuccess: () => client.invalidateQueries(),
    onError: showFailure,
  });
}
