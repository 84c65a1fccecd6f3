import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { InputOf } from '@/contract/routes';
import { api } from '@/lib/backend/api';
import { CLIENT } from '@/lib/session/device-credential';
import { beginSession } from '@/lib/session/session';
import { sendOwedSignOut } from '@/lib/session/sign-out';

type SessionRoute = 'signUp' | 'logIn' | 'resetPassword';

/** Signs a rider in through any of the routes that answer with a session. */
export function useNewSession(
  route: SessionRoute,
): UseMutationResult<void, Error, InputOf<SessionRoute>['body']> {
  return useMutation({
    async mutationFn(body) {
      await sendOwedSignOut();
      await beginSession(await api(route, { body: { ...body, client: CLIENT } }));
    },
  });
}
