import { useShallow } from 'zustand/react/shallow';

import type { Action, ActionRoute, QueuedAction } from '@/lib/offline/action';
import { addAction, useActionQueue } from '@/lib/offline/action-queue';
import { showToast } from '@/lib/toast';

import { useAccount } from './use-account';
import { useCurrentDate } from './use-current-date';

/** Sends an action now, or as soon as there is a connection. The screens refresh once it has been applied. */
export function useQueueAction(): (action: Action) => void {
  const maker = { riderId: useAccount().id, madeOn: useCurrentDate() };
  return (action) => {
    addAction(action, maker).catch(() =>
      showToast("This device couldn't store that change. Keep the app open until it has synced."),
    );
  };
}

/** The rider's unsent actions on one route, oldest first, for a screen to lay over what the server last said. */
export function usePendingActions<Name extends ActionRoute>(route: Name): QueuedAction<Name>[] {
  const riderId = useAccount().id;
  return useActionQueue(
    useShallow(({ actions }) => actions.filter((each) => each.riderId === riderId && each.route === route)),
  ) as QueuedAction<Name>[];
}
