import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Account, Profile } from '@/contract/account';
import { apiQuery } from '@/lib/backend/api-query';

/** The clock differs in every reply, and would have every screen drawn again. */
const withoutClock = ({ now, ...account }: Account): Account => account;

export function useAccountQuery(refetching?: {
  refetchOnMount?: boolean;
  refetchInterval?: number;
}): UseQueryResult<Account> {
  return useQuery({ ...apiQuery('getAccount'), select: withoutClock, refetchOnMount: false, ...refetching });
}

/** For screens behind sign-in, which open only once the account has loaded. */
export function useAccount(): Account {
  const { data } = useAccountQuery();
  if (!data) throw new Error('The account is read outside the signed-in screens.');
  return data;
}

/** For screens behind onboarding. */
export function useProfile(): Profile {
  const { profile } = useAccount();
  if (!profile) throw new Error('The profile is read before onboarding.');
  return profile;
}
