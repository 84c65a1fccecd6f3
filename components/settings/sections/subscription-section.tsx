import type { ReactNode } from 'react';

import { openPaywall } from '@/components/training/links';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import type { Subscription } from '@/contract/subscription';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';

import { SettingsGroup } from './settings-group';

function statusOf({ state, daysLeft, renewsAt, trialEndsAt }: Subscription): {
  title: string;
  subtitle: string;
} {
  const days = formatCount(daysLeft, 'day');
  switch (state) {
    case 'trial':
      return { title: 'Free trial', subtitle: `${days} left · ends ${formatDate(trialEndsAt, 'long')}` };
    case 'active':
      return {
        title: 'Subscribed',
        subtitle: `Full access until ${formatDate(renewsAt ?? trialEndsAt, 'withYear')}`,
      };
    case 'grace':
      return { title: 'Renewal overdue', subtitle: `Full access continues for ${days}` };
    case 'expired':
      return {
        title: renewsAt ? 'Subscription ended' : 'Trial ended',
        subtitle: 'Your plan and rides are saved',
      };
  }
}

interface SubscriptionSectionProps {
  subscription: Subscription;
  onManage: (() => void) | null;
}

export function SubscriptionSection({ subscription, onManage }: SubscriptionSectionProps): ReactNode {
  const openOffer = subscription.state === 'active' ? undefined : openPaywall;
  return (
    <SettingsGroup title="Subscription">
      <ListRow icon="ribbon-outline" {...statusOf(subscription)} onPress={openOffer} />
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
