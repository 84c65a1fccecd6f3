import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useEffect } from 'react';

import { api } from '@/lib/backend/api';
import { hasCode } from '@/lib/backend/api-error';
import { apiQuery } from '@/lib/backend/api-query';
import type { Billing, StoreState } from '@/lib/billing';
import { ServicesContext } from '@/lib/services';

import { useAccount } from './use-account';
import { useServerFeatures } from './use-server-features';

export type PurchaseWay = 'subscribe' | 'restore';

const RENEWAL_TRIES = 5;
const STORE_FAILURES = {
  subscribe: "The purchase didn't go through. Nothing has changed.",
  restore: "The store couldn't restore your purchases. Nothing has changed.",
};

/** Null unless this device has a store and the server can check its receipts. Otherwise a rider could pay for nothing. */
export function useBilling(): Billing | null {
  const { billing } = use(ServicesContext);
  return useServerFeatures().hasPurchases ? billing : null;
}

/** Never loads where there is no store. */
export function useStoreState(): UseQueryResult<StoreState> {
  const billing = useBilling();
  return useQuery({ queryKey: ['storeState'], queryFn: billing ? () => billing.getState() : skipToken });
}

/** Gets a receipt from the store and has the server count it. Its errors are fit to show. */
export function usePurchase(onCounted?: () => void): UseMutationResult<unknown, Error, PurchaseWay> {
  const billing = useBilling();
  const riderId = useAccount().id;
  const client = useQueryClient();
  return useMutation({
    async mutationFn(way: PurchaseWay) {
      const receipt = await billing?.[way](riderId).catch((cause) => {
        throw new Error(STORE_FAILURES[way], { cause });
      });
      if (!receipt) throw new Error('The store has no purchase to restore.');
      return api('submitReceipt', { body: { receipt } }).catch((cause) => {
        if (hasCode(cause, 'purchase_refused')) throw cause;
        throw new Error(`${cause.message} If you have paid, use Restore purchases.`, { cause });
      });
    },
    onSuccess(subscription) {
      client.setQueryData(
        apiQuery('getAccount').queryKey,
        (account) => account && { ...account, subscription },
      );
      void client.invalidateQueries();
      onCounted?.();
    },
  });
}

/** The server hears of a payment only through a receipt, so one is sent whenever the store knows more than it does. */
export function useRenewalReceipt(): void {
  const billing = useBilling();
  const client = useQueryClient();
  const store = useStoreState();
  const isPaid = store.isFetchedAfterMount && store.data?.state === 'active';
  const isCounted = useAccount().subscription?.state === 'active';
  const { mutate: sendReceipt } = useMutation({
    async mutationFn() {
      const receipt = await billing?.restore();
      if (receipt) await api('submitReceipt', { body: { receipt } });
    },
    onSuccess: () => void client.invalidateQueries(),
    networkMode: 'online',
    retry: (failures, error) => !hasCode(error, 'purchase_refused') && failures < RENEWAL_TRIES,
  });

  useEffect(() => {
    if (isPaid && !isCounted) sendReceipt();
  }, [isPaid, isCounted, sendReceipt]);
}
