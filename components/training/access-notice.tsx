import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import type { Subscription } from '@/contract/subscription';
import { useServerFeatures } from '@/hooks/use-server-features';
import { accessName, isRunningOut } from '@/lib/format/access';
import { formatCount } from '@/lib/format/numbers';
import { contactOperator, operatorName } from '@/lib/operator';

import { openPaywall } from './links';

const WARNING_DAYS = 3;

export function isAccessEnding(subscription: Subscription): boolean {
  const { state, daysLeft } = subscription;
  return state === 'grace' || (isRunningOut(subscription) && daysLeft <= WARNING_DAYS);
}

/** Warns that access is about to end, and says how to keep it on this server. */
export function AccessNotice({ subscription }: { subscription: Subscription }): ReactNode {
  const { hasPurchases, contact } = useServerFeatures();
  const title = `${formatCount(subscription.daysLeft, 'day')} left of your ${accessName(subscription)}`;
  const renewal = subscription.state === 'grace' ? 'Your renewal is overdue. Renew' : 'Subscribe';
  const way = hasPurchases
    ? {
        message: `${renewal} to keep your plan going. Your rides stay safe either way.`,
        actions: [{ label: 'See the subscription', onPress: openPaywall }],
      }
    : {
        message: `Ask ${operatorName(contact)} for more time. Your rides stay safe either way.`,
        actions: contact ? [{ label: 'Get in touch', onPress: () => contactOperator(contact) }] : [],
      };
  return <Notice icon="hourglass-outline" title={title} {...way} />;
}
