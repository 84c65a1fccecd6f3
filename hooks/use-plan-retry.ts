import { showFailure } from '@/lib/toast';

import { useApiMutation } from './use-api';

/** Props for a button that asks for the plan again with the same answers. */
export function usePlanRetry(): { onPress: () => void; busy: boolean } {
  const { mutate, isPending } = useApiMutation('changeCoaching');
  return { onPress: () => mutate({ body: {} }, { onError: showFailure }), busy: isPending };
}
