import { useMutation } from '@tanstack/react-query';

import type { InputOf } from '@/contract/routes';
import { api } from '@/lib/backend/api';

import { useRemembered } from './use-remembered';

type Mark = InputOf<'markCelebration'>['body']['state'];
type Marks = Partial<Record<string, Mark>>;

/** What this device has played or dismissed, by id. A mark holds at once, and is sent when there is a connection. */
export function useCelebrationMarks(): { marks: Marks; mark: (id: string, state: Mark) => void } {
  const [marks = {}, remember] = useRemembered<Marks>('celebration-marks');
  const { mutate: send } = useMutation({
    mutationFn: (input: InputOf<'markCelebration'>) => api('markCelebration', input),
    networkMode: 'online',
    scope: { id: 'celebrations' },
  });
  return {
    marks,
    mark(id, state) {
      remember({ ...marks, [id]: state });
      send({ params: { id }, body: { state } });
    },
  };
}
