import type { Account } from '@/contract/account';
import { anAccount, aProfile, aSession, aSubscription, someFeatures } from '@/test/builders/account';

import type { Replies } from './replies';

/** Remembers changes to the account, so that screens show what they saved. */
export function accountReplies(first: Account = anAccount()): Replies {
  let account = first;
  const change = (changes: Partial<Account>) => (account = { ...account, ...changes });
  const session = aSession({ riderId: account.id });

  return {
    getHealth: { status: 'ok' },
    getFeatures: someFeatures(),
    signUp: session,
    logIn: session,
    renewSession: session,
    resetPassword: session,
    getAccount: () => account,
    onboard: ({ body: { profile, personaId, ...answers } }) =>
      change({ ...answers, profile: aProfile({ ...profile, personaId }), subscription: aSubscription() }),
    changeProfile: ({ body }) => change({ profile: aProfile({ ...account.profile, ...body }) }),
    changeAvailability: ({ body }) => void change(body),
    getSubscription: () => ({ ...aSubscription({ ...account.subscription }), outlook: null }),
    submitReceipt() {
      const subscription = aSubscription({
        state: 'active',
        renewsAt: '2027-06-13T12:00:00.000Z',
        daysLeft: 31,
      });
      change({ subscription });
      return subscription;
    },
  };
}
