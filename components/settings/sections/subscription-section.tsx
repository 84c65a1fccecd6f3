import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';

import { openPaywall } from '@/components/training/links';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { Subscription } from '@/contract/subscription';
import { accessName } from '@/lib/format/access';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';

import { SettingsGroup } from './settings-group';

function statusOf(subscription: Subscription): { title: string; subtitle: string } {
  const { state, daysLeft, renewsAt, trialEndsAt, isGranted } = subscription;
  const days = formatCount(daysLeft, 'day');
  const until = formatDate(renewsAt ?? trialEndsAt, 'withYear');
  switch (state) {
    case 'trial':
      return { title: 'Free trial', subtitle: `${days} left · ends ${formatDate(trialEndsAt, 'long')}` };
    case 'active':
      return isGranted
        ? { title: 'Full access', subtitle: `${days} left · ends ${until}` }
        : { title: 'Subscribed', subtitle: `Full access until ${until}` };
    case 'grace':
      return { title: 'Renewal overdue', subtitle: `Full access continues for ${days}` };
    case 'expired':
      return {
        title: `${capitalize(accessName(subscription))} ended`,
        subtitle: 'Your plan and rides are saved',
      };
  }
}

interface SubscriptionSectionProps {
  subscription: Subscription;
  hasPurchases: boolean;
  onManage: (() => void) | null;
}

export function SubscriptionSection({
  subscription,
  hasPurchases,
  onManage,
}: SubscriptionSectionProps): ReactNode {
  const isSubscribed = subscription.state === 'active' && !subscription.isGranted;
  return (
    <SettingsGroup title={hasPurchases ? 'Subscription' : 'Access'}>
      <ListRow
        icon="ribbon-outline"
        {...statusOf(subscription)}
        onPress={isSubscribed ? undefined : openPaywall}
      />
      {onManage && (
        <ListRow
          icon="card-outline"
          title="Manage subscription"
          trailing={<Icon name="open-outline" size={18} tone="muted" />}
          onPress={onManage}
        />
      )}
    </SettingsGroup>
  );
}
