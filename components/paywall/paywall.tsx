import { type ReactNode, use } from 'react';

import { Headline } from '@/components/ui/headline';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import type { Subscription } from '@/contract/subscription';
import { useAccount } from '@/hooks/use-account';
import { useScreenQuery } from '@/hooks/use-api';
import { usePurchase, useStoreState } from '@/hooks/use-billing';
import { apiQuery } from '@/lib/backend/api-query';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { ServicesContext } from '@/lib/services';
import { showToast } from '@/lib/toast';

import { Benefits } from './sections/benefits';
import { OutlookCard } from './sections/outlook-card';
import { Price } from './sections/price';
import { PurchaseActions } from './sections/purchase-actions';

function leadFor(subscription: Subscription | null): string {
  switch (subscription?.state) {
    case 'trial':
      return `Your trial has ${formatCount(subscription.daysLeft, 'day')} left.`;
    case 'grace':
      return `Your renewal is overdue. Access ends in ${formatCount(subscription.daysLeft, 'day')}.`;
    case 'expired':
      return `Your ${subscription.renewsAt ? 'subscription' : 'trial'} has ended. Your plan is saved.`;
    default:
      return 'You have full access.';
  }
}

interface PaywallProps {
  header: ReactNode;
  onSubscribed?: () => void;
}

export function Paywall({ header, onSubscribed }: PaywallProps): ReactNode {
  const { billing } = use(ServicesContext);
  const { goal, subscription, today } = useAccount();
  const event = goal?.kind === 'event' && goal.eventDate > today ? goal : null;
  const offer = useScreenQuery(apiQuery('getSubscription'));
  const store = useStoreState();
  const purchase = usePurchase(() => {
    showToast('You have full access. Enjoy the ride.');
    onSubscribed?.();
  });

  const footer = billing ? (
    <PurchaseActions
      store={store.data}
      running={purchase.isPending ? purchase.variables : null}
      error={purchase.error?.message}
      onStart={purchase.mutate}
    />
  ) : (
    <Notice
      icon="card-outline"
      title="Purchases are unavailable"
      message="Ask whoever runs your Pacewright server to extend your access. Export and deletion stay open in Settings."
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <Headline
        title={
          event ? `Keep building to ${formatDate(event.eventDate, 'long')}` : 'Keep building your fitness'
        }
        lead={leadFor(subscription)}
      />
      {offer.isLoading && <Skeleton heights={[248]} />}
      {offer.data?.outlook && <OutlookCard outlook={offer.data.outlook} eventName={event?.eventName} />}
      <Benefits />
      {billing && (
        <QueryView query={store} skeleton={[56]}>
          {({ price, period }) => <Price price={price} period={period} />}
        </QueryView>
      )}
    </Screen>
  );
}
