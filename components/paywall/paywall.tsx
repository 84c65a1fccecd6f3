import type { ReactNode } from 'react';

import { Headline } from '@/components/ui/headline';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import type { Subscription } from '@/contract/subscription';
import { useAccount, useAccountQuery } from '@/hooks/use-account';
import { useScreenQuery } from '@/hooks/use-api';
import { useBilling, usePurchase, useStoreState } from '@/hooks/use-billing';
import { apiQuery } from '@/lib/backend/api-query';
import { accessName, isRunningOut } from '@/lib/format/access';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { showToast } from '@/lib/toast';

import { Benefits } from './sections/benefits';
import { NoStoreNotice } from './sections/no-store-notice';
import { OutlookCard } from './sections/outlook-card';
import { Price } from './sections/price';
import { PurchaseActions } from './sections/purchase-actions';

const ACCESS_POLL_MS = 5000;

function leadFor(subscription: Subscription): string {
  const name = accessName(subscription);
  const days = formatCount(subscription.daysLeft, 'day');
  if (subscription.state === 'expired') return `Your ${name} has ended. Your plan is saved.`;
  if (subscription.state === 'grace') return `Your renewal is overdue. Access ends in ${days}.`;
  return isRunningOut(subscription) ? `Your ${name} has ${days} left.` : 'You have full access.';
}

interface PaywallProps {
  header: ReactNode;
  onSubscribed?: () => void;
}

export function Paywall({ header, onSubscribed }: PaywallProps): ReactNode {
  const billing = useBilling();
  const { profile, goal, subscription, today } = useAccount();
  // Access can return with no word from this device: bought on another, or extended by the operator.
  useAccountQuery({ refetchInterval: ACCESS_POLL_MS });
  const event = goal?.kind === 'event' && goal.eventDate > today ? goal : null;
  const offer = useScreenQuery(apiQuery('getSubscription'));
  const store = useStoreState();
  const purchase = usePurchase(() => {
    showToast('You have full access. Enjoy the ride.');
    onSubscribed?.();
  });

  const footer = billing && (
    <PurchaseActions
      store={store.data}
      running={purchase.isPending ? purchase.variables : null}
      error={purchase.error?.message}
      onStart={purchase.mutate}
    />
  );

  return (
    <Screen refreshable header={header} footer={footer}>
      <Headline
        title={
          event ? `Keep building to ${formatDate(event.eventDate, 'long')}` : 'Keep building your fitness'
        }
        lead={subscription ? leadFor(subscription) : ''}
      />
      {!billing && <NoStoreNotice />}
      {offer.isLoading && <Skeleton heights={[248]} />}
      {offer.data?.outlook && <OutlookCard outlook={offer.data.outlook} eventName={event?.eventName} />}
      <Benefits profile={profile} />
      {billing && (
        <QueryView query={store} skeleton={[56]}>
          {({ price, period }) => <Price price={price} period={period} />}
        </QueryView>
      )}
    </Screen>
  );
}
