import { keepPreviousData, skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { delay, memoize } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { ActionResult } from '@/contract/workouts';
import type { Call } from '@/lib/offline/action';
import { sendAction } from '@/lib/offline/replay';
import { showToast } from '@/lib/toast';

import { useIsOnline } from './use-is-online';
import { useUndo } from './use-undo';

/** So that a run of taps on a stepper asks once. */
const PREVIEW_DELAY_MS = 200;

export type Edit = Call<'setDay' | 'addWorkout' | 'swapWorkout' | 'resizeWorkout'>;

export interface Preview {
  /** What saving would change. While `isWorking`, it is that of the edit before. */
  result: ActionResult | undefined;
  isWorking: boolean;
  error: Error | null;
  /** For the button that saves. */
  save: { onPress: () => void; busy: boolean; disabled: boolean };
}

async function send(edit: Edit, actionId: string, isPreview: boolean): Promise<ActionResult> {
  return (await sendAction(edit, { actionId, isPreview })) as ActionResult;
}

/** An edit whose result only the coach can work out. The rider sees that first, and can undo it afterwards. */
export function usePreview(edit: Edit | null, saved: { message: string; onDone: () => void }): Preview {
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const undo = useUndo();
  // An id for each edit makes a second try safe, if the first reply was lost.
  const [idOf] = useState(() => memoize<(edit: string) => string>(() => randomUUID()));
  const actionId = idOf(JSON.stringify(edit));
  const preview = useQuery({
    queryKey: ['preview', edit],
    queryFn: edit
      ? async ({ signal }) => {
          await delay(PREVIEW_DELAY_MS, { signal });
          return send(edit, actionId, true);
        }
      : skipToken,
    placeholderData: edit && isOnline ? keepPreviousData : undefined,
    staleTime: 'static',
    gcTime: 0,
  });
  const saving = useMutation({
    mutationFn: (chosen: Edit) => send(chosen, actionId, false),
    async onSuccess({ changeId }) {
      // The rider goes back to a calendar that has already changed, so nothing moves under their next tap.
      await client.invalidateQueries();
      showToast(
        saved.message,
        changeId ? { action: { label: 'Undo', onPress: () => undo.mutate(changeId) } } : {},
      );
    },
  });

  return {
    result: preview.data,
    isWorking: preview.isFetching,
    error: saving.error ?? preview.error,
    save: {
      onPress: () => edit && saving.mutate(edit, { onSuccess: () => saved.onDone() }),
      busy: saving.isPending,
      disabled: !edit || !isOnline,
    },
  };
}
